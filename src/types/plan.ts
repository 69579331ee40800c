import type { FaceShape } from './scan';
import type { LocalDate } from './time';

export const PROGRAM_KINDS = ['skincare', 'hair', 'jawline', 'style'] as const;
export const HABIT_SOURCES = ['suggested', 'custom', 'program'] as const;
/** Numbered as by `Date.getDay`, and listed from Monday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0] as const;

export type ProgramKind = (typeof PROGRAM_KINDS)[number];
export type HabitSource = (typeof HABIT_SOURCES)[number];
export type Weekday = (typeof WEEKDAYS)[number];

/** A calendar month, as YYYY-MM. */
export type LocalMonth = string;

/** A date range in which a habit is due on `weekdays`. */
export interface ActivePeriod {
  startDate: LocalDate;
  /** Exclusive. Null when the period has no end. */
  endDate: LocalDate | null;
  weekdays: Weekday[];
}

/** The fields of a habit that the user edits. */
export interface HabitDraft {
  title: string;
  weekdays: Weekday[];
  /** False when the habit is paused or deleted. */
  active: boolean;
}

export interface Habit extends HabitDraft {
  id: string;
  source: HabitSource;
  /** ISO 8601, in UTC. */
  createdAt: string;
  /** A deleted habit stays in storage, because the status of past days depends on it. */
  isDeleted: boolean;
  /** In date order, without overlap. They alone decide whether the habit is due on a date. */
  activePeriods: ActivePeriod[];
}

export interface HabitCheck {
  habitId: string;
  date: LocalDate;
  done: boolean;
}

export interface MonthChecks {
  month: LocalMonth;
  /** The checked days of the month, from 1 to 31. */
  daysByHabitId: Record<string, number[]>;
}

export type ChecksByMonth = Record<LocalMonth, MonthChecks>;

/** A day is neutral when no habit is due on it. */
export type DayStatus = 'complete' | 'incomplete' | 'neutral';

export interface ProgramProgress {
  kind: ProgramKind;
  startedAt: LocalDate;
  /** The date on which each day was finished. Its length is the index of the current day. */
  completionDates: LocalDate[];
  /** The checked tasks of the current day. */
  checkedTaskIndexes: number[];
}

/** The result that the plan was built from. The plan's text is derived, and never stored. */
export interface PlanBasis {
  scanId: string;
  /** ISO 8601, in UTC. */
  scannedAt: string;
  /** A copy, so that the plan outlives its scan. */
  faceShape: FaceShape;
}

/** Everything that the Plan stores. */
export interface StoredPlan {
  basis: PlanBasis | null;
  habits: Habit[];
  checks: MonthChecks[];
  programs: ProgramProgress[];
}
