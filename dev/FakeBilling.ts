import type { Entitlement } from '../src/types/billing';
import type { Billing } from '../src/types/services/billing';

export interface FakeBillingOptions {
  /** The store account already has an active subscription. */
  isSubscribed?: boolean;
}

export class FakeBilling implements Billing {
  constructor(private readonly options: FakeBillingOptions = {}) {}

  async getEntitlement(): Promise<Entitlement> {
    const isPro = this.options.isSubscribed ?? false;
    return { isPro, plan: isPro ? 'yearly' : null, expiresAt: null };
  }
}
