import {
  WEEKDAYS,
  type ChecksByMonth,
  type Habit,
  type MonthChecks,
  type PlanBasis,
  type ProgramKind,
  type ProgramProgress,
  type StoredPlan,
} from '../../src/types/plan';
import type { Scan } from '../../src/types/scan';
import type { PlanRepository } from '../../src/types/services/planRepository';
import type { LocalDate } from '../../src/types/time';
import { listDatesThrough, shiftDate } from '../../src/utils/calendar';
import { applyCheck } from '../../src/utils/habitChecks';

export type SamplePlan = Partial<StoredPlan>;

/** The date on which the test clock and the screenshots start. It is a Monday. */
export const SAMPLE_TODAY = '2027-01-11';

const HEAVY_HABIT_COUNT = 20;
const HEAVY_DAY_COUNT = 3 * 365;

/** A custom habit that has been active since `startDate`. */
export function createSampleHabit(startDate: LocalDate, overrides: Partial<Habit> = {}): Habit {
  const { weekdays = [...WEEKDAYS] } = overrides;
  return {
    id: 'habit-1',
    title: 'Wear sunscreen',
    source: 'custom',
    active: true,
    createdAt: `${startDate}T08:00:00.000Z`,
    isDeleted: false,
    activePeriods: [{ startDate, endDate: null, weekdays }],
    ...overrides,
    weekdays,
  };
}

export function createSampleChecks(datesByHabitId: Record<string, LocalDate[]>): MonthChecks[] {
  let checks: ChecksByMonth = {};
  for (const [habitId, dates] of Object.entries(datesByHabitId)) {
    for (const date of dates) {
      checks = applyCheck(checks, { habitId, date, done: true });
    }
  }
  return Object.values(checks);
}

export function createSampleBasis(scan: Scan): PlanBasis {
  return { scanId: scan.id, scannedAt: scan.createdAt, faceShape: scan.faceShape };
}

/** A program with one day finished on each of the `dayCount` dates before `SAMPLE_TODAY`. */
export function createSampleProgress(kind: ProgramKind, dayCount: number): ProgramProgress {
  return {
    kind,
    startedAt: shiftDate(SAMPLE_TODAY, -dayCount),
    completionDates: listDatesThrough(shiftDate(SAMPLE_TODAY, -1), dayCount),
    checkedTaskIndexes: [],
  };
}

/** Daily habits named `titles`, all checked on each of the `dayCount` days through `lastDate`. */
export function createStreakPlan(
  titles: string[],
  dayCount: number,
  lastDate: LocalDate = shiftDate(SAMPLE_TODAY, -1),
): Pick<StoredPlan, 'habits' | 'checks'> {
  const dates = listDatesThrough(lastDate, dayCount);
  const habits = titles.map((title, index) =>
    createSampleHabit(shiftDate(lastDate, 1 - dayCount), {
      // As long as a UUID, so that stored sizes are realistic.
      id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
      title,
    }),
  );
  const checks = createSampleChecks(Object.fromEntries(habits.map(habit => [habit.id, dates])));
  return { habits, checks };
}

/** 20 habits, checked on every day of the three years before `today`. */
export function createHeavyPlan(
  today: LocalDate = SAMPLE_TODAY,
): Pick<StoredPlan, 'habits' | 'checks'> {
  const titles = Array.from({ length: HEAVY_HABIT_COUNT }, (_, index) => `Habit ${index + 1}`);
  return createStreakPlan(titles, HEAVY_DAY_COUNT, shiftDate(today, -1));
}

export async function seedPlan(repository: PlanRepository, plan: SamplePlan): Promise<void> {
  const { basis, habits = [], checks = [], programs = [] } = plan;
  if (basis) {
    await repository.putBasis(basis);
  }
  await repository.putHabits(habits);
  await repository.putMonths(checks);
  for (const progress of programs) {
    await repository.updateProgram(progress.kind, () => progress);
  }
}
