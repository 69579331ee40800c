import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LocalDate } from '../../types/time';

export type LaunchStatus = 'loading' | 'ready' | 'failed';

interface AppState {
  launchStatus: LaunchStatus;
  /** Set before `launchStatus` becomes `ready`. */
  today: LocalDate;
}

const initialState: AppState = { launchStatus: 'loading', today: '' };

export const appSlice = createSlice({
  name: 'app',
  initialState,
  reducers: {
    launchStatusChanged(state, action: PayloadAction<LaunchStatus>) {
      state.launchStatus = action.payload;
    },
    todayChanged(state, action: PayloadAction<LocalDate>) {
      state.today = action.payload;
    },
  },
  selectors: {
    selectLaunchStatus: state => state.launchStatus,
    selectToday: state => state.today,
  },
});

export const { launchStatusChanged, todayChanged } = appSlice.actions;
export const { selectLaunchStatus, selectToday } = appSlice.selectors;
