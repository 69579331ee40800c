import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';

import type { LocalMonth, Weekday } from '../types/plan';
import type { LocalDate } from '../types/time';
import { toLocalDate } from './localDate';

export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseISO(date), dayCount));
}

/** Parses no date, because every check calls it once for each month of the history. */
export function shiftMonth(month: LocalMonth, monthCount: number): LocalMonth {
  const monthIndex = Number(month.slice(5)) - 1 + monthCount;
  return getLocalMonth(new Date(Date.UTC(Number(month.slice(0, 4)), monthIndex)).toISOString());
}

export function getLocalMonth(date: LocalDate): LocalMonth {
  return date.slice(0, 7);
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8));
}

export function getWeekday(date: LocalDate): Weekday {
  // A date without a time is parsed as UTC.
  return new Date(date).getUTCDay() as Weekday;
}

export function listMonthDates(month: LocalMonth): LocalDate[] {
  return Array.from(
    { length: getDaysInMonth(parseISO(month)) },
    (_, index) => `${month}-${String(index + 1).padStart(2, '0')}`,
  );
}

/** The `dayCount` dates that end with `lastDate`, oldest first. */
export function listDatesThrough(lastDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) => shiftDate(lastDate, index + 1 - dayCount));
}

/** Formats a date or a month with a date-fns `pattern`. */
export function formatLocalDate(date: LocalDate | LocalMonth, pattern: string): string {
  return format(parseISO(date), pattern);
}
