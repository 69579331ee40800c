import fc from 'fast-check';

import { createSampleChecks, createSampleHabit } from '../../dev/sampleData/plan';
import { WEEKDAYS, type ActivePeriod, type Habit } from '../types/plan';
import type { LocalDate } from '../types/time';
import type { HabitLog } from './habitSchedule';
import { calculateStreak, type Streak } from './streak';

const MONDAY = '2027-01-11';
const DAY_MS = 86_400_000;

function createLog(habits: Habit[], datesByHabitId: Record<string, LocalDate[]>): HabitLog {
  const months = createSampleChecks(datesByHabitId);
  return { habits, checks: Object.fromEntries(months.map(checks => [checks.month, checks])) };
}

function calculateDailyStreak(dates: LocalDate[], today: LocalDate = MONDAY): Streak {
  const habit = createSampleHabit('2026-12-01');
  return calculateStreak(createLog([habit], { [habit.id]: dates }), today);
}

it('is zero without habits', () => {
  expect(calculateStreak(createLog([], {}), MONDAY)).toEqual({ current: 0, best: 0 });
});

it.each([
  ['ends today', ['2027-01-10', '2027-01-11'], 2],
  ['ends yesterday', ['2027-01-09', '2027-01-10'], 2],
  ['ended before yesterday', ['2027-01-08', '2027-01-09'], 0],
  ['restarts today after a missed day', ['2027-01-09', '2027-01-11'], 1],
])('counts a run that %s', (_name, dates, expected) => {
  expect(calculateDailyStreak(dates).current).toBe(expected);
});

it('counts across the end of a year', () => {
  expect(calculateDailyStreak(['2026-12-31', '2027-01-01'], '2027-01-01').current).toBe(2);
});

it('is interrupted by a whole month without a check', () => {
  expect(calculateDailyStreak(['2026-12-31', '2027-02-01'], '2027-02-01').best).toBe(1);
});

it('keeps the longest run as the best streak', () => {
  const actual = calculateDailyStreak(['2027-01-01', '2027-01-02', '2027-01-03', MONDAY]);

  expect(actual).toEqual({ current: 1, best: 3 });
});

it('needs every due habit to be checked', () => {
  const habits = ['a', 'b'].map(id => createSampleHabit('2027-01-10', { id }));

  expect(calculateStreak(createLog(habits, { a: ['2027-01-10'] }), MONDAY).current).toBe(0);
});

it('treats Tuesday as neutral for a Monday, Wednesday and Friday habit', () => {
  const habit = createSampleHabit(MONDAY, { title: 'Retinol', weekdays: [1, 3, 5] });
  const log = createLog([habit], { [habit.id]: [MONDAY, '2027-01-13'] });

  const actual = ['2027-01-12', '2027-01-13', '2027-01-15'].map(
    today => calculateStreak(log, today).current,
  );

  expect(actual).toEqual([1, 2, 2]);
});

describe('compared with a brute-force reference', () => {
  // The range holds a new year, a leap day and daylight-saving changes in both hemispheres.
  const FIRST_DAY_MS = Date.UTC(2027, 11, 20);
  const DAY_COUNT = 110;

  interface HabitModel {
    periods: ActivePeriod[];
    missedDays: number[];
  }

  function toDate(dayIndex: number): LocalDate {
    return new Date(FIRST_DAY_MS + dayIndex * DAY_MS).toISOString().slice(0, 10);
  }

  function listDueHabits(habits: HabitModel[], dayIndex: number): HabitModel[] {
    const timeMs = FIRST_DAY_MS + dayIndex * DAY_MS;
    return habits.filter(habit =>
      habit.periods.some(
        period =>
          Date.parse(period.startDate) <= timeMs &&
          timeMs < (period.endDate ? Date.parse(period.endDate) : Infinity) &&
          period.weekdays.some(weekday => weekday === new Date(timeMs).getUTCDay()),
      ),
    );
  }

  function countRunEndingAt(habits: HabitModel[], lastIndex: number): number {
    let count = 0;
    for (let dayIndex = lastIndex; dayIndex >= 0; dayIndex -= 1) {
      const dueHabits = listDueHabits(habits, dayIndex);
      if (dueHabits.some(habit => habit.missedDays.includes(dayIndex))) {
        break;
      }
      count += Math.min(dueHabits.length, 1);
    }
    return count;
  }

  const dayIndexes = Array.from({ length: DAY_COUNT }, (_, dayIndex) => dayIndex);
  const habitArbitrary = fc
    .record({
      boundaries: fc.subarray(dayIndexes, { minLength: 1, maxLength: 6 }),
      weekdays: fc.array(fc.subarray([...WEEKDAYS], { minLength: 1 }), { minLength: 3 }),
      missedDays: fc.subarray(dayIndexes, { maxLength: 20 }),
    })
    .map(({ boundaries, weekdays, missedDays }): HabitModel => {
      const dates = boundaries.map(toDate);
      const periods = weekdays.flatMap((periodWeekdays, index) => {
        const [startDate, endDate = null] = dates.slice(index * 2);
        return startDate ? [{ startDate, endDate, weekdays: periodWeekdays }] : [];
      });
      return { periods, missedDays };
    });

  it('gives the same current and best streak for any history', () => {
    const property = fc.property(
      fc.array(habitArbitrary, { maxLength: 4 }),
      fc.constantFrom(...dayIndexes),
      (models, todayIndex) => {
        const habits = models.map(({ periods }, index) =>
          createSampleHabit(toDate(0), { id: String(index), activePeriods: periods }),
        );
        const checkedDates = models.map(({ missedDays }, index) => [
          index,
          dayIndexes.filter(dayIndex => !missedDays.includes(dayIndex)).map(toDate),
        ]);
        const log = createLog(habits, Object.fromEntries(checkedDates));

        expect(calculateStreak(log, toDate(todayIndex))).toEqual({
          current: Math.max(
            countRunEndingAt(models, todayIndex),
            countRunEndingAt(models, todayIndex - 1),
          ),
          best: Math.max(...dayIndexes.map(dayIndex => countRunEndingAt(models, dayIndex))),
        });
      },
    );

    fc.assert(property, { seed: 7, numRuns: 200 });
  });
});
