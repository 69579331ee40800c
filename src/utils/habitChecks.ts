import type { ChecksByMonth, HabitCheck, MonthChecks } from '../types/plan';
import type { LocalDate } from '../types/time';
import { getDayOfMonth, getLocalMonth } from './calendar';

export function isHabitChecked(checks: ChecksByMonth, habitId: string, date: LocalDate): boolean {
  const days = checks[getLocalMonth(date)]?.daysByHabitId[habitId];
  return days?.includes(getDayOfMonth(date)) ?? false;
}

/** Returns `monthChecks`, the record of the month of `check`, with `check` applied. */
export function applyCheckToMonth(
  monthChecks: MonthChecks | null | undefined,
  { habitId, date, done }: HabitCheck,
): MonthChecks {
  const checkedDay = getDayOfMonth(date);
  const otherDays = (monthChecks?.daysByHabitId[habitId] ?? []).filter(day => day !== checkedDay);
  return {
    month: getLocalMonth(date),
    daysByHabitId: {
      ...monthChecks?.daysByHabitId,
      [habitId]: done ? [...otherDays, checkedDay] : otherDays,
    },
  };
}

/** Every other month keeps its identity, so its memoized statuses stay valid. */
export function applyCheck(checks: ChecksByMonth, check: HabitCheck): ChecksByMonth {
  const month = getLocalMonth(check.date);
  return { ...checks, [month]: applyCheckToMonth(checks[month], check) };
}
