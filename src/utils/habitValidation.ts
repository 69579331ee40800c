import { countGraphemes } from 'unicode-segmenter/grapheme';

import { MAX_HABIT_COUNT, MAX_HABIT_TITLE_LENGTH } from '../config/plan/limits';
import type { Habit, HabitDraft } from '../types/plan';

/** The message for each invalid field. */
export interface HabitErrors {
  title?: string;
  weekdays?: string;
}

const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}]/u;

export function normalizeTitle(title: string): string {
  return title.normalize('NFC').replace(/\s+/g, ' ').trim();
}

export function countTitleCharacters(title: string): number {
  return countGraphemes(normalizeTitle(title));
}

export function hasHabitTitled(habits: Habit[], title: string): boolean {
  const lowerCaseTitle = normalizeTitle(title).toLowerCase();
  return habits.some(habit => !habit.isDeleted && habit.title.toLowerCase() === lowerCaseTitle);
}

function findTitleError(title: string, otherHabits: Habit[]): string | undefined {
  if (!VISIBLE_CHARACTER.test(title)) {
    return 'Give your habit a name.';
  }
  if (countTitleCharacters(title) > MAX_HABIT_TITLE_LENGTH) {
    return `Shorten the name to ${MAX_HABIT_TITLE_LENGTH} characters.`;
  }
  if (hasHabitTitled(otherHabits, title)) {
    return 'You already have a habit with this name.';
  }
  if (otherHabits.filter(habit => !habit.isDeleted).length >= MAX_HABIT_COUNT) {
    return `You can keep up to ${MAX_HABIT_COUNT} habits. Delete one to make room.`;
  }
  return undefined;
}

/** Returns null when `draft` may be stored as the habit `habitId`, beside `habits`. */
export function validateHabit(
  habitId: string,
  draft: HabitDraft,
  habits: Habit[],
): HabitErrors | null {
  const otherHabits = habits.filter(habit => habit.id !== habitId);
  const title = findTitleError(draft.title, otherHabits);
  const weekdays = draft.weekdays.length === 0 ? 'Pick at least one day.' : undefined;
  return title || weekdays ? { title, weekdays } : null;
}
