import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_SETTINGS } from '../../config/defaultSettings';
import type { Settings } from '../../types/settings';
import { userDataDeleted } from '../actions';

/** `loadSettings` sets the install ID. */
const initialState: Settings = { ...DEFAULT_SETTINGS, installId: '' };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, action: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  extraReducers: builder => builder.addCase(userDataDeleted, () => initialState),
  selectors: {
    selectSettings: state => state,
    selectIsOnboardingDone: state => state.onboardingDone,
    selectStyleProfile: state => state.styleProfile,
    selectGroomingPreference: state => state.groomingPref,
  },
});

export const { settingsChanged } = settingsSlice.actions;
export const {
  selectSettings,
  selectIsOnboardingDone,
  selectStyleProfile,
  selectGroomingPreference,
} = settingsSlice.selectors;
