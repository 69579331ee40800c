import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { getDay } from 'date-fns/getDay';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';

import type { LocalMonth, Weekday } from '../types/plan';
import type { LocalDate } from '../types/time';
import { toLocalDate } from './localDate';

export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseISO(date), dayCount));
}

export function shiftMonth(month: LocalMonth, monthCount: number): LocalMonth {
  return getLocalMonth(toLocalDate(addMonths(parseISO(month), monthCount)));
}

export function getLocalMonth(date: LocalDate): LocalMonth {
  return date.slice(0, 7);
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8));
}

export function getWeekday(date: LocalDate): Weekday {
  return getDay(parseISO(date)) as Weekday;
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
