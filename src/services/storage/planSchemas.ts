import { z } from 'zod';

import {
  HABIT_SOURCES,
  PROGRAM_KINDS,
  WEEKDAYS,
  type Habit,
  type MonthChecks,
  type PlanBasis,
  type ProgramProgress,
} from '../../types/plan';
import { FACE_SHAPES } from '../../types/scan';

const weekdays = z.array(z.literal(WEEKDAYS));

export const planBasisSchema: z.ZodType<PlanBasis> = z.object({
  scanId: z.string(),
  scannedAt: z.iso.datetime(),
  faceShape: z.enum(FACE_SHAPES),
});

export const habitSchema: z.ZodType<Habit> = z.object({
  id: z.string(),
  title: z.string().min(1),
  source: z.enum(HABIT_SOURCES),
  active: z.boolean(),
  createdAt: z.iso.datetime(),
  weekdays,
  isDeleted: z.boolean(),
  activePeriods: z.array(
    z.object({ startDate: z.iso.date(), endDate: z.iso.date().nullable(), weekdays }),
  ),
});

export const monthChecksSchema: z.ZodType<MonthChecks> = z.object({
  month: z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/),
  // No range check: it would run for every check at launch, and another number matches no date.
  daysByHabitId: z.record(z.string(), z.array(z.number())),
});

export const programProgressSchema: z.ZodType<ProgramProgress> = z.object({
  kind: z.enum(PROGRAM_KINDS),
  startedAt: z.iso.date(),
  completionDates: z.array(z.iso.date()),
  checkedTaskIndexes: z.array(z.int().nonnegative()),
});
