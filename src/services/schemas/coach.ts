import { z } from 'zod';

export const replyKindSchema = z.enum(['answer', 'no_answer', 'medical', 'unsafe', 'distress']);
