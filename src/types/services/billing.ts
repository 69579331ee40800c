import type { Entitlement, Product, PurchaseResult, SubscriptionPlan } from '../billing';
import type { Unsubscribe } from './device';

/** The App Store or Google Play. Every method except `purchase` rejects when the store fails. */
export interface Billing {
  /** Omits a plan that the store does not sell to this account. */
  getProducts(): Promise<Product[]>;
  /** Buys `plan` on the terms that `getProducts` last returned. */
  purchase(plan: SubscriptionPlan): Promise<PurchaseResult>;
  /** May prompt for a store sign-in. Resolves to null when the user cancels that prompt. */
  restore(): Promise<Entitlement | null>;
  getEntitlement(): Promise<Entitlement>;
  /** Opens the store's subscription page, at `plan` where the store supports that. */
  openManagementPage(plan: SubscriptionPlan | null): Promise<void>;
  /** Calls `listener` when a purchase changes: an approval, a renewal or a refund. */
  subscribeToUpdates(listener: () => void): Unsubscribe;
}
