import fc from 'fast-check';

import { createSampleHabit } from '../../../dev/sampleData/plan';
import { createPlanStore, type PlanStore } from '../../../dev/testing/createPlanStore';
import { FakeClock } from '../../../dev/testing/FakeClock';
import { syncToday } from '../thunks/appThunks';
import { toggleHabitCheck } from '../thunks/habitThunks';
import {
  selectInterruptedStreak,
  selectStreak,
  selectTodayAgenda,
  selectYesterdayAgenda,
} from './habits';

const NEW_YORK = 'America/New_York';
const LOS_ANGELES = 'America/Los_Angeles';
const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
const habit = createSampleHabit('2027-01-01');

function createStoreIn(timeZone: string): Promise<PlanStore> {
  const clock = new FakeClock(undefined, timeZone);
  return createPlanStore({ data: { plan: { habits: [habit] } }, clock });
}

function moveClock({ store, services }: PlanStore, isoTime: string, timeZone?: string): void {
  services.clock.isoTime = isoTime;
  services.clock.timeZone = timeZone ?? services.clock.timeZone;
  store.dispatch(syncToday());
}

async function checkToday({ store }: PlanStore): Promise<void> {
  const { date, doneCount } = selectTodayAgenda(store.getState());
  if (doneCount === 0) {
    await store.dispatch(toggleHabitCheck(habit.id, date));
  }
}

async function checkAtTimes(context: PlanStore, isoTimes: string[]): Promise<void> {
  for (const isoTime of isoTimes) {
    moveClock(context, isoTime);
    await checkToday(context);
  }
}

it.each([
  ['starts', ['2027-03-13T23:30-05:00', '2027-03-14T23:30-04:00', '2027-03-15T00:30-04:00']],
  ['ends', ['2027-11-06T00:30-04:00', '2027-11-07T23:30-05:00', '2027-11-08T00:30-05:00']],
])('counts three days in New York when daylight saving %s', async (_name, isoTimes) => {
  const context = await createStoreIn(NEW_YORK);

  await checkAtTimes(context, isoTimes);

  expect(selectStreak(context.store.getState())).toEqual({ current: 3, best: 3 });
});

describe('after checking on Tuesday at 00:30 in New York and switching to Los Angeles', () => {
  async function travelWest(): Promise<PlanStore> {
    const context = await createStoreIn(NEW_YORK);
    await checkAtTimes(context, ['2027-01-11T09:00-05:00', '2027-01-12T00:30-05:00']);
    moveClock(context, '2027-01-12T00:30-05:00', LOS_ANGELES);
    return context;
  }

  it('shows Monday as done and keeps the best streak', async () => {
    const state = (await travelWest()).store.getState();

    expect(selectTodayAgenda(state)).toMatchObject({ date: '2027-01-11', doneCount: 1 });
    expect(selectStreak(state)).toEqual({ current: 1, best: 2 });
  });

  it('counts the check again when Tuesday returns', async () => {
    const context = await travelWest();

    moveClock(context, '2027-01-12T08:00-08:00');

    expect(selectStreak(context.store.getState()).current).toBe(2);
  });
});

describe('after flying from Los Angeles to Sydney over a whole date', () => {
  async function travelOverDateLine(): Promise<PlanStore> {
    const context = await createStoreIn(LOS_ANGELES);
    await checkAtTimes(context, ['2027-01-10T09:00-08:00', '2027-01-11T22:00-08:00']);
    moveClock(context, '2027-01-13T08:00+11:00', 'Australia/Sydney');
    return context;
  }

  it('reports the streak that the skipped date interrupted', async () => {
    const { store } = await travelOverDateLine();

    expect(selectInterruptedStreak(store.getState())).toBe(2);
  });

  it('restores the streak when the skipped date is checked', async () => {
    const { store } = await travelOverDateLine();

    await store.dispatch(toggleHabitCheck(habit.id, selectYesterdayAgenda(store.getState()).date));

    expect(selectStreak(store.getState()).current).toBe(3);
  });
});

it('matches a brute-force count across daylight-saving changes and time zones', async () => {
  const timeZones = [
    NEW_YORK,
    LOS_ANGELES,
    'America/Santiago',
    'Europe/London',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
  ];
  // Each is a few days before a daylight-saving change in one of the zones.
  const startDates = ['03-10', '03-24', '03-31', '09-01', '09-29', '10-27', '11-03'];
  const formatters = new Map(
    timeZones.map(timeZone => [timeZone, new Intl.DateTimeFormat('sv-SE', { timeZone })]),
  );
  const stepArbitrary = fc.record({
    elapsedMinutes: fc.integer({ min: -180, max: 30 * 60 }),
    destination: fc.option(fc.constantFrom(...timeZones), { freq: 2 }),
    shouldCheck: fc.constantFrom(true, true, true, false),
  });

  function countRunEndingAt(checkedDays: Set<number>, day: number): number {
    return checkedDays.has(day) ? 1 + countRunEndingAt(checkedDays, day - 1) : 0;
  }

  const property = fc.asyncProperty(
    fc.constantFrom(...startDates),
    fc.array(stepArbitrary, { minLength: 15, maxLength: 30 }),
    async (startDate, steps) => {
      const context = await createStoreIn(NEW_YORK);
      const checkedDays = new Set<number>();
      let timeMs = Date.parse(`2027-${startDate}`);
      let timeZone = NEW_YORK;
      for (const { elapsedMinutes, destination, shouldCheck } of steps) {
        timeMs += elapsedMinutes * MINUTE_MS;
        timeZone = destination ?? timeZone;
        moveClock(context, new Date(timeMs).toISOString(), timeZone);
        const today = Date.parse(formatters.get(timeZone)!.format(timeMs)) / DAY_MS;
        if (shouldCheck) {
          checkedDays.add(today);
          await checkToday(context);
        }

        expect(selectStreak(context.store.getState())).toEqual({
          current: countRunEndingAt(checkedDays, today) || countRunEndingAt(checkedDays, today - 1),
          best: Math.max(0, ...[...checkedDays].map(day => countRunEndingAt(checkedDays, day))),
        });
      }
    },
  );

  await fc.assert(property, { seed: 7, numRuns: 80 });
});
