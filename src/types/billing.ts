export type SubscriptionPlan = 'weekly' | 'yearly';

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
