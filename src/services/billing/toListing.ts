import type {
  NativeOffer,
  NativePricingPhase,
  NativeProduct,
} from '../../../modules/store-billing';
import { PLAN_UNITS } from '../../config/paywall';
import type { Period, Price, Product, SubscriptionPlan } from '../../types/billing';

const PERIOD_PATTERN = /^P(\d+)([DWMY])$/;
const PERIOD_UNITS: Record<string, Period['unit']> = { D: 'day', W: 'week', M: 'month', Y: 'year' };

/** A product as the paywall shows it, and the store offer that has exactly those terms. */
export interface Listing {
  product: Product;
  offerKey: string;
}

function parsePeriod(isoDuration: string): Period | null {
  const [, count, designator = ''] = PERIOD_PATTERN.exec(isoDuration) ?? [];
  const unit = PERIOD_UNITS[designator];
  if (!unit) {
    return null;
  }
  // A store can report a week as seven days.
  const isWeek = unit === 'day' && Number(count) === 7;
  return isWeek ? { unit: 'week', count: 1 } : { unit, count: Number(count) };
}

function toPrice(phase: NativePricingPhase): Price {
  return { formatted: phase.formattedPrice, amount: phase.priceAmount };
}

function isRenewalOfPlan(phase: NativePricingPhase, plan: SubscriptionPlan): boolean {
  const period = parsePeriod(phase.billingPeriod);
  return phase.cycleCount === 0 && period?.unit === PLAN_UNITS[plan] && period.count === 1;
}

/** Null for an offer whose terms the paywall would misstate, such as one with two discounts. */
function describeOffer(
  plan: SubscriptionPlan,
  { key, phases }: NativeOffer,
  isEligibleForOffer: boolean,
): Listing | null {
  const [regularPhase, introductoryPhase, ...earlierPhases] = [...phases].reverse();
  if (!regularPhase || !isRenewalOfPlan(regularPhase, plan) || earlierPhases.length > 0) {
    return null;
  }
  const product = { plan, price: toPrice(regularPhase), offer: null, isEligibleForOffer };
  if (!introductoryPhase) {
    return { product, offerKey: key };
  }
  const period = parsePeriod(introductoryPhase.billingPeriod);
  if (!period) {
    return null;
  }
  const offer = {
    price: toPrice(introductoryPhase),
    period,
    cycleCount: introductoryPhase.cycleCount,
  };
  return { product: { ...product, offer }, offerKey: key };
}

function getFirstPayment({ product }: Listing): number {
  return (product.offer ?? product).price.amount;
}

/** Selects the offer with the lowest first payment. Null when none matches `plan`. */
export function toListing(plan: SubscriptionPlan, nativeProduct: NativeProduct): Listing | null {
  const listings = nativeProduct.offers
    .flatMap(offer => describeOffer(plan, offer, nativeProduct.isEligibleForOffer) ?? [])
    .sort((first, second) => getFirstPayment(first) - getFirstPayment(second));
  return listings[0] ?? null;
}
