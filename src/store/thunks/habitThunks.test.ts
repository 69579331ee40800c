import fc from 'fast-check';

import { createHeavyPlan, createStreakPlan, SAMPLE_TODAY } from '../../../dev/sampleData/plan';
import { createPlanStore, launchStore, type PlanStore } from '../../../dev/testing/createPlanStore';
import { PROGRAM_HABITS } from '../../config/plan/habits';
import { WEEKDAYS, type Habit, type HabitDraft, type Weekday } from '../../types/plan';
import { listDatesThrough, shiftDate } from '../../utils/calendar';
import { getDayStatus } from '../../utils/habitSchedule';
import { userDataDeleted } from '../actions';
import type { AppStore } from '../index';
import {
  selectHabitLog,
  selectStreak,
  selectTodayAgenda,
  selectYesterdayAgenda,
} from '../selectors/habits';
import { selectToday, todayChanged } from '../slices/appSlice';
import { selectAllHabits } from '../slices/planSlice';
import { selectToast } from '../slices/toastSlice';
import { addTemplateHabits, deleteHabit, saveHabit, toggleHabitCheck } from './habitThunks';

const YESTERDAY = shiftDate(SAMPLE_TODAY, -1);
const NEW_HABIT: HabitDraft = { title: 'Stretch', weekdays: [...WEEKDAYS], active: true };

/** Two daily habits with a ten-day streak that ends on `lastDate`. */
async function createStreakStore(
  lastDate = YESTERDAY,
): Promise<PlanStore & { first: Habit; second: Habit }> {
  const plan = createStreakPlan(['Sunscreen', 'Walk'], 10, lastDate);
  const [first, second] = plan.habits as [Habit, Habit];
  return { ...(await createPlanStore({ data: { plan } })), first, second };
}

function getStreak(store: AppStore): number {
  return selectStreak(store.getState()).current;
}

function listCheckedTitles(store: AppStore): string[] {
  const { items } = selectTodayAgenda(store.getState());
  return items.filter(item => item.isChecked).map(item => item.habit.title);
}

describe('changing habits', () => {
  it.each([
    ['unfinished', YESTERDAY],
    ['complete', SAMPLE_TODAY],
  ])('keeps a ten-day streak when a habit is added and today is %s', async (_name, lastDate) => {
    const { store } = await createStreakStore(lastDate);

    await store.dispatch(saveHabit('new', NEW_HABIT));

    expect(getStreak(store)).toBe(10);
  });

  it('makes a habit added on a complete day due from the next day', async () => {
    const { store } = await createStreakStore(SAMPLE_TODAY);
    await store.dispatch(saveHabit('new', NEW_HABIT));

    store.dispatch(todayChanged('2027-01-12'));

    expect(selectTodayAgenda(store.getState()).dueCount).toBe(3);
  });

  it('leaves a missed day missed when its habit is deleted', async () => {
    const { store, first, second } = await createStreakStore();
    await store.dispatch(toggleHabitCheck(first.id, SAMPLE_TODAY));
    store.dispatch(todayChanged('2027-01-12'));

    await store.dispatch(deleteHabit(second));

    expect(selectStreak(store.getState())).toEqual({ current: 0, best: 10 });
  });

  it('lists a deleted habit under the yesterday on which it was due', async () => {
    const { store, second } = await createStreakStore('2027-01-09');

    await store.dispatch(deleteHabit(second));

    expect(selectYesterdayAgenda(store.getState()).dueCount).toBe(2);
  });

  it('keeps a complete today when every habit is deleted', async () => {
    const { store, first, second } = await createStreakStore(SAMPLE_TODAY);

    await store.dispatch(deleteHabit(first));
    await store.dispatch(deleteHabit(second));

    expect(getStreak(store)).toBe(10);
  });

  it('continues the streak after every habit was paused for a week', async () => {
    const { store, first, second } = await createStreakStore();
    await store.dispatch(saveHabit(first.id, { ...first, active: false }));
    await store.dispatch(saveHabit(second.id, { ...second, active: false }));
    store.dispatch(todayChanged('2027-01-18'));

    await store.dispatch(saveHabit(first.id, first));
    await store.dispatch(toggleHabitCheck(first.id, '2027-01-18'));

    expect(getStreak(store)).toBe(11);
  });

  it('adds one habit when a template is added twice at once', async () => {
    const { store, services } = await createPlanStore();
    const addWalk = addTemplateHabits([PROGRAM_HABITS.walk]);

    await Promise.all([store.dispatch(addWalk), store.dispatch(addWalk)]);

    const relaunched = await launchStore(services);
    expect(selectAllHabits(relaunched.getState())).toMatchObject([{ source: 'program' }]);
  });

  it('never changes a past day or lowers the streak, for any sequence of edits', async () => {
    const stepArbitrary = fc.record({
      action: fc.constantFrom('save', 'save', 'delete', 'check', 'check', 'check', 'nextDay'),
      habitId: fc.constantFrom('a', 'b', 'c'),
      weekdays: fc.oneof(
        fc.constant<Weekday[]>([...WEEKDAYS]),
        fc.subarray([...WEEKDAYS], { minLength: 1 }),
      ),
      active: fc.constantFrom(true, true, false),
    });
    const stepsArbitrary = fc.array(stepArbitrary, { minLength: 40, maxLength: 60 });

    function listPastStatuses(store: AppStore): string[] {
      const yesterday = shiftDate(selectToday(store.getState()), -1);
      const log = selectHabitLog(store.getState());
      return listDatesThrough(yesterday, 20).map(date => getDayStatus(log, date));
    }

    const property = fc.asyncProperty(stepsArbitrary, async steps => {
      const { store } = await createPlanStore();
      for (const { action, habitId, ...schedule } of steps) {
        const today = selectToday(store.getState());
        const habit = selectAllHabits(store.getState()).find(({ id }) => id === habitId);
        if (action === 'nextDay') {
          store.dispatch(todayChanged(shiftDate(today, 1)));
        } else if (action === 'check') {
          await store.dispatch(toggleHabitCheck(habitId, today));
        } else {
          const expectedStatuses = listPastStatuses(store);
          const previousStreak = getStreak(store);
          await store.dispatch(
            action === 'delete' && habit
              ? deleteHabit(habit)
              : saveHabit(habitId, { title: habitId, ...schedule }),
          );
          expect(listPastStatuses(store)).toEqual(expectedStatuses);
          expect(getStreak(store)).toBeGreaterThanOrEqual(previousStreak);
        }
      }
    });

    await fc.assert(property, { seed: 7, numRuns: 25 });
  });
});

