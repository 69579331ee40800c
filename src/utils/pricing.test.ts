import type { IntroductoryOffer, Period, Product } from '../types/billing';
import { calculateYearlySavingPercent, formatCharges, formatOffer } from './pricing';

function createOffer(amount: number, period: Period, cycleCount = 1): IntroductoryOffer {
  return { price: { amount, formatted: `${amount} €` }, period, cycleCount };
}

function createProduct(changes: Partial<Product> = {}): Product {
  return {
    plan: 'yearly',
    price: { amount: 40, formatted: '40,00 €' },
    offer: createOffer(0, { unit: 'day', count: 3 }),
    isEligibleForOffer: true,
    ...changes,
  };
}

describe('formatOffer', () => {
  it.each([
    ['3-day free trial', createOffer(0, { unit: 'day', count: 3 })],
    ['1-week free trial', createOffer(0, { unit: 'week', count: 1 })],
    ['1 € for the first week', createOffer(1, { unit: 'week', count: 1 })],
    ['5 € for the first 3 months', createOffer(5, { unit: 'month', count: 3 })],
    ['1 € per week for the first 4 weeks', createOffer(1, { unit: 'week', count: 1 }, 4)],
  ])('states "%s"', (expected, offer) => {
    expect(formatOffer(createProduct({ offer }))).toBe(expected);
  });

  it('is null for an eligible account when no offer exists', () => {
    expect(formatOffer(createProduct({ offer: null }))).toBeNull();
  });

  it('is null for an ineligible account when an offer exists', () => {
    expect(formatOffer(createProduct({ isEligibleForOffer: false }))).toBeNull();
  });
});

describe('formatCharges', () => {
  it('follows an offer with the regular price', () => {
    expect(formatCharges(createProduct())).toBe('3-day free trial, then 40,00 € per year');
  });

  it('is the regular price without an offer', () => {
    expect(formatCharges(createProduct({ plan: 'weekly', offer: null }))).toBe('40,00 € per week');
  });
});

describe('calculateYearlySavingPercent', () => {
  function createWeeklyProduct(amount: number): Product {
    return createProduct({ plan: 'weekly', price: { amount, formatted: '' } });
  }

  it('rounds the saving down', () => {
    expect(calculateYearlySavingPercent([createProduct(), createWeeklyProduct(5)])).toBe(84);
  });

  it('is null when the yearly plan costs more', () => {
    expect(calculateYearlySavingPercent([createProduct(), createWeeklyProduct(0.5)])).toBeNull();
  });

  it('is null without a weekly plan', () => {
    expect(calculateYearlySavingPercent([createProduct()])).toBeNull();
  });
});
