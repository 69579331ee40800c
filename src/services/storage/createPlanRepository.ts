import type { StoredPlan } from '../../types/plan';
import type { PlanRepository } from '../../types/services/planRepository';
import { getLocalMonth } from '../../utils/calendar';
import { applyCheckToMonth } from '../../utils/habitChecks';
import { createSerialQueue } from '../../utils/serialQueue';
import { createCollection, createSingleRecord, type StorageContext } from './createCollection';
import {
  habitSchema,
  monthChecksSchema,
  planBasisSchema,
  programProgressSchema,
} from './planSchemas';

export function createPlanRepository(context: StorageContext): PlanRepository {
  const basisRecord = createSingleRecord(context, 'planBasis', planBasisSchema);
  const habitRecords = createCollection(context, {
    name: 'habits',
    schema: habitSchema,
    getId: habit => habit.id,
  });
  const monthRecords = createCollection(context, {
    name: 'habitChecks',
    schema: monthChecksSchema,
    getId: monthChecks => monthChecks.month,
  });
  const programRecords = createCollection(context, {
    name: 'programs',
    schema: programProgressSchema,
    getId: progress => progress.kind,
  });
  // Two overlapping read-modify-write cycles of one record would lose the first change.
  const enqueue = createSerialQueue();

  return {
    async load(): Promise<StoredPlan> {
      const [basis, habits, checks, programs] = await Promise.all([
        basisRecord.get(),
        habitRecords.list(),
        monthRecords.list(),
        programRecords.list(),
      ]);
      return { basis, habits, checks, programs };
    },
    putBasis: basisRecord.put,
    putHabits: habitRecords.putMany,
    putMonths: monthRecords.putMany,
    putCheck: check =>
      enqueue(async () => {
        const stored = await monthRecords.get(getLocalMonth(check.date));
        await monthRecords.put(applyCheckToMonth(stored, check));
      }),
    updateProgram: (kind, update) =>
      enqueue(async () => {
        const progress = update(await programRecords.get(kind));
        await programRecords.put(progress);
        return progress;
      }),
  };
}
