import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CachedEntitlement } from '../../types/billing';

interface EntitlementState {
  /** The store's latest answer, or a valid cached one. Null counts as free. */
  current: CachedEntitlement | null;
  /** Requests to the store are numbered in the order that they start. */
  latestRequestId: number;
  /** The request that produced `current`. */
  appliedRequestId: number;
}

const initialState: EntitlementState = { current: null, latestRequestId: 0, appliedRequestId: 0 };

/** It outlives `userDataDeleted`, as the subscription does. */
export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    entitlementCacheLoaded(state, action: PayloadAction<CachedEntitlement>) {
      state.current = action.payload;
    },
    entitlementCacheExpired(state) {
      state.current = null;
    },
    entitlementRequested(state) {
      state.latestRequestId += 1;
    },
    entitlementReceived(
      state,
      action: PayloadAction<{ requestId: number; entitlement: CachedEntitlement }>,
    ) {
      if (action.payload.requestId > state.appliedRequestId) {
        state.current = action.payload.entitlement;
        state.appliedRequestId = action.payload.requestId;
      }
    },
  },
  selectors: {
    selectEntitlement: state => state.current,
    selectLatestRequestId: state => state.latestRequestId,
  },
});

export const {
  entitlementCacheLoaded,
  entitlementCacheExpired,
  entitlementRequested,
  entitlementReceived,
} = entitlementSlice.actions;
export const { selectEntitlement, selectLatestRequestId } = entitlementSlice.selectors;
