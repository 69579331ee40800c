import { FakeCrashReporter } from '../../../dev/FakeCrashReporter';
import type {
  NativeProduct,
  NativePurchase,
  StoreBillingModule,
} from '../../../modules/store-billing';
import type { Billing } from '../../types/services/billing';
import { FREE_ENTITLEMENT } from '../../utils/entitlement';
import { createStoreBilling } from './createStoreBilling';

const productIds = { weekly: 'pro.weekly', yearly: 'pro.yearly' };
const storeError = Object.assign(new Error('Service unavailable'), { code: 'ERR_PLAY_2' });

let store: jest.Mocked<StoreBillingModule>;
let crashReporter: FakeCrashReporter;
let billing: Billing;

function createProduct(productId: string, billingPeriod: string): NativeProduct {
  const regular = { formattedPrice: '$5', priceAmount: 5, billingPeriod, cycleCount: 0 };
  const trial = { formattedPrice: 'Free', priceAmount: 0, billingPeriod: 'P3D', cycleCount: 1 };
  const offers = [
    { key: 'base/', phases: [regular] },
    { key: 'base/trial', phases: [trial, regular] },
  ];
  return { productId, isEligibleForOffer: true, offers };
}

function setPurchase(changes: Partial<NativePurchase> = {}): void {
  store.getPurchases.mockResolvedValue([
    { id: 'token', productId: 'pro.weekly', state: 'active', isAcknowledged: true, ...changes },
  ]);
}

beforeEach(() => {
  store = {
    getProducts: jest
      .fn()
      .mockResolvedValue([createProduct('pro.weekly', 'P1W'), createProduct('pro.yearly', 'P1Y')]),
    getPurchases: jest.fn().mockResolvedValue([]),
    purchase: jest.fn().mockResolvedValue('success'),
    acknowledgePurchase: jest.fn().mockResolvedValue(undefined),
    syncPurchases: jest.fn().mockResolvedValue(true),
    openManagementPage: jest.fn().mockResolvedValue(undefined),
    addListener: jest.fn(),
  };
  crashReporter = new FakeCrashReporter();
  billing = createStoreBilling({ productIds }, crashReporter, store);
});

describe('getProducts', () => {
  it('lists yearly first, whatever the order of the store', async () => {
    expect((await billing.getProducts()).map(({ plan }) => plan)).toEqual(['yearly', 'weekly']);
  });

  it('omits a plan that the store does not return', async () => {
    store.getProducts.mockResolvedValue([createProduct('pro.weekly', 'P1W')]);

    expect((await billing.getProducts()).map(({ plan }) => plan)).toEqual(['weekly']);
  });
});

describe('getEntitlement', () => {
  it('has the plan and expiry of an App Store subscription', async () => {
    setPurchase({ productId: 'pro.yearly', expiresAtMs: Date.UTC(2028, 0, 11) });

    expect(await billing.getEntitlement()).toEqual({
      isPro: true,
      plan: 'yearly',
      expiresAt: '2028-01-11T00:00:00.000Z',
    });
  });

  it('has no expiry for a Google Play subscription', async () => {
    setPurchase();

    expect(await billing.getEntitlement()).toEqual({
      isPro: true,
      plan: 'weekly',
      expiresAt: null,
    });
  });

  it('is Pro in a grace period, when the expiry has passed', async () => {
    setPurchase({ expiresAtMs: Date.UTC(2020, 0, 1) });

    expect((await billing.getEntitlement()).isPro).toBe(true);
  });

  it.each<Partial<NativePurchase>>([
    { state: 'pending' },
    { state: 'inactive' },
    { productId: 'unknown' },
  ])('is free for a purchase with %j', async changes => {
    setPurchase(changes);

    expect(await billing.getEntitlement()).toEqual(FREE_ENTITLEMENT);
  });

  it('rejects when the store fails', async () => {
    store.getPurchases.mockRejectedValue(storeError);

    await expect(billing.getEntitlement()).rejects.toBe(storeError);
  });
});

describe('acknowledgement', () => {
  it('happens on the next launch when the app was terminated after the payment', async () => {
    await billing.getProducts();
    await billing.purchase('weekly');
    setPurchase({ isAcknowledged: false });

    await createStoreBilling({ productIds }, crashReporter, store).getEntitlement();

    expect(store.acknowledgePurchase.mock.calls).toEqual([['token']]);
  });

  it('finishes a transaction that has expired since', async () => {
    setPurchase({ state: 'inactive', isAcknowledged: false });

    await billing.getEntitlement();

    expect(store.acknowledgePurchase).toHaveBeenCalledWith('token');
  });

  it.each<Partial<NativePurchase>>([
    { state: 'pending', isAcknowledged: false },
    { state: 'active', isAcknowledged: true },
  ])('skips a purchase with %j', async changes => {
    setPurchase(changes);

    await billing.getEntitlement();

    expect(store.acknowledgePurchase).not.toHaveBeenCalled();
  });

  it('is reported and retried after a failure, while Pro stays on', async () => {
    setPurchase({ isAcknowledged: false });
    store.acknowledgePurchase.mockRejectedValueOnce(storeError);

    expect((await billing.getEntitlement()).isPro).toBe(true);
    await billing.getEntitlement();

    expect(crashReporter.errors).toEqual([storeError]);
    expect(store.acknowledgePurchase).toHaveBeenCalledTimes(2);
  });
});

describe('purchase', () => {
  beforeEach(() => billing.getProducts());

  it('buys the offer that was listed', async () => {
    await billing.purchase('yearly');

    expect(store.purchase).toHaveBeenCalledWith('pro.yearly', 'base/trial');
  });

  it.each(['success', 'cancelled', 'pending'] as const)('passes on %s', async result => {
    store.purchase.mockResolvedValue(result);

    expect(await billing.purchase('yearly')).toBe(result);
  });

  it('resolves to error and records the code when the store fails', async () => {
    store.purchase.mockRejectedValue(storeError);

    expect(await billing.purchase('yearly')).toBe('error');
    expect(crashReporter.failedCalls).toEqual([
      { operation: 'billing.purchase', code: 'ERR_PLAY_2' },
    ]);
  });

  it.each([
    ['active', 'success'],
    ['pending', 'pending'],
  ] as const)('sells no second plan beside one that is %s', async (state, expected) => {
    setPurchase({ state });

    expect(await billing.purchase('yearly')).toBe(expected);
    expect(store.purchase).not.toHaveBeenCalled();
  });
});

describe('restore', () => {
  it('reads the purchases that the sync fetched', async () => {
    store.syncPurchases.mockImplementation(async () => {
      setPurchase();
      return true;
    });

    expect((await billing.restore())?.isPro).toBe(true);
  });

  it('is null when the user cancels the sign-in', async () => {
    store.syncPurchases.mockResolvedValue(false);

    expect(await billing.restore()).toBeNull();
  });
});

it('opens the management page at the product of the plan', async () => {
  await billing.openManagementPage('weekly');

  expect(store.openManagementPage).toHaveBeenCalledWith('pro.weekly');
});

it('listens for store updates until it is unsubscribed', () => {
  const listener = jest.fn();
  const remove = jest.fn();
  store.addListener.mockReturnValue({ remove });

  billing.subscribeToUpdates(listener)();

  expect(store.addListener).toHaveBeenCalledWith('onPurchasesChanged', listener);
  expect(remove).toHaveBeenCalledTimes(1);
});
