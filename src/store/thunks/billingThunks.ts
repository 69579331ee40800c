import type { Product, PurchaseResult, SubscriptionPlan } from '../../types/billing';
import { getErrorCode } from '../../utils/errorCode';
import { selectIsPro } from '../selectors/gates';
import { selectEntitlement } from '../slices/entitlementSlice';
import { toastShown, type Toast } from '../slices/toastSlice';
import type { AppThunk } from '../types';
import { applyEntitlement, refreshEntitlement } from './entitlementThunks';

const TOASTS = {
  purchaseFailed: {
    tone: 'error',
    title: 'Purchase didn’t finish',
    message: 'Check your connection and payment method, then try again.',
  },
  restored: { tone: 'success', title: 'Ovalo Pro restored' },
  nothingToRestore: {
    tone: 'info',
    title: 'No active subscription found',
    message: 'Check that you’re signed in to the store account you subscribed with.',
  },
  restoreFailed: {
    tone: 'error',
    title: 'Couldn’t reach the store',
    message: 'Check your connection, then try Restore Purchases again.',
  },
  managementPageFailed: {
    tone: 'error',
    title: 'Couldn’t open the store',
    message: 'You can also open Subscriptions in your App Store or Google Play account.',
  },
} satisfies Record<string, Toast>;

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
    if (result === 'error') {
      dispatch(toastShown(TOASTS.purchaseFailed));
    }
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

export function restorePurchases(): AppThunk {
  return async (dispatch, _getState, { billing, crashReporter }) => {
    try {
      const entitlement = await billing.restore();
      if (entitlement) {
        dispatch(applyEntitlement(entitlement));
        dispatch(toastShown(entitlement.isPro ? TOASTS.restored : TOASTS.nothingToRestore));
      }
    } catch (error) {
      crashReporter.recordFailedCall('billing.restore', getErrorCode(error));
      dispatch(toastShown(TOASTS.restoreFailed));
    }
  };
}

export function openManagementPage(): AppThunk {
  return async (dispatch, getState, { billing, crashReporter }) => {
    try {
      await billing.openManagementPage(selectEntitlement(getState())?.plan ?? null);
    } catch (error) {
      crashReporter.recordFailedCall('billing.openManagementPage', getErrorCode(error));
      dispatch(toastShown(TOASTS.managementPageFailed));
    }
  };
}
