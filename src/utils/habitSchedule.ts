import {
  WEEKDAYS,
  type ActivePeriod,
  type ChecksByMonth,
  type DayStatus,
  type Habit,
  type HabitDraft,
  type Weekday,
} from '../types/plan';
import type { LocalDate } from '../types/time';
import { getWeekday, shiftDate } from './calendar';
import { isHabitChecked } from './habitChecks';

/** The data that decides the status of every day. */
export interface HabitLog {
  /** Includes deleted habits. */
  habits: Habit[];
  checks: ChecksByMonth;
}

/** `weekday` must be that of `date`. A caller that loops over habits calculates it once. */
export function isHabitDue(habit: Habit, date: LocalDate, weekday: Weekday): boolean {
  return habit.activePeriods.some(
    ({ startDate, endDate, weekdays }) =>
      startDate <= date && (endDate === null || date < endDate) && weekdays.includes(weekday),
  );
}

export function getDayStatus({ habits, checks }: HabitLog, date: LocalDate): DayStatus {
  const weekday = getWeekday(date);
  const dueHabits = habits.filter(habit => isHabitDue(habit, date, weekday));
  if (dueHabits.length === 0) {
    return 'neutral';
  }
  return dueHabits.every(habit => isHabitChecked(checks, habit.id, date))
    ? 'complete'
    : 'incomplete';
}

function endPeriods(periods: ActivePeriod[], endDate: LocalDate): ActivePeriod[] {
  return periods
    .filter(period => period.startDate < endDate)
    .map(period =>
      period.endDate !== null && period.endDate <= endDate ? period : { ...period, endDate },
    );
}

/** A change applies from today, or from tomorrow if it could undo what today has earned. */
function getEffectiveDate(log: HabitLog, habit: Habit, today: LocalDate): LocalDate {
  const shouldKeepToday = isHabitChecked(log.checks, habit.id, today)
    ? isHabitDue(habit, today, getWeekday(today))
    : getDayStatus(log, today) === 'complete';
  return shouldKeepToday ? shiftDate(today, 1) : today;
}

/** Returns `habit` with the fields of `draft`. No date before `today` is affected. */
export function applyHabitDraft(
  log: HabitLog,
  habit: Habit,
  draft: HabitDraft,
  today: LocalDate,
): Habit {
  const { title, active } = draft;
  const weekdays = WEEKDAYS.filter(weekday => draft.weekdays.includes(weekday));
  if (active === habit.active && weekdays.join() === habit.weekdays.join()) {
    return { ...habit, title };
  }
  const startDate = getEffectiveDate(log, habit, today);
  const activePeriods = endPeriods(habit.activePeriods, startDate);
  if (active) {
    activePeriods.push({ startDate, endDate: null, weekdays });
  }
  return { ...habit, title, active, weekdays, activePeriods };
}

/** Ends the habit as a pause does, and hides it. */
export function markHabitDeleted(log: HabitLog, habit: Habit, today: LocalDate): Habit {
  const activePeriods = endPeriods(habit.activePeriods, getEffectiveDate(log, habit, today));
  return { ...habit, active: false, isDeleted: true, activePeriods };
}
