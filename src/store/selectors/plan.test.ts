import fc from 'fast-check';

import { createSampleBasis, createSampleProgress } from '../../../dev/sampleData/plan';
import { createSampleScan } from '../../../dev/sampleData/scans';
import { createPlanStore, launchStore, type PlanStore } from '../../../dev/testing/createPlanStore';
import { DEFAULT_SETTINGS } from '../../config/defaultSettings';
import type { Program } from '../../types/planContent';
import { FACE_SHAPES, type Scan } from '../../types/scan';
import {
  GROOMING_PREFERENCES,
  HAIR_LENGTHS,
  HAIR_TEXTURES,
  SKIN_TYPES,
  STYLE_EXPRESSIONS,
} from '../../types/settings';
import { buildRoutine, choosePlanFocus } from '../../utils/planContent';
import type { AppStore } from '../index';
import { selectAllHabits } from '../slices/planSlice';
import { scanDeleted, scanSaved } from '../slices/scansSlice';
import { settingsChanged } from '../slices/settingsSlice';
import { refreshEntitlement } from '../thunks/entitlementThunks';
import { buildPlan } from '../thunks/planThunks';
import { finishProgramDay, toggleProgramTask } from '../thunks/programThunks';
import { selectPlanInputs, selectPrograms, selectSuggestions, selectUnappliedScan } from './plan';

const scan = createSampleScan();
const newerScan = createSampleScan({
  id: 'newer',
  faceShape: 'square',
  createdAt: '2027-01-11T09:45:00.000Z',
});

async function setPro({ store, services }: PlanStore, isPro: boolean): Promise<void> {
  services.billing.setActivePlan(isPro ? 'yearly' : null);
  await store.dispatch(refreshEntitlement());
}

async function createBuiltPlan(overrides: Partial<Scan> = {}, isPro = false): Promise<PlanStore> {
  const context = await createPlanStore({ data: { scans: [{ ...scan, ...overrides }] } });
  await setPro(context, isPro);
  await context.store.dispatch(buildPlan());
  return context;
}

/** Everything that the plan displays, in its order. */
function serializePlan(store: AppStore): string {
  const state = store.getState();
  const inputs = selectPlanInputs(state)!;
  return JSON.stringify([
    choosePlanFocus(inputs),
    buildRoutine('morning', inputs),
    buildRoutine('evening', inputs),
    selectSuggestions(state),
    selectPrograms(state),
    selectAllHabits(state),
  ]);
}

function getSkincare(store: AppStore): Program {
  return selectPrograms(store.getState()).find(program => program.kind === 'skincare')!;
}

describe('building the plan', () => {
  it('does nothing without a scan', async () => {
    const { store } = await createPlanStore();

    expect(await store.dispatch(buildPlan())).toBe(false);
  });

  it('makes no duplicates when it runs twice at once', async () => {
    const { store, services } = await createPlanStore({ data: { scans: [scan] } });

    await Promise.all([store.dispatch(buildPlan()), store.dispatch(buildPlan())]);

    const habits = selectAllHabits((await launchStore(services)).getState());
    expect(habits.map(habit => habit.title)).toEqual([
      'Morning skincare routine',
      'Evening skincare routine',
    ]);
  });

  it('shows no plan when the write fails', async () => {
    const { store, services } = await createPlanStore({ data: { scans: [scan] } });
    services.storage.shouldFailWrite = () => true;

    await store.dispatch(buildPlan());

    expect(selectPlanInputs(store.getState())).toBeNull();
  });

  it('offers a newer scan without applying it', async () => {
    const { store } = await createBuiltPlan();

    store.dispatch(scanSaved(newerScan));

    expect(selectUnappliedScan(store.getState())).toEqual(newerScan);
    expect(selectPlanInputs(store.getState())?.faceShape).toBe(scan.faceShape);
  });

  it('keeps program progress when it is updated', async () => {
    const { store } = await createBuiltPlan();
    await store.dispatch(finishProgramDay('skincare', 0));
    store.dispatch(scanSaved(newerScan));

    await store.dispatch(buildPlan());

    expect(selectPlanInputs(store.getState())?.faceShape).toBe('square');
    expect(getSkincare(store).completedDayCount).toBe(1);
  });

  it('keeps the plan when its scan is deleted', async () => {
    const { store } = await createBuiltPlan();

    store.dispatch(scanDeleted(scan.id));

    expect(selectPrograms(store.getState())).toHaveLength(4);
  });
});

