import { weakMapMemoize } from '@reduxjs/toolkit';

import type { DayStatus, Habit, LocalMonth, MonthChecks } from '../types/plan';
import type { LocalDate } from '../types/time';
import { getLocalMonth, listMonthDates, shiftMonth } from './calendar';
import { getDayStatus, type HabitLog } from './habitSchedule';

export interface Streak {
  current: number;
  best: number;
}

export interface DatedStatus {
  date: LocalDate;
  status: DayStatus;
}

/** Memoized on the identity of its arguments, so a check recalculates only its own month. */
const calculateMonthStatuses = weakMapMemoize(
  (habits: Habit[], monthChecks: MonthChecks | undefined, month: LocalMonth): DatedStatus[] => {
    const log = { habits, checks: monthChecks ? { [month]: monthChecks } : {} };
    return listMonthDates(month).map(date => ({ date, status: getDayStatus(log, date) }));
  },
);

export function listMonthStatuses({ habits, checks }: HabitLog, month: LocalMonth): DatedStatus[] {
  return calculateMonthStatuses(habits, checks[month], month);
}

/** Covers `today` and every month with a check. No day outside that range can be complete. */
function listStatuses(log: HabitLog, today: LocalDate): DatedStatus[] {
  const months = [...Object.keys(log.checks), getLocalMonth(today)];
  const firstMonth = months.reduce((first, month) => (month < first ? month : first));
  const lastMonth = months.reduce((last, month) => (month > last ? month : last));
  const statuses: DatedStatus[] = [];
  for (let month = firstMonth; month <= lastMonth; month = shiftMonth(month, 1)) {
    statuses.push(...listMonthStatuses(log, month));
  }
  return statuses;
}

/**
 * `current` counts the consecutive complete days that end today or yesterday. A neutral day
 * neither counts nor interrupts. `best` includes dates after `today`, which have checks when the
 * user has traveled west or moved the clock back.
 */
export function calculateStreak(log: HabitLog, today: LocalDate): Streak {
  const streak = { current: 0, best: 0 };
  let runLength = 0;
  for (const { date, status } of listStatuses(log, today)) {
    if (status === 'complete') {
      runLength += 1;
      streak.best = Math.max(streak.best, runLength);
    }
    // Today is still open, so an incomplete today leaves the run that ended yesterday.
    if (date === today) {
      streak.current = runLength;
    }
    if (status === 'incomplete') {
      runLength = 0;
    }
  }
  return streak;
}
