import { WEEKDAY_LABELS } from '../config/plan/labels';
import { WEEKDAYS, type Habit, type Weekday } from '../types/plan';
import type { LocalDate } from '../types/time';
import { getWeekday } from './calendar';
import { isHabitChecked } from './habitChecks';
import { isHabitDue, type HabitLog } from './habitSchedule';

export interface AgendaItem {
  habit: Habit;
  isChecked: boolean;
  /** False for a habit that can be checked today but counts only from tomorrow. */
  isDue: boolean;
}

/** The habits of one date. */
export interface Agenda {
  date: LocalDate;
  items: AgendaItem[];
  /** The habits that exist but have no item: paused, or set for other weekdays. */
  otherHabits: Habit[];
  dueCount: number;
  doneCount: number;
}

export function buildAgenda(log: HabitLog, date: LocalDate, today: LocalDate): Agenda {
  const weekday = getWeekday(date);
  const items: AgendaItem[] = [];
  const otherHabits: Habit[] = [];
  for (const habit of log.habits) {
    const isChecked = isHabitChecked(log.checks, habit.id, date);
    const isDue = isHabitDue(habit, date, weekday);
    // A deleted habit that is still due stays listed, or its day could never be completed.
    if (habit.isDeleted && (!isDue || (isChecked && date === today))) {
      continue;
    }
    if (isDue || (date === today && habit.active && habit.weekdays.includes(weekday))) {
      items.push({ habit, isChecked, isDue });
    } else {
      otherHabits.push(habit);
    }
  }
  const dueItems = items.filter(item => item.isDue);
  const doneCount = dueItems.filter(item => item.isChecked).length;
  return { date, items, otherHabits, dueCount: dueItems.length, doneCount };
}

/** "Every day", "Weekdays", "Weekends" or "Mon, Wed, Fri". */
export function formatWeekdays(weekdays: readonly Weekday[]): string {
  const text = WEEKDAYS.filter(weekday => weekdays.includes(weekday))
    .map(weekday => WEEKDAY_LABELS[weekday].slice(0, 3))
    .join(', ');
  if (weekdays.length === WEEKDAYS.length) {
    return 'Every day';
  }
  if (text === 'Mon, Tue, Wed, Thu, Fri') {
    return 'Weekdays';
  }
  return text === 'Sat, Sun' ? 'Weekends' : text;
}

export function describeHabit(habit: Habit): string {
  if (habit.isDeleted) {
    return 'Deleted, but it was due on this day';
  }
  return habit.active ? formatWeekdays(habit.weekdays) : 'Paused';
}

/** The line under a habit's title. An ordinary daily habit has none. */
export function describeAgendaItem(habit: Habit, isDue: boolean): string | undefined {
  if (!isDue) {
    return 'Counts from tomorrow';
  }
  const isDaily = habit.active && habit.weekdays.length === WEEKDAYS.length;
  return isDaily ? undefined : describeHabit(habit);
}