describe('adapting the plan', () => {
  it('gives a free user different content for each face shape', async () => {
    const contexts = await Promise.all(
      FACE_SHAPES.map(faceShape => createBuiltPlan({ faceShape })),
    );

    expect(new Set(contexts.map(({ store }) => serializePlan(store))).size).toBe(7);
  });

  it('orders a free user’s programs by the most distinctive proportion', async () => {
    const measurements = { ...scan.measurements, faceLengthToWidth: 2.5 };

    const { store } = await createBuiltPlan({ measurements });

    expect(selectPrograms(store.getState())[0]?.kind).toBe('hair');
  });

  it('orders a Pro user’s programs by score', async () => {
    const scores = { ...scan.scores, symmetry: 50, jawline: 60, cheekbones: 70, skinQuality: 80 };

    const { store } = await createBuiltPlan({ scores }, true);

    const actual = selectPrograms(store.getState()).map(program => program.kind);
    expect(actual).toEqual(['style', 'jawline', 'hair', 'skincare']);
  });

  it('follows a change of the style profile', async () => {
    const { store } = await createBuiltPlan();
    const styleProfile = { ...DEFAULT_SETTINGS.styleProfile, skinType: 'oily' as const };

    store.dispatch(settingsChanged({ styleProfile }));

    expect(getSkincare(store).summary).toMatch(/oily skin/);
  });

  it('is the same for any locked scores, also when it was built before Pro lapsed', async () => {
    const expected = serializePlan((await createBuiltPlan()).store);
    const score = fc.integer({ min: 0, max: 100 });
    const lockedScores = fc.record({
      potential: score,
      symmetry: score,
      skinQuality: score,
      jawline: score,
      cheekbones: score,
    });

    const property = fc.asyncProperty(lockedScores, fc.boolean(), async (scores, wasPro) => {
      const context = await createBuiltPlan({ scores: { ...scan.scores, ...scores } }, wasPro);
      await setPro(context, false);

      expect(serializePlan(context.store)).toBe(expected);
    });

    await fc.assert(property, { seed: 7, numRuns: 30 });
  });
});

describe('program content', () => {
  it('has 56 skincare days and 28 of each other program, in weeks of seven', async () => {
    const { store } = await createBuiltPlan();

    const actual = selectPrograms(store.getState()).map(({ kind, weeks }) => [
      kind,
      weeks.map(week => week.days.length),
    ]);

    expect(Object.fromEntries(actual)).toEqual({
      skincare: Array(8).fill(7),
      hair: Array(4).fill(7),
      jawline: Array(4).fill(7),
      style: Array(4).fill(7),
    });
  });

  it('has at least two complete, unrepeated tasks a day for any profile', async () => {
    const settingsArbitrary = fc.record({
      groomingPref: fc.constantFrom(...GROOMING_PREFERENCES),
      styleProfile: fc.record({
        hairTexture: fc.constantFrom(null, ...HAIR_TEXTURES),
        hairLength: fc.constantFrom(null, ...HAIR_LENGTHS),
        skinType: fc.constantFrom(null, ...SKIN_TYPES),
        styleExpression: fc.constantFrom(null, ...STYLE_EXPRESSIONS),
      }),
    });

    const property = fc.asyncProperty(
      fc.constantFrom(...FACE_SHAPES),
      settingsArbitrary,
      async (faceShape, settings) => {
        const { store } = await createBuiltPlan({ faceShape }, true);
        store.dispatch(settingsChanged(settings));
        const days = selectPrograms(store.getState()).flatMap(program =>
          program.weeks.flatMap(week => week.days),
        );
        const tasks = days.flatMap(day => day.tasks);

        expect(days.filter(day => day.tasks.length < 2)).toEqual([]);
        expect(tasks.filter(task => !/^[A-Z].+[.”]$/.test(task))).toEqual([]);
        expect(new Set(tasks).size).toBe(tasks.length);
      },
    );

    await fc.assert(property, { seed: 7, numRuns: 60 });
  });

  it('gives a free user the tasks of only the first three days', async () => {
    const { store } = await createBuiltPlan();

    const days = getSkincare(store).weeks.flatMap(week => week.days);

    const openDays = days.filter(day => day.tasks.length > 0 || day.habit);
    expect(openDays.map(day => day.dayIndex)).toEqual([0, 1, 2]);
  });
});

describe('program progress', () => {
  it('finishes one day on a double tap', async () => {
    const { store } = await createBuiltPlan();
    const finishFirstDay = finishProgramDay('skincare', 0);

    await Promise.all([store.dispatch(finishFirstDay), store.dispatch(finishFirstDay)]);

    expect(getSkincare(store).completedDayCount).toBe(1);
  });

  it('stores tasks that are checked in quick succession', async () => {
    const { store, services } = await createBuiltPlan();

    await Promise.all([0, 2].map(index => store.dispatch(toggleProgramTask('skincare', index))));

    expect(getSkincare(await launchStore(services)).checkedTaskIndexes).toEqual([0, 2]);
  });

  it('keeps the progress of a lapsed user and does not finish a locked day', async () => {
    const programs = [createSampleProgress('skincare', 10)];
    const plan = { basis: createSampleBasis(scan), programs };
    const { store } = await createPlanStore({ data: { scans: [scan], plan } });

    await store.dispatch(finishProgramDay('skincare', 10));

    expect(getSkincare(store).completedDayCount).toBe(10);
  });
});
