/** In the order that the paywall lists them. */
export const SUBSCRIPTION_PLANS = ['yearly', 'weekly'] as const;

export type SubscriptionPlan = (typeof SUBSCRIPTION_PLANS)[number];

export interface Period {
  unit: 'day' | 'week' | 'month' | 'year';
  count: number;
}

export interface Price {
  /** The store's localized text, such as "39,99 €". */
  formatted: string;
  /** In the store's currency. It is used for comparison and never displayed. */
  amount: number;
}

/** Charges `price` for each `period`, `cycleCount` times. A free trial has a zero price. */
export interface IntroductoryOffer {
  price: Price;
  period: Period;
  cycleCount: number;
}

export interface Product {
  plan: SubscriptionPlan;
  /** The regular price of one week or one year. */
  price: Price;
  offer: IntroductoryOffer | null;
  /** The App Store decides this per subscription group, so it can be true without an offer. */
  isEligibleForOffer: boolean;
}

/** `pending` awaits a parent's approval or a slow payment, and grants nothing yet. */
export type PurchaseResult = 'success' | 'cancelled' | 'pending' | 'error';

export interface Entitlement {
  isPro: boolean;
  plan: SubscriptionPlan | null;
  /** ISO 8601. Always null on Android, where the device does not know the expiry. */
  expiresAt: string | null;
}

export interface CachedEntitlement extends Entitlement {
  /** When the store last answered, as ISO 8601. */
  checkedAt: string;
}

/** The locked feature that opened the paywall. */
export type PaywallReason =
  'scans' | 'scores' | 'matches' | 'compare' | 'programs' | 'coach' | 'membership';
