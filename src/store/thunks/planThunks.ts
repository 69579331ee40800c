import { ROUTINE_HABITS } from '../../config/plan/habits';
import { basisSaved, planLoaded, selectAllHabits } from '../slices/planSlice';
import { selectLatestScan } from '../slices/scansSlice';
import type { AppThunk } from '../types';
import { addTemplateHabits } from './habitThunks';
import { persist } from './persist';

export function loadPlan(): AppThunk {
  return async (dispatch, _getState, { repository }) => {
    dispatch(planLoaded(await repository.plan.load()));
  };
}

/**
 * Creates the plan from the latest scan, or updates it and keeps its progress. A user who has
 * never had a habit also gets the two routines as habits. Resolves to whether the plan was saved.
 */
export function buildPlan(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { repository }) => {
    const scan = selectLatestScan(getState());
    if (!scan) {
      return false;
    }
    const basis = { scanId: scan.id, scannedAt: scan.createdAt, faceShape: scan.faceShape };
    if (!(await dispatch(persist(() => repository.plan.putBasis(basis))))) {
      return false;
    }
    dispatch(basisSaved(basis));
    if (selectAllHabits(getState()).length === 0) {
      await dispatch(addTemplateHabits([ROUTINE_HABITS.morning, ROUTINE_HABITS.evening]));
    }
    return true;
  };
}
