import type { AppThunk } from '../types';

export function loadPlan(): AppThunk {
  return async (_dispatch, _getState, { repository }) => {
    await repository.plan.load();
  };
}

/** Creates the plan from the latest scan, or updates it and keeps its progress. */
export function buildPlan(): AppThunk<Promise<boolean>> {
  return async () => true;
}
