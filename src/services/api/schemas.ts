import { z } from 'zod';

import type { ApiSchemas } from '../../types/api';
import type { CoachResponse } from '../../types/coach';
import type { AnalysisResponse } from '../../types/scan';
import { matchListsSchema, measuredFaceSchema } from '../schemas/analysis';
import { replyKindSchema } from '../schemas/coach';

export const analysisResponseSchema: z.ZodType<AnalysisResponse> = measuredFaceSchema.extend(
  matchListsSchema.shape,
);

export const coachResponseSchema: z.ZodType<CoachResponse> = z.object({
  reply: z.string().min(1),
  replyKind: replyKindSchema,
  followUpQuestions: z.array(z.string()),
});

export const errorResponseSchema: z.ZodType<Omit<ApiSchemas['ErrorResponse'], 'message'>> =
  z.object({
    code: z.enum([
      'INVALID_REQUEST',
      'INVALID_IMAGE',
      'TOO_LARGE',
      'NO_FACE',
      'MULTI_FACE',
      'LOW_IMAGE_QUALITY',
      'RATE_LIMIT',
      'SERVICE_UNAVAILABLE',
      'INTERNAL',
    ]),
    reason: z
      .enum(['turned', 'too_small', 'cut_off', 'too_dark', 'too_blurred'])
      .optional()
      .catch(undefined),
    limit: z.enum(['daily', 'ip']).optional().catch(undefined),
  });
