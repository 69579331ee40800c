import type { CoachTopic } from '../types/coach';

/** The number of earlier messages sent with each request. The server accepts 20. */
export const COACH_HISTORY_LENGTH = 10;
export const COACH_PAGE_SIZE = 40;

export const COACH_TOPICS = [
  'hair',
  'skincare',
  'jawline',
] as const satisfies readonly CoachTopic[];

export const COACH_TOPIC_LABELS: Record<CoachTopic, string> = {
  hair: 'Hair',
  skincare: 'Skincare',
  jawline: 'Jawline',
};

export const STARTER_QUESTIONS: Record<CoachTopic | 'general', string[]> = {
  general: [
    'Which haircut suits my face?',
    'Which glasses should I try?',
    'What’s a simple skincare routine?',
  ],
  hair: [
    'Which haircut suits my face?',
    'How do I explain a cut to my barber?',
    'How do I get more volume?',
  ],
  skincare: [
    'What’s a simple skincare routine?',
    'How do I start using retinol?',
    'What helps with dark circles?',
  ],
  jawline: [
    'How can my jawline look sharper?',
    'Does mewing work?',
    'Why is my face puffy in the morning?',
  ],
};
