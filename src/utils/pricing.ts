import { PLAN_UNITS } from '../config/paywall';
import type { IntroductoryOffer, Period, Product } from '../types/billing';
import { formatCount } from './format';

const WEEKS_PER_YEAR = 52;

function getEligibleOffer(product: Product): IntroductoryOffer | null {
  return product.isEligibleForOffer ? product.offer : null;
}

function getOfferDuration({ period, cycleCount }: IntroductoryOffer): Period {
  return { unit: period.unit, count: period.count * cycleCount };
}

/** "week", "3 months". */
function formatPeriod({ unit, count }: Period): string {
  return count === 1 ? unit : formatCount(count, unit);
}

/** "per year". */
export function formatBillingPeriod(product: Product): string {
  return `per ${PLAN_UNITS[product.plan]}`;
}

/** "3-day free trial", "$0.99 for the first week". Null unless the account can have the offer. */
export function formatOffer(product: Product): string | null {
  const offer = getEligibleOffer(product);
  if (!offer) {
    return null;
  }
  const duration = getOfferDuration(offer);
  if (offer.price.amount === 0) {
    return `${duration.count}-${duration.unit} free trial`;
  }
  const rate = offer.cycleCount > 1 ? ` per ${formatPeriod(offer.period)}` : '';
  return `${offer.price.formatted}${rate} for the first ${formatPeriod(duration)}`;
}

/** "3-day free trial, then $39.99 per year". */
export function formatCharges(product: Product): string {
  const regularPrice = `${product.price.formatted} ${formatBillingPeriod(product)}`;
  const offer = formatOffer(product);
  return offer ? `${offer}, then ${regularPrice}` : regularPrice;
}

/** A year on the yearly plan against a year on the weekly one, rounded down. Null for no saving. */
export function calculateYearlySavingPercent(products: Product[]): number | null {
  const yearly = products.find(({ plan }) => plan === 'yearly');
  const weekly = products.find(({ plan }) => plan === 'weekly');
  if (!yearly || !weekly) {
    return null;
  }
  const weeklyTotal = weekly.price.amount * WEEKS_PER_YEAR;
  const percent = Math.floor((100 * (weeklyTotal - yearly.price.amount)) / weeklyTotal);
  return percent > 0 ? percent : null;
}
