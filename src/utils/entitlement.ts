import { millisecondsInDay } from 'date-fns/constants';

import { ENTITLEMENT_CACHE_DAYS } from '../config/limits';
import type { CachedEntitlement, Entitlement } from '../types/billing';

export const FREE_ENTITLEMENT: Entitlement = { isPro: false, plan: null, expiresAt: null };

/** Allows for a corrected clock, without letting a clock set far back extend the cache. */
const MAX_CLOCK_ROLLBACK_MS = millisecondsInDay;

/**
 * Whether `cached` may stand in for the store. `expiresAt` is ignored: it marks the end of a billing
 * period, and only the store knows whether the subscription renewed.
 */
export function isCacheValid(cached: CachedEntitlement, now: Date): boolean {
  const ageMs = now.getTime() - Date.parse(cached.checkedAt);
  return ageMs >= -MAX_CLOCK_ROLLBACK_MS && ageMs <= ENTITLEMENT_CACHE_DAYS * millisecondsInDay;
}
