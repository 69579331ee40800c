import type { Entitlement } from '../../types/billing';
import { isCacheValid } from '../../utils/entitlement';
import { getErrorCode } from '../../utils/errorCode';
import {
  entitlementCacheExpired,
  entitlementCacheLoaded,
  entitlementReceived,
  entitlementRequested,
  selectEntitlement,
  selectLatestRequestId,
} from '../slices/entitlementSlice';
import { selectIsOnboardingDone } from '../slices/settingsSlice';
import type { AppThunk } from '../types';

/** Reads only the cache, so a slow store cannot delay launch. `useEntitlementSync` asks the store. */
export function loadEntitlement(): AppThunk {
  return async (dispatch, _getState, { clock, repository }) => {
    const cached = await repository.entitlement.get();
    if (cached && isCacheValid(cached, clock.getNow())) {
      dispatch(entitlementCacheLoaded(cached));
    }
  };
}

function createRequestId(): AppThunk<number> {
  return (dispatch, getState) => {
    dispatch(entitlementRequested());
    return selectLatestRequestId(getState());
  };
}

/** Applies and caches an answer of the store. Without `requestId`, it outranks every open request. */
export function applyEntitlement(entitlement: Entitlement, requestId?: number): AppThunk<void> {
  return (dispatch, getState, { clock, crashReporter, repository }) => {
    const checkedAt = new Date(clock.getNow()).toISOString();
    dispatch(
      entitlementReceived({
        requestId: requestId ?? dispatch(createRequestId()),
        entitlement: { ...entitlement, checkedAt },
      }),
    );
    const current = selectEntitlement(getState());
    // Storage stays empty until onboarding ends, which includes the time after "Delete all data".
    if (current && selectIsOnboardingDone(getState())) {
      // The user did not ask for this write and the next refresh repeats it, so no toast is shown.
      repository.entitlement.put(current).catch(crashReporter.reportError);
    }
  };
}

/** Asks the store, and keeps a valid cache meanwhile. Resolves to whether the store answered. */
export function refreshEntitlement(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { billing, clock, crashReporter }) => {
    const current = selectEntitlement(getState());
    if (current && !isCacheValid(current, clock.getNow())) {
      dispatch(entitlementCacheExpired());
    }
    const requestId = dispatch(createRequestId());
    try {
      dispatch(applyEntitlement(await billing.getEntitlement(), requestId));
      return true;
    } catch (error) {
      crashReporter.recordFailedCall('billing.getEntitlement', getErrorCode(error));
      return false;
    }
  };
}
