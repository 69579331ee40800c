import type { ApiSchemas } from './api';

export type CoachRequest = ApiSchemas['CoachRequest'];
export type CoachResponse = ApiSchemas['CoachResponse'];
export type CoachTopic = ApiSchemas['CoachTopic'];
export type ReplyKind = ApiSchemas['ReplyKind'];

export interface CoachMessage {
  id: string;
  role: ApiSchemas['CoachRole'];
  text: string;
  /** ISO 8601, in UTC. */
  createdAt: string;
  /** Position in the conversation. Unlike `createdAt`, it never moves back with the clock. */
  sequence: number;
  status: 'sending' | 'sent' | 'failed';
  /** The topic chip that was selected for a user message. */
  topic?: CoachTopic;
  replyKind?: ReplyKind;
  followUpQuestions?: string[];
}
