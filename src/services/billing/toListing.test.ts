import type { NativeOffer, NativePricingPhase } from '../../../modules/store-billing';
import { toListing, type Listing } from './toListing';

function createPhase(amount: number, billingPeriod: string, cycleCount = 0): NativePricingPhase {
  return { formattedPrice: `$${amount}`, priceAmount: amount, billingPeriod, cycleCount };
}

function toWeeklyListing(offers: NativeOffer[], isEligibleForOffer = true): Listing | null {
  return toListing('weekly', { productId: 'pro.weekly', isEligibleForOffer, offers });
}

const regularPhase = createPhase(5, 'P1W');
const regular = { key: 'regular', phases: [regularPhase] };
const trial = { key: 'trial', phases: [createPhase(0, 'P3D', 1), regularPhase] };
const discount = { key: 'discount', phases: [createPhase(1, 'P1W', 2), regularPhase] };

it('lists the regular price when there is no offer', () => {
  expect(toWeeklyListing([regular])).toEqual({
    offerKey: 'regular',
    product: {
      plan: 'weekly',
      price: { formatted: '$5', amount: 5 },
      offer: null,
      isEligibleForOffer: true,
    },
  });
});

it('describes an offer beside the regular price', () => {
  expect(toWeeklyListing([regular, discount])?.product).toMatchObject({
    price: { formatted: '$5' },
    offer: { price: { formatted: '$1' }, period: { unit: 'week', count: 1 }, cycleCount: 2 },
  });
});

it('selects the offer with the lowest first payment', () => {
  expect(toWeeklyListing([regular, discount, trial])?.offerKey).toBe('trial');
});

it('passes on that the account is ineligible', () => {
  expect(toWeeklyListing([regular, trial], false)?.product.isEligibleForOffer).toBe(false);
});

it('accepts a week that is reported as seven days', () => {
  expect(toWeeklyListing([{ key: 'days', phases: [createPhase(5, 'P7D')] }])?.offerKey).toBe(
    'days',
  );
});

it.each([
  ['two discounts', [createPhase(0, 'P3D', 1), createPhase(1, 'P1W', 1), regularPhase]],
  ['a compound period', [createPhase(0, 'P1W3D', 1), regularPhase]],
  ['a monthly renewal', [createPhase(1, 'P1M')]],
  ['a renewal every four weeks', [createPhase(1, 'P4W')]],
  ['no renewal', [createPhase(1, 'P1W', 1)]],
])('skips an offer with %s', (_name, phases) => {
  expect(toWeeklyListing([{ key: 'skipped', phases }, regular])?.offerKey).toBe('regular');
});

it('is null when no offer matches the plan', () => {
  expect(toWeeklyListing([{ key: 'monthly', phases: [createPhase(9, 'P1M')] }])).toBeNull();
});
