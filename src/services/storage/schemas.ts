import { z } from 'zod';

import type { CachedEntitlement } from '../../types/billing';
import type { CoachMessage } from '../../types/coach';
import type { ScanMatches } from '../../types/matches';
import type { Scan } from '../../types/scan';
import {
  GROOMING_PREFERENCES,
  HAIR_LENGTHS,
  HAIR_TEXTURES,
  SKIN_TYPES,
  STYLE_EXPRESSIONS,
  type Settings,
} from '../../types/settings';
import { matchListsSchema, measuredFaceSchema } from '../schemas/analysis';
import { replyKindSchema } from '../schemas/coach';

export const settingsSchema: z.ZodType<Settings> = z.object({
  onboardingDone: z.boolean(),
  groomingPref: z.enum(GROOMING_PREFERENCES),
  styleProfile: z.object({
    hairTexture: z.enum(HAIR_TEXTURES).nullable(),
    hairLength: z.enum(HAIR_LENGTHS).nullable(),
    skinType: z.enum(SKIN_TYPES).nullable(),
    styleExpression: z.enum(STYLE_EXPRESSIONS).nullable(),
  }),
  reminderTime: z.iso.time({ precision: -1 }).nullable(),
  installId: z.uuid(),
  freeScansUsed: z.int().nonnegative(),
  coachCountDate: z.iso.date().nullable(),
  coachCountToday: z.int().nonnegative(),
});

export const entitlementSchema: z.ZodType<CachedEntitlement> = z.object({
  isPro: z.boolean(),
  plan: z.enum(['weekly', 'yearly']).nullable(),
  expiresAt: z.iso.datetime().nullable(),
  checkedAt: z.iso.datetime(),
});

export const scanSchema: z.ZodType<Scan> = measuredFaceSchema.extend({
  id: z.string(),
  createdAt: z.iso.datetime(),
  thumbnailPath: z.string(),
});

export const scanMatchesSchema: z.ZodType<ScanMatches> = matchListsSchema.extend({
  scanId: z.string(),
});

export const coachMessageSchema: z.ZodType<CoachMessage> = z.object({
  id: z.string(),
  role: z.enum(['user', 'coach']),
  text: z.string(),
  createdAt: z.iso.datetime(),
  sequence: z.int().nonnegative(),
  status: z.enum(['sending', 'sent', 'failed']),
  topic: z.enum(['hair', 'skincare', 'jawline']).optional(),
  replyKind: replyKindSchema.optional(),
  followUpQuestions: z.array(z.string()).optional(),
});
