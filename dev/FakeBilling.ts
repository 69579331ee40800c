import type {
  Entitlement,
  Price,
  Product,
  PurchaseResult,
  SubscriptionPlan,
} from '../src/types/billing';
import type { Billing } from '../src/types/services/billing';
import type { Unsubscribe } from '../src/types/services/device';
import { FREE_ENTITLEMENT } from '../src/utils/entitlement';

const STOREFRONTS = {
  USD: { locale: 'en-US', yearly: 39.99, weekly: 4.99, firstWeek: 0.99 },
  EUR: { locale: 'de-DE', yearly: 44.99, weekly: 5.99, firstWeek: 0.99 },
  JPY: { locale: 'ja-JP', yearly: 6000, weekly: 800, firstWeek: 150 },
  IDR: { locale: 'id-ID', yearly: 699_000, weekly: 89_000, firstWeek: 15_000 },
} as const;
const PLAN_DURATIONS_MS = { weekly: 7 * 86_400_000, yearly: 365 * 86_400_000 };
const PLAN_STORAGE_KEY = 'fakeBilling/plan';

type StoreCall = Exclude<keyof Billing, 'subscribeToUpdates'>;

export interface FakeBillingOptions {
  /** The store account already has an active subscription. */
  isSubscribed?: boolean;
  /** As after a reinstall, the device learns of that subscription only from a restore. */
  requiresRestore?: boolean;
  /** Defaults to USD. */
  currency?: keyof typeof STOREFRONTS;
  /** The products have a trial and an introductory price. Defaults to true. */
  hasOffers?: boolean;
  /** Defaults to true. A purchase ends the eligibility. */
  isEligibleForOffer?: boolean;
  /** Defaults to `success`. */
  purchaseResult?: PurchaseResult;
  isRestoreCancelled?: boolean;
  /** Calls that fail, as when the store is unreachable. */
  failingCalls?: StoreCall[];
  /** Calls that never settle. */
  hangingCalls?: StoreCall[];
}

/** A store account with test products. A test may change `options` at any time. */
export class FakeBilling implements Billing {
  readonly options: FakeBillingOptions;
  readonly requestedPlans: SubscriptionPlan[] = [];
  managementPageOpenCount = 0;
  private activePlan: SubscriptionPlan | null;
  private readonly listeners = new Set<() => void>();

  /** `storage` keeps a purchase across reloads of the browser preview. */
  constructor(
    options: FakeBillingOptions = {},
    private readonly storage?: Pick<Storage, 'getItem' | 'setItem'>,
  ) {
    this.options = { ...options };
    const storedPlan = storage?.getItem(PLAN_STORAGE_KEY) as SubscriptionPlan | '' | null;
    this.activePlan = storedPlan || (options.isSubscribed ? 'yearly' : null);
  }

  async getProducts(): Promise<Product[]> {
    await this.simulateFault('getProducts');
    const { currency = 'USD', hasOffers = true, isEligibleForOffer = true } = this.options;
    const { locale, yearly, weekly, firstWeek } = STOREFRONTS[currency];
    const format = new Intl.NumberFormat(locale, { style: 'currency', currency });
    const toPrice = (amount: number): Price => ({ amount, formatted: format.format(amount) });
    const products: Product[] = [
      {
        plan: 'yearly',
        price: toPrice(yearly),
        offer: { price: toPrice(0), period: { unit: 'day', count: 3 }, cycleCount: 1 },
        isEligibleForOffer,
      },
      {
        plan: 'weekly',
        price: toPrice(weekly),
        offer: { price: toPrice(firstWeek), period: { unit: 'week', count: 1 }, cycleCount: 1 },
        isEligibleForOffer,
      },
    ];
    return hasOffers ? products : products.map(product => ({ ...product, offer: null }));
  }

  async purchase(plan: SubscriptionPlan): Promise<PurchaseResult> {
    this.requestedPlans.push(plan);
    const result = await this.simulateFault('purchase').then(
      () => this.options.purchaseResult ?? 'success',
      () => 'error' as const,
    );
    if (result === 'success') {
      this.setActivePlan(plan);
    }
    return result;
  }

  async restore(): Promise<Entitlement | null> {
    await this.simulateFault('restore');
    if (this.options.isRestoreCancelled) {
      return null;
    }
    this.options.requiresRestore = false;
    return this.createEntitlement();
  }

  async getEntitlement(): Promise<Entitlement> {
    await this.simulateFault('getEntitlement');
    return this.options.requiresRestore ? FREE_ENTITLEMENT : this.createEntitlement();
  }

  async openManagementPage(): Promise<void> {
    await this.simulateFault('openManagementPage');
    this.managementPageOpenCount += 1;
  }

  subscribeToUpdates(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Changes the subscription without telling the app. Null is a lapse or a refund. */
  setActivePlan(plan: SubscriptionPlan | null): void {
    this.activePlan = plan;
    this.options.isEligibleForOffer = false;
    this.storage?.setItem(PLAN_STORAGE_KEY, plan ?? '');
  }

  /** Sends the store update that follows an approval, a renewal or a refund. */
  emitUpdate(): void {
    this.listeners.forEach(listener => listener());
  }

  private createEntitlement(): Entitlement {
    if (!this.activePlan) {
      return FREE_ENTITLEMENT;
    }
    const expiresAt = new Date(Date.now() + PLAN_DURATIONS_MS[this.activePlan]).toISOString();
    return { isPro: true, plan: this.activePlan, expiresAt };
  }

  private async simulateFault(call: StoreCall): Promise<void> {
    if (this.options.hangingCalls?.includes(call)) {
      await new Promise(() => {});
    }
    if (this.options.failingCalls?.includes(call)) {
      throw Object.assign(new Error(`FakeBilling.${call} failed`), { code: 'ERR_STORE' });
    }
  }
}
