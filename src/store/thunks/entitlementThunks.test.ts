import { createTestServices, type TestServices } from '../../../dev/testing/createTestServices';
import type { Entitlement } from '../../types/billing';
import { FREE_ENTITLEMENT } from '../../utils/entitlement';
import { createAppStore, type AppStore } from '../index';
import { selectIsPro } from '../selectors/gates';
import { selectToast } from '../slices/toastSlice';
import { launchApp } from './appThunks';
import { purchasePlan, restorePurchases } from './billingThunks';
import { refreshEntitlement } from './entitlementThunks';

const CHECKED_AT = '2027-01-11T10:00:00.000Z';
const SIX_DAYS_LATER = '2027-01-17T10:00:00Z';
const EIGHT_DAYS_LATER = '2027-01-19T10:00:00Z';

let services: TestServices;
let store: AppStore;

async function launchStore(): Promise<void> {
  store = createAppStore(services);
  await store.dispatch(launchApp());
}

/** Starts a refresh. The returned function delivers the store's late answer. */
function startSlowRefresh(): (entitlement: Entitlement) => Promise<boolean> {
  let resolveAnswer: (entitlement: Entitlement) => void;
  const answer = new Promise<Entitlement>(resolve => (resolveAnswer = resolve));
  jest.spyOn(services.billing, 'getEntitlement').mockReturnValueOnce(answer);
  const refresh = store.dispatch(refreshEntitlement());
  return entitlement => {
    resolveAnswer(entitlement);
    return refresh;
  };
}

describe('a subscriber whose store is unreachable', () => {
  beforeEach(async () => {
    services = await createTestServices({ billing: { isSubscribed: true } });
    await launchStore();
    await store.dispatch(refreshEntitlement());
    services.billing.options.failingCalls = ['getEntitlement', 'restore'];
  });

  it.each([
    [SIX_DAYS_LATER, true],
    [EIGHT_DAYS_LATER, false],
    ['2026-01-11T10:00:00Z', false],
  ])('launches at %s with isPro=%s', async (isoTime, expected) => {
    services.clock.isoTime = isoTime;

    await launchStore();

    expect(selectIsPro(store.getState())).toBe(expected);
  });

  it.each([
    [SIX_DAYS_LATER, true],
    [EIGHT_DAYS_LATER, false],
  ])('refreshes at %s with isPro=%s', async (isoTime, expected) => {
    services.clock.isoTime = isoTime;

    await store.dispatch(refreshEntitlement());

    expect(selectIsPro(store.getState())).toBe(expected);
  });

  it('does not extend the cache with a failed refresh', async () => {
    services.clock.isoTime = SIX_DAYS_LATER;

    await store.dispatch(refreshEntitlement());

    expect((await services.repository.entitlement.get())?.checkedAt).toBe(CHECKED_AT);
  });

  it('keeps Pro after a failed restore', async () => {
    await store.dispatch(restorePurchases());

    expect(selectIsPro(store.getState())).toBe(true);
  });

  it('records the failed call', async () => {
    await store.dispatch(refreshEntitlement());

    expect(services.crashReporter.failedCalls).toEqual([
      { operation: 'billing.getEntitlement', code: 'ERR_STORE' },
    ]);
  });
});

describe('a new subscription', () => {
  beforeEach(async () => {
    services = await createTestServices({ billing: { isSubscribed: true } });
    await launchStore();
  });

  it.each<[string, () => Promise<unknown>]>([
    ['a refresh', () => store.dispatch(refreshEntitlement())],
    ['a purchase', () => store.dispatch(purchasePlan('weekly'))],
    ['a restore', () => store.dispatch(restorePurchases())],
  ])('from %s outranks an older answer that arrives later', async (_name, becomePro) => {
    const deliverOlderAnswer = startSlowRefresh();
    await becomePro();

    await deliverOlderAnswer(FREE_ENTITLEMENT);

    expect(selectIsPro(store.getState())).toBe(true);
    expect((await services.repository.entitlement.get())?.isPro).toBe(true);
  });

  it('comes from an older request when the newer one fails', async () => {
    const deliverOlderAnswer = startSlowRefresh();
    services.billing.options.failingCalls = ['getEntitlement'];
    await store.dispatch(refreshEntitlement());

    await deliverOlderAnswer({ isPro: true, plan: 'yearly', expiresAt: null });

    expect(selectIsPro(store.getState())).toBe(true);
  });

  it('applies without a toast when the cache cannot be written', async () => {
    services.storage.shouldFailWrite = () => true;

    await store.dispatch(refreshEntitlement());

    expect(selectIsPro(store.getState())).toBe(true);
    expect(selectToast(store.getState())).toBeNull();
    expect(services.crashReporter.errors).toHaveLength(1);
  });
});
