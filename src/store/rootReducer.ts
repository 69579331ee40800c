import { combineSlices } from '@reduxjs/toolkit';

import { appSlice } from './slices/appSlice';
import { coachSlice } from './slices/coachSlice';
import { entitlementSlice } from './slices/entitlementSlice';
import { matchesSlice } from './slices/matchesSlice';
import { planSlice } from './slices/planSlice';
import { scanFlowSlice } from './slices/scanFlowSlice';
import { scansSlice } from './slices/scansSlice';
import { settingsSlice } from './slices/settingsSlice';
import { toastSlice } from './slices/toastSlice';

export const rootReducer = combineSlices(
  appSlice,
  coachSlice,
  entitlementSlice,
  matchesSlice,
  planSlice,
  scanFlowSlice,
  scansSlice,
  settingsSlice,
  toastSlice,
);
