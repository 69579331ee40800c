import type {
  Habit,
  HabitCheck,
  MonthChecks,
  PlanBasis,
  ProgramKind,
  ProgramProgress,
  StoredPlan,
} from '../plan';

export type ProgramUpdate = (stored: ProgramProgress | null) => ProgramProgress;

/** Every method rejects when storage fails. */
export interface PlanRepository {
  load(): Promise<StoredPlan>;
  putBasis(basis: PlanBasis): Promise<void>;
  /** Writes all of `habits` or none. */
  putHabits(habits: Habit[]): Promise<void>;
  /** Rewrites one month. Concurrent calls run, and settle, in the order of the calls. */
  putCheck(check: HabitCheck): Promise<void>;
  putMonths(months: MonthChecks[]): Promise<void>;
  /** Stores and returns the result of `update`. Concurrent calls run in order. */
  updateProgram(kind: ProgramKind, update: ProgramUpdate): Promise<ProgramProgress>;
}
