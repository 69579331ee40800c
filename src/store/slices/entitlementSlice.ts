import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Entitlement } from '../../types/billing';

const initialState: Entitlement = { isPro: false, plan: null, expiresAt: null };

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    entitlementChanged: (_state, action: PayloadAction<Entitlement>) => action.payload,
  },
});

export const { entitlementChanged } = entitlementSlice.actions;
