import type { Product, PurchaseResult, RestoreResult, SubscriptionPlan } from '../../types/billing';
import { getErrorCode } from '../../utils/errorCode';
import { selectIsPro } from '../selectors/gates';
import { selectEntitlement } from '../slices/entitlementSlice';
import { toastShown } from '../slices/toastSlice';
import type { AppThunk } from '../types';
import { applyEntitlement, refreshEntitlement } from './entitlementThunks';

/** Resolves to an empty list when the store fails. */
export function fetchProducts(): AppThunk<Promise<Product[]>> {
  return async (_dispatch, _getState, { billing, crashReporter }) => {
    try {
      return await billing.getProducts();
    } catch (error) {
      crashReporter.recordFailedCall('billing.getProducts', getErrorCode(error));
      return [];
    }
  };
}

/** A payment that the store does not list as a subscription yet resolves to `pending`. */
export function purchasePlan(plan: SubscriptionPlan): AppThunk<Promise<PurchaseResult>> {
  return async (dispatch, getState, { billing }) => {
    const result = await billing.purchase(plan);
    if (result !== 'success') {
      return result;
    }
    const hasStoreAnswered = await dispatch(refreshEntitlement());
    if (!hasStoreAnswered) {
      // The user has paid, so the purchase result stands in until the next refresh.
      dispatch(applyEntitlement({ isPro: true, plan, expiresAt: null }));
    }
    return selectIsPro(getState()) ? 'success' : 'pending';
  };
}

export function restorePurchases(): AppThunk<Promise<RestoreResult>> {
  return async (dispatch, _getState, { billing, crashReporter }) => {
    try {
      const entitlement = await billing.restore();
      if (!entitlement) {
        return 'cancelled';
      }
      dispatch(applyEntitlement(entitlement));
      return entitlement.isPro ? 'success' : 'empty';
    } catch (error) {
      crashReporter.recordFailedCall('billing.restore', getErrorCode(error));
      return 'error';
    }
  };
}

export function openManagementPage(): AppThunk {
  return async (dispatch, getState, { billing, crashReporter }) => {
    try {
      await billing.openManagementPage(selectEntitlement(getState())?.plan ?? null);
    } catch (error) {
      crashReporter.recordFailedCall('billing.openManagementPage', getErrorCode(error));
      dispatch(
        toastShown({
          tone: 'error',
          title: 'Couldn’t open the store',
          message:
            'You can also find your subscription in your store account, under Subscriptions.',
        }),
      );
    }
  };
}
