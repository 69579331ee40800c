/** Counted as the user sees characters, so an emoji with modifiers is one. */
export const MAX_HABIT_TITLE_LENGTH = 60;
/** Bounds a title in storage, since one character can hold any number of combining marks. */
export const MAX_HABIT_TITLE_CODE_UNITS = 1000;
/** Bounds the record that holds a month of checks. */
export const MAX_HABIT_COUNT = 50;
export const VISIBLE_SUGGESTION_COUNT = 3;
export const DAYS_PER_WEEK = 7;
export const DEFAULT_REMINDER_TIME = '20:00';
