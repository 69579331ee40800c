import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type {
  ChecksByMonth,
  Habit,
  HabitCheck,
  PlanBasis,
  ProgramKind,
  ProgramProgress,
  StoredPlan,
} from '../../types/plan';
import { applyCheck } from '../../utils/habitChecks';
import { userDataDeleted } from '../actions';

interface PlanState {
  basis: PlanBasis | null;
  /** Oldest first. Includes deleted habits. */
  habits: Habit[];
  savedChecks: ChecksByMonth;
  /** Shown at once, and still being written. Oldest first. */
  pendingChecks: HabitCheck[];
  programs: Partial<Record<ProgramKind, ProgramProgress>>;
}

const initialState: PlanState = {
  basis: null,
  habits: [],
  savedChecks: {},
  pendingChecks: [],
  programs: {},
};

/** The ID breaks a tie, so the order is the same after a relaunch. */
function sortOldestFirst(habits: Habit[]): Habit[] {
  return [...habits].sort((first, second) => {
    if (first.createdAt === second.createdAt) {
      return first.id < second.id ? -1 : 1;
    }
    return first.createdAt < second.createdAt ? -1 : 1;
  });
}

export const planSlice = createSlice({
  name: 'plan',
  initialState,
  reducers: {
    planLoaded: (_state, { payload }: PayloadAction<StoredPlan>) => ({
      basis: payload.basis,
      habits: sortOldestFirst(payload.habits),
      savedChecks: Object.fromEntries(payload.checks.map(checks => [checks.month, checks])),
      pendingChecks: [],
      programs: Object.fromEntries(payload.programs.map(progress => [progress.kind, progress])),
    }),
    basisSaved(state, action: PayloadAction<PlanBasis>) {
      state.basis = action.payload;
    },
    habitsSaved(state, action: PayloadAction<Habit[]>) {
      const savedIds = action.payload.map(habit => habit.id);
      const otherHabits = state.habits.filter(habit => !savedIds.includes(habit.id));
      state.habits = sortOldestFirst([...otherHabits, ...action.payload]);
    },
    checkStarted(state, action: PayloadAction<HabitCheck>) {
      state.pendingChecks.push(action.payload);
    },
    checkSettled(state, action: PayloadAction<{ check: HabitCheck; isSaved: boolean }>) {
      const { check, isSaved } = action.payload;
      const index = state.pendingChecks.findIndex(
        ({ habitId, date, done }) =>
          habitId === check.habitId && date === check.date && done === check.done,
      );
      // The check is absent when all data was deleted during its write.
      if (index < 0) {
        return;
      }
      state.pendingChecks.splice(index, 1);
      if (isSaved) {
        state.savedChecks = applyCheck(state.savedChecks, check);
      }
    },
    progressSaved(state, action: PayloadAction<ProgramProgress>) {
      state.programs[action.payload.kind] = action.payload;
    },
  },
  extraReducers: builder => builder.addCase(userDataDeleted, () => initialState),
  selectors: {
    selectPlanBasis: state => state.basis,
    selectAllHabits: state => state.habits,
    selectSavedChecks: state => state.savedChecks,
    selectPendingChecks: state => state.pendingChecks,
    selectProgramProgress: state => state.programs,
  },
});

export const { planLoaded, basisSaved, habitsSaved, checkStarted, checkSettled, progressSaved } =
  planSlice.actions;
export const {
  selectPlanBasis,
  selectAllHabits,
  selectSavedChecks,
  selectPendingChecks,
  selectProgramProgress,
} = planSlice.selectors;
