import type { ProgramKind, ProgramProgress } from '../../types/plan';
import type { LocalDate } from '../../types/time';
import { createProgress, finishDay, reopenDay, toggleTask } from '../../utils/program';
import { selectUnlockedProgramDayCount } from '../selectors/gates';
import { selectToday } from '../slices/appSlice';
import { progressSaved } from '../slices/planSlice';
import type { AppThunk } from '../types';
import { persist } from './persist';

function updateProgress(
  kind: ProgramKind,
  update: (progress: ProgramProgress, today: LocalDate) => ProgramProgress,
): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { repository }) => {
    const today = selectToday(getState());
    return dispatch(
      persist(async () => {
        const progress = await repository.plan.updateProgram(kind, stored =>
          update(stored ?? createProgress(kind, today), today),
        );
        dispatch(progressSaved(progress));
      }),
    );
  };
}

export function toggleProgramTask(kind: ProgramKind, taskIndex: number): AppThunk {
  return async (dispatch, _getState, { haptics }) => {
    haptics.trigger('light');
    await dispatch(updateProgress(kind, progress => toggleTask(progress, taskIndex)));
  };
}

export function finishProgramDay(kind: ProgramKind, dayIndex: number): AppThunk {
  return async (dispatch, getState, { haptics }) => {
    if (dayIndex >= selectUnlockedProgramDayCount(getState())) {
      return;
    }
    const isSaved = await dispatch(
      updateProgress(kind, (progress, today) => finishDay(progress, dayIndex, today)),
    );
    if (isSaved) {
      haptics.trigger('success');
    }
  };
}

export function reopenProgramDay(kind: ProgramKind, dayIndex: number): AppThunk<Promise<boolean>> {
  return updateProgress(kind, progress => reopenDay(progress, dayIndex));
}

export function restartProgram(kind: ProgramKind): AppThunk<Promise<boolean>> {
  return updateProgress(kind, (_progress, today) => createProgress(kind, today));
}