describe('checking a habit', () => {
  it('updates the streak before the write finishes', async () => {
    const { store, first } = await createStreakStore(SAMPLE_TODAY);

    const write = store.dispatch(toggleHabitCheck(first.id, SAMPLE_TODAY));

    expect(getStreak(store)).toBe(9);
    await write;
  });

  it('gives a stronger haptic for the check that completes the day', async () => {
    const { store, services, first, second } = await createStreakStore();

    await store.dispatch(toggleHabitCheck(first.id, SAMPLE_TODAY));
    await store.dispatch(toggleHabitCheck(second.id, SAMPLE_TODAY));

    expect(jest.mocked(services.haptics.trigger).mock.calls).toEqual([['light'], ['success']]);
  });

  it('ignores a date before yesterday', async () => {
    const { store, first } = await createStreakStore();

    await store.dispatch(toggleHabitCheck(first.id, '2027-01-09'));

    expect(getStreak(store)).toBe(10);
  });

  it('stores every one of several rapid taps', async () => {
    const { store, services, first, second } = await createStreakStore();
    const taps = [first, second, first, second, second, first];

    await Promise.all(taps.map(({ id }) => store.dispatch(toggleHabitCheck(id, SAMPLE_TODAY))));

    expect(listCheckedTitles(await launchStore(services))).toEqual(['Sunscreen', 'Walk']);
  });

  it('withdraws only the check whose write failed, and tells the user', async () => {
    const { store, services, first, second } = await createStreakStore();
    services.storage.shouldFailWrite = jest.fn().mockReturnValueOnce(true);

    await Promise.all(
      [first, second].map(({ id }) => store.dispatch(toggleHabitCheck(id, SAMPLE_TODAY))),
    );

    expect(listCheckedTitles(store)).toEqual(['Walk']);
    expect(selectToast(store.getState())?.tone).toBe('error');
  });

  it('shows what is stored after any mix of rapid taps and failed writes', async () => {
    const tapArbitrary = fc.record({ isFirst: fc.boolean(), shouldFail: fc.boolean() });
    const property = fc.asyncProperty(fc.array(tapArbitrary), async taps => {
      const { store, services, first, second } = await createStreakStore();
      const failures = taps.map(tap => tap.shouldFail);
      services.storage.shouldFailWrite = () => failures.shift() ?? false;

      await Promise.all(
        taps.map(({ isFirst }) =>
          store.dispatch(toggleHabitCheck(isFirst ? first.id : second.id, SAMPLE_TODAY)),
        ),
      );

      expect(listCheckedTitles(store)).toEqual(listCheckedTitles(await launchStore(services)));
    });

    await fc.assert(property, { seed: 7, numRuns: 50 });
  });

  it('does not restore a check that settles after all data was deleted', async () => {
    const { store, first } = await createStreakStore();
    const write = store.dispatch(toggleHabitCheck(first.id, SAMPLE_TODAY));

    store.dispatch(userDataDeleted());
    await write;

    expect(selectHabitLog(store.getState()).checks).toEqual({});
  });

  it('writes under 3 KB with 20 habits and three years of checks', async () => {
    const plan = createHeavyPlan('2027-01-31');
    const { store, services } = await createPlanStore({ data: { plan } });
    store.dispatch(todayChanged('2027-01-31'));
    services.storage.writtenCharacterCount = 0;

    await store.dispatch(toggleHabitCheck(plan.habits[0]!.id, '2027-01-31'));

    expect(services.storage.writtenCharacterCount).toBeGreaterThan(0);
    expect(services.storage.writtenCharacterCount).toBeLessThan(3000);
  });

  it('leaves an unreadable month untouched and still stores the check', async () => {
    const { services, first } = await createStreakStore();
    services.storage.entries.set('habitChecks/2027-01', '{broken');
    const store = await launchStore(services);

    await store.dispatch(toggleHabitCheck(first.id, SAMPLE_TODAY));

    expect(services.storage.entries.get('habitChecks/2027-01')).toBe('{broken');
    expect(listCheckedTitles(await launchStore(services))).toEqual(['Sunscreen']);
  });
});
