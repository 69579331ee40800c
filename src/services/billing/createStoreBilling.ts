import {
  requireStoreBillingModule,
  type NativePurchase,
  type StoreBillingModule,
} from '../../../modules/store-billing';
import type { BuildConfig } from '../../config/buildConfig';
import {
  SUBSCRIPTION_PLANS,
  type Entitlement,
  type Product,
  type PurchaseResult,
  type SubscriptionPlan,
} from '../../types/billing';
import type { Billing } from '../../types/services/billing';
import type { CrashReporter } from '../../types/services/crashReporter';
import type { Unsubscribe } from '../../types/services/device';
import { FREE_ENTITLEMENT } from '../../utils/entitlement';
import { getErrorCode } from '../../utils/errorCode';
import { toListing, type Listing } from './toListing';

export function createStoreBilling(
  { productIds }: Pick<BuildConfig, 'productIds'>,
  crashReporter: CrashReporter,
  store: StoreBillingModule = requireStoreBillingModule(),
): Billing {
  let listings: Listing[] = [];

  async function getProducts(): Promise<Product[]> {
    const nativeProducts = await store.getProducts(Object.values(productIds));
    listings = SUBSCRIPTION_PLANS.flatMap(plan => {
      const nativeProduct = nativeProducts.find(({ productId }) => productId === productIds[plan]);
      return (nativeProduct && toListing(plan, nativeProduct)) ?? [];
    });
    return listings.map(({ product }) => product);
  }

  /**
   * Google Play refunds a purchase that stays unacknowledged for three days. Every read therefore
   * acknowledges what is paid, which covers an app that was terminated during a purchase.
   */
  async function readPurchases(): Promise<NativePurchase[]> {
    const purchases = (await store.getPurchases()).filter(({ productId }) =>
      Object.values(productIds).includes(productId),
    );
    for (const { id, state, isAcknowledged } of purchases) {
      if (state !== 'pending' && !isAcknowledged) {
        store.acknowledgePurchase(id).catch(crashReporter.reportError);
      }
    }
    return purchases;
  }

  async function getEntitlement(): Promise<Entitlement> {
    const activePurchases = (await readPurchases()).filter(({ state }) => state === 'active');
    for (const plan of SUBSCRIPTION_PLANS) {
      const active = activePurchases.find(({ productId }) => productId === productIds[plan]);
      if (active) {
        const expiresAt = active.expiresAtMs ? new Date(active.expiresAtMs).toISOString() : null;
        return { isPro: true, plan, expiresAt };
      }
    }
    return FREE_ENTITLEMENT;
  }

  async function launchPurchase(plan: SubscriptionPlan): Promise<PurchaseResult> {
    const listing = listings.find(({ product }) => product.plan === plan);
    if (!listing) {
      throw new Error(`getProducts has not returned the plan: plan=${plan}`);
    }
    // Google Play would sell the second plan alongside the first, and bill both.
    const states = (await readPurchases()).map(({ state }) => state);
    if (states.includes('active')) {
      return 'success';
    }
    if (states.includes('pending')) {
      return 'pending';
    }
    return store.purchase(productIds[plan], listing.offerKey);
  }

  return {
    getProducts,
    getEntitlement,
    async purchase(plan: SubscriptionPlan): Promise<PurchaseResult> {
      try {
        return await launchPurchase(plan);
      } catch (error) {
        crashReporter.recordFailedCall('billing.purchase', getErrorCode(error));
        return 'error';
      }
    },
    restore: async () => ((await store.syncPurchases()) ? getEntitlement() : null),
    openManagementPage: plan => store.openManagementPage(plan && productIds[plan]),
    subscribeToUpdates(listener: () => void): Unsubscribe {
      const subscription = store.addListener('onPurchasesChanged', listener);
      return () => subscription.remove();
    },
  };
}
