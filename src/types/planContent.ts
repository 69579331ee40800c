import type { HabitSource, ProgramKind, Weekday } from './plan';
import type { FaceShape, Scores } from './scan';
import type { GroomingPreference, StyleProfile } from './settings';

/** The proportion that is furthest from the middle of its typical range. */
export type LeadingTrait =
  | 'longFace'
  | 'shortFace'
  | 'wideForehead'
  | 'narrowForehead'
  | 'wideCheekbones'
  | 'evenWidths'
  | 'taperedJaw'
  | 'angularJaw';

/** Everything that a plan's text and order may depend on. */
export interface PlanInputs extends StyleProfile {
  faceShape: FaceShape;
  groomingPref: GroomingPreference;
  /** Null when the plan's scan has been deleted. */
  leadingTrait: LeadingTrait | null;
  /** Only the scores that the user may see. */
  visibleScores: Partial<Scores>;
}

export type AdaptiveText = string | ((inputs: PlanInputs) => string);

export interface HabitTemplate {
  /** Becomes the habit's ID, so adding a template twice makes one habit. */
  id: string;
  source: Exclude<HabitSource, 'custom'>;
  title: string;
  weekdays: readonly Weekday[];
}

export interface HabitSuggestion<Text = string> {
  habit: HabitTemplate;
  kind: ProgramKind;
  reason: Text;
}

export interface RoutineStep<Text = string> {
  title: string;
  detail: Text;
}

export type RoutineTime = 'morning' | 'evening';

export interface ProgramDayContent {
  title: string;
  tasks: AdaptiveText[];
  /** A task of this day that is worth repeating. */
  habit?: HabitTemplate;
}

export interface ProgramWeekContent {
  theme: string;
  days: ProgramDayContent[];
}

export interface ProgramContent {
  title: string;
  summary: AdaptiveText;
  /** What the program can and cannot do. */
  expectation: string;
  weeks: ProgramWeekContent[];
}

export interface ProgramDay {
  dayIndex: number;
  title: string;
  /** Empty when the day is locked. */
  tasks: string[];
  habit?: HabitTemplate;
  isLocked: boolean;
}

export interface ProgramWeek {
  theme: string;
  days: ProgramDay[];
}

/** A program's content for one user, with that user's progress. */
export interface Program {
  kind: ProgramKind;
  title: string;
  summary: string;
  expectation: string;
  weeks: ProgramWeek[];
  dayCount: number;
  completedDayCount: number;
  /** The first day that is not finished. Null when the program is finished. */
  currentDay: ProgramDay | null;
  checkedTaskIndexes: number[];
  hasFinishedDayToday: boolean;
}
