import type { SubscriptionPlan } from '../types/billing';

export interface BuildConfig {
  apiUrl: string;
  /** Undefined turns crash reports off. */
  sentryDsn: string | undefined;
  productIds: Record<SubscriptionPlan, string>;
}

/**
 * Reads the variables that Expo inlines into the bundle, which requires each name in full.
 * metro.config.js refuses to build a release without the required ones.
 */
export function readBuildConfig(): BuildConfig {
  return {
    apiUrl: process.env.EXPO_PUBLIC_API_URL ?? '',
    sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN || undefined,
    productIds: {
      weekly: process.env.EXPO_PUBLIC_WEEKLY_PRODUCT_ID ?? '',
      yearly: process.env.EXPO_PUBLIC_YEARLY_PRODUCT_ID ?? '',
    },
  };
}
