import { createSampleHabit } from '../../dev/sampleData/plan';
import { MAX_HABIT_COUNT } from '../config/plan/limits';
import type { Habit } from '../types/plan';
import { validateHabit } from './habitValidation';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

function findTitleError(title: string, habits: Habit[] = []): string | undefined {
  return validateHabit('new', { title, weekdays: [1], active: true }, habits)?.title;
}

it.each([
  ['one character', 'a'],
  ['60 letters', 'a'.repeat(60)],
  ['60 joined emoji', FAMILY_EMOJI.repeat(60)],
  ['60 flags', '🇧🇷'.repeat(60)],
  ['60 Devanagari syllables', 'कि'.repeat(60)],
  ['Arabic', 'اشرب الماء'],
  ['60 letters between spaces', `  ${'a'.repeat(60)}  `],
])('accepts a title of %s', (_name, title) => {
  expect(findTitleError(title)).toBeUndefined();
});

it.each([
  ['empty', ''],
  ['only spaces', ' \n\u3000'],
  ['only invisible characters', '\u200b\u200d\u3164'],
])('rejects a title that is %s', (_name, title) => {
  expect(findTitleError(title)).toBe('Give your habit a name.');
});

it.each(['a', FAMILY_EMOJI])('rejects 61 repetitions of %s', character => {
  expect(findTitleError(character.repeat(61))).toBe('Shorten the name to 60 characters.');
});

it('rejects a duplicate that differs in case, spacing and Unicode form', () => {
  const habit = createSampleHabit('2027-01-01', { title: 'Caf\u00e9 walk' });

  expect(findTitleError(' cafe\u0301   WALK', [habit])).toMatch(/already have/);
});

it('accepts the title of a deleted habit', () => {
  const habit = createSampleHabit('2027-01-01', { isDeleted: true });

  expect(findTitleError(habit.title, [habit])).toBeUndefined();
});

it('accepts the unchanged title of the edited habit', () => {
  const habit = createSampleHabit('2027-01-01');

  expect(validateHabit(habit.id, habit, [habit])).toBeNull();
});

it('rejects a habit without a weekday', () => {
  const errors = validateHabit('new', { title: 'Walk', weekdays: [], active: true }, []);

  expect(errors?.weekdays).toBe('Pick at least one day.');
});

it('rejects a habit beyond the limit', () => {
  const habits = Array.from({ length: MAX_HABIT_COUNT }, (_, index) =>
    createSampleHabit('2027-01-01', { id: String(index), title: `Habit ${index}` }),
  );

  expect(findTitleError('One more', habits)).toMatch(/up to 50 habits/);
});
