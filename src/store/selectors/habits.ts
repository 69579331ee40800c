import { createSelector } from '@reduxjs/toolkit';

import { DAYS_PER_WEEK } from '../../config/plan/limits';
import { listDatesThrough, shiftDate } from '../../utils/calendar';
import { buildAgenda } from '../../utils/habitAgenda';
import { applyCheck } from '../../utils/habitChecks';
import { getDayStatus, type HabitLog } from '../../utils/habitSchedule';
import { calculateStreak, type DatedStatus } from '../../utils/streak';
import { selectToday } from '../slices/appSlice';
import { selectAllHabits, selectPendingChecks, selectSavedChecks } from '../slices/planSlice';
import type { RootState } from '../types';

export const selectHabitLog = createSelector(
  [selectAllHabits, selectSavedChecks, selectPendingChecks],
  (habits, savedChecks, pendingChecks): HabitLog => ({
    habits,
    checks: pendingChecks.reduce(applyCheck, savedChecks),
  }),
);

export function selectHasHabits(state: RootState): boolean {
  return selectAllHabits(state).some(habit => !habit.isDeleted);
}

export const selectStreak = createSelector([selectHabitLog, selectToday], calculateStreak);

/** The last seven days, ending today. */
export const selectRecentDays = createSelector(
  [selectHabitLog, selectToday],
  (log, today): DatedStatus[] =>
    listDatesThrough(today, DAYS_PER_WEEK).map(date => ({ date, status: getDayStatus(log, date) })),
);

export const selectTodayAgenda = createSelector([selectHabitLog, selectToday], (log, today) =>
  buildAgenda(log, today, today),
);

export const selectYesterdayAgenda = createSelector([selectHabitLog, selectToday], (log, today) =>
  buildAgenda(log, shiftDate(today, -1), today),
);

/** The length of the streak that an unfinished yesterday has interrupted, or 0. */
export const selectInterruptedStreak = createSelector(
  [selectHabitLog, selectYesterdayAgenda],
  (log, { date, doneCount, dueCount }): number =>
    doneCount < dueCount ? calculateStreak(log, date).current : 0,
);
