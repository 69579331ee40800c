// Every difference between free and Pro is decided here.
import { createSelector } from '@reduxjs/toolkit';

import {
  FREE_DAILY_COACH_MESSAGES,
  FREE_MATCHES_PER_SECTION,
  FREE_PROGRAM_DAY_COUNT,
  FREE_SCAN_COUNT,
  PRO_DAILY_COACH_MESSAGES,
} from '../../config/limits';
import type { Scan, Scores } from '../../types/scan';
import type { RootState } from '../types';

export type VisibleScores = Partial<Scores> & Pick<Scores, 'overall'>;

export function selectIsPro(state: RootState): boolean {
  return state.entitlement.current?.isPro ?? false;
}

export function selectFreeScansLeft(state: RootState): number {
  // A stored scan counts even if the app was terminated before the counter was written.
  const usedCount = Math.max(state.settings.freeScansUsed, state.scans.items.length);
  return Math.max(0, FREE_SCAN_COUNT - usedCount);
}

export function selectCanStartScan(state: RootState): boolean {
  return selectIsPro(state) || selectFreeScansLeft(state) > 0;
}

export function selectCanCompare(state: RootState): boolean {
  return selectIsPro(state);
}

export function selectCanSeeAllScores(state: RootState): boolean {
  return selectIsPro(state);
}

/** The scores of `scan` that the user may see. A locked score is absent. */
export const selectVisibleScores = createSelector(
  [selectCanSeeAllScores, (_state: RootState, scan: Scan) => scan.scores],
  (canSeeAll, scores): VisibleScores => (canSeeAll ? { ...scores } : { overall: scores.overall }),
);

export function selectUnlockedMatchCount(state: RootState): number {
  return selectIsPro(state) ? Infinity : FREE_MATCHES_PER_SECTION;
}

export function selectUnlockedProgramDayCount(state: RootState): number {
  return selectIsPro(state) ? Infinity : FREE_PROGRAM_DAY_COUNT;
}

export function selectDailyCoachLimit(state: RootState): number {
  return selectIsPro(state) ? PRO_DAILY_COACH_MESSAGES : FREE_DAILY_COACH_MESSAGES;
}
