import { entitlementChanged } from '../slices/entitlementSlice';
import type { AppThunk } from '../types';

export function loadEntitlement(): AppThunk {
  return async (dispatch, _getState, { billing }) => {
    dispatch(entitlementChanged(await billing.getEntitlement()));
  };
}
