import type { CoachMessage } from '../../src/types/coach';

/** Alternating user and coach messages with the given texts, oldest first. */
export function createSampleConversation(texts: string[]): CoachMessage[] {
  return texts.map((text, sequence) => ({
    id: `message-${sequence}`,
    role: sequence % 2 === 0 ? 'user' : 'coach',
    text,
    status: 'sent',
    createdAt: '2027-01-11T09:45:00.000Z',
    sequence,
  }));
}
