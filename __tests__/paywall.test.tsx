import { act, screen, within } from '@testing-library/react-native';

import type { FakeBillingOptions } from '../dev/FakeBilling';
import { createSampleScan } from '../dev/sampleData/scans';
import type { TestServices } from '../dev/testing/createTestServices';
import { pressButton, pressControl, renderApp } from '../dev/testing/renderApp';

async function openPaywall(billing: FakeBillingOptions = {}): Promise<TestServices> {
  const services = await renderApp({ data: { scans: [createSampleScan()] }, billing });
  await pressButton('Start scan');
  return services;
}

function expectPaywall(): void {
  expect(screen.getByRole('heading', { name: 'Scan again anytime' })).toBeOnTheScreen();
}

function expectScanSource(): void {
  expect(screen.getByRole('button', { name: 'Library' })).toBeOnTheScreen();
}

async function approvePurchase({ billing }: TestServices): Promise<void> {
  billing.setActivePlan('yearly');
  await act(async () => billing.emitUpdate());
}

it('acceptance 3: Start scan opens the paywall after the free scan', async () => {
  await renderApp();
  await pressButton('Start scan');
  await pressButton('Library');
  await pressButton('Analyze');
  await pressButton('Back');

  await pressButton('Start scan');

  expectPaywall();
});

it('acceptance 12: an eligible account sees the trial beside the local yearly price', async () => {
  const { billing } = await openPaywall({ currency: 'EUR' });

  const yearlyOption = within(screen.getByRole('radio', { name: /^Yearly/, checked: true }));
  expect(yearlyOption.getByText('3-day free trial')).toBeOnTheScreen();
  expect(yearlyOption.getByText('44,99 €')).toBeOnTheScreen();
  expect(billing.requestedPlans).toEqual([]);
});

describe('prices', () => {
  it.each<[string, FakeBillingOptions]>([
    ['the account is eligible but no offer exists', { hasOffers: false }],
    ['an offer exists but the account is ineligible', { isEligibleForOffer: false }],
  ])('have no offer text when %s', async (_name, billing) => {
    await openPaywall(billing);

    expect(screen.getByText('$39.99 per year')).toBeOnTheScreen();
    expect(screen.queryByText(/trial|first week/)).toBeNull();
    expect(screen.queryByLabelText(/trial|first week/)).toBeNull();
  });

  it('come with the renewal terms of the selected plan', async () => {
    await openPaywall();

    await pressControl('radio', /^Weekly/);

    expect(screen.getByText('$0.99 for the first week, then $4.99 per week')).toBeOnTheScreen();
    expect(screen.getByText(/Auto-renews/)).toBeOnTheScreen();
  });

  it('must load before the user can continue, but not before the user can close', async () => {
    await openPaywall({ hangingCalls: ['getProducts'] });
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();

    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Start scan' })).toBeOnTheScreen();
  });

  it('can be loaded again after a failure', async () => {
    const { billing } = await openPaywall({ failingCalls: ['getProducts'] });
    expect(screen.getByText('Couldn’t load prices')).toBeOnTheScreen();
    billing.options.failingCalls = [];

    await pressButton('Try again');

    expect(screen.getByText('$39.99')).toBeOnTheScreen();
  });
});

describe('a purchase', () => {
  it('buys the selected plan and resumes the action that opened the paywall', async () => {
    const { billing } = await openPaywall();
    await pressControl('radio', /^Weekly/);

    await pressButton('Continue');

    expect(billing.requestedPlans).toEqual(['weekly']);
    expectScanSource();
  });

  it('grants Pro when the store becomes unreachable after the payment', async () => {
    await openPaywall({ failingCalls: ['getEntitlement'] });

    await pressButton('Continue');

    expectScanSource();
  });

  it('starts once on a double tap', async () => {
    const { billing } = await openPaywall({ hangingCalls: ['purchase'] });

    await pressButton('Continue');
    await pressButton('Waiting for the store…');

    expect(billing.requestedPlans).toHaveLength(1);
  });

  it('returns silently when it is cancelled', async () => {
    await openPaywall({ purchaseResult: 'cancelled' });

    await pressButton('Continue');

    expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
    expect(screen.queryByRole('button', { name: 'Dismiss message' })).toBeNull();
  });

  it('shows a store error', async () => {
    await openPaywall({ purchaseResult: 'error' });

    await pressButton('Continue');

    expect(screen.getByText('Purchase didn’t finish')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
  });

  it('waits for the store when the subscription is not listed yet', async () => {
    await openPaywall({ requiresRestore: true });

    await pressButton('Continue');

    expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();
  });
});

describe('a pending purchase', () => {
  let services: TestServices;

  beforeEach(async () => {
    services = await openPaywall({ purchaseResult: 'pending' });
    await pressButton('Continue');
  });

  it('shows no spinner', () => {
    expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { busy: true })).toBeNull();
  });

  it('grants Pro on approval, without a restart', async () => {
    await approvePurchase(services);

    expectScanSource();
  });

  it('grants Pro on an approval after the paywall was closed', async () => {
    await pressButton('Done');
    await approvePurchase(services);

    await pressButton('Start scan');

    expectScanSource();
  });

  it('grants nothing when it is declined, and can be tried again', async () => {
    await pressButton('Done');
    await act(async () => services.billing.emitUpdate());

    await pressButton('Start scan');

    expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
  });
});

it('restores a subscription and resumes the action', async () => {
  await openPaywall({ isSubscribed: true, requiresRestore: true });

  await pressButton('Restore Purchases');

  expectScanSource();
});

it.each(['Terms', 'Privacy'])('opens %s and returns', async title => {
  await openPaywall();

  await pressButton(title);
  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  await pressButton('Back');

  expectPaywall();
});

it('leaves Terms open when Pro arrives, and closes on the return from it', async () => {
  const services = await openPaywall();
  await pressButton('Terms');

  await approvePurchase(services);
  expect(screen.getByRole('heading', { name: 'Terms' })).toBeOnTheScreen();
  await pressButton('Back');

  expectScanSource();
});
