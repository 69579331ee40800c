import { createSelector } from '@reduxjs/toolkit';

import { STARTER_SUGGESTIONS } from '../../config/plan/habits';
import { VISIBLE_SUGGESTION_COUNT } from '../../config/plan/limits';
import type { HabitSuggestion, PlanInputs, Program } from '../../types/planContent';
import type { Scan } from '../../types/scan';
import {
  buildSuggestions,
  choosePlanFocus,
  findLeadingTrait,
  isTemplateAdded,
} from '../../utils/planContent';
import { buildProgram } from '../../utils/program';
import { selectToday } from '../slices/appSlice';
import { selectAllHabits, selectPlanBasis, selectProgramProgress } from '../slices/planSlice';
import { selectLatestScan, selectScanById } from '../slices/scansSlice';
import { selectGroomingPreference, selectStyleProfile } from '../slices/settingsSlice';
import type { RootState } from '../types';
import { selectUnlockedProgramDayCount, selectVisibleScores, type VisibleScores } from './gates';

function selectPlanScan(state: RootState): Scan | undefined {
  const basis = selectPlanBasis(state);
  return basis ? selectScanById(state, basis.scanId) : undefined;
}

function selectPlanScores(state: RootState): VisibleScores | undefined {
  const scan = selectPlanScan(state);
  return scan && selectVisibleScores(state, scan);
}

/** Null until the plan is built. All plan content derives from it, and it holds no locked score. */
export const selectPlanInputs = createSelector(
  [selectPlanBasis, selectPlanScan, selectPlanScores, selectStyleProfile, selectGroomingPreference],
  (basis, scan, visibleScores, styleProfile, groomingPref): PlanInputs | null =>
    basis && {
      ...styleProfile,
      groomingPref,
      faceShape: basis.faceShape,
      leadingTrait: scan ? findLeadingTrait(scan) : null,
      visibleScores: visibleScores ?? {},
    },
);

/** The latest scan, if the plan has not been built yet or comes from an earlier one. */
export function selectUnappliedScan(state: RootState): Scan | undefined {
  const scan = selectLatestScan(state);
  const basis = selectPlanBasis(state);
  return scan && (!basis || scan.createdAt > basis.scannedAt) ? scan : undefined;
}

/** In the order of the plan's focus. Empty until the plan is built. */
export const selectPrograms = createSelector(
  [selectPlanInputs, selectProgramProgress, selectUnlockedProgramDayCount, selectToday],
  (inputs, progressByKind, unlockedDayCount, today): Program[] =>
    inputs
      ? choosePlanFocus(inputs).programOrder.map(kind =>
          buildProgram(kind, { inputs, progress: progressByKind[kind], unlockedDayCount, today }),
        )
      : [],
);

export const selectSuggestions = createSelector(
  [selectPlanInputs, selectAllHabits],
  (inputs, habits): HabitSuggestion[] =>
    (inputs ? buildSuggestions(inputs) : STARTER_SUGGESTIONS)
      .filter(suggestion => !isTemplateAdded(suggestion.habit, habits))
      .slice(0, VISIBLE_SUGGESTION_COUNT),
);
