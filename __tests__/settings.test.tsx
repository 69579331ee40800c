import { act, configure, screen, waitForElementToBeRemoved } from '@testing-library/react-native';

import type { FakeBillingOptions } from '../dev/FakeBilling';
import { createSampleScan } from '../dev/sampleData/scans';
import { SAMPLE_INSTALL_ID } from '../dev/sampleData/seedRepository';
import {
  createTestServices,
  type TestOptions,
  type TestServices,
} from '../dev/testing/createTestServices';
import {
  launchApp,
  openTab,
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
} from '../dev/testing/renderApp';
import type { CachedEntitlement } from '../src/types/billing';

// Deleting starts after the dialog's exit animation, which runs on real timers.
configure({ asyncUtilTimeout: 10_000 });

const CACHED_PRO: CachedEntitlement = {
  isPro: true,
  plan: 'weekly',
  expiresAt: '2027-01-09T10:00:00.000Z',
  checkedAt: '2027-01-05T10:00:00.000Z',
};

async function openSettings(options?: TestOptions): Promise<TestServices> {
  const services = await renderApp(options);
  await openTab('Settings');
  return services;
}

function enterForeground({ device }: TestServices): Promise<void> {
  return act(async () => device.enterForeground());
}

function expectMembership(title: 'Ovalo Pro' | 'Free plan'): void {
  expect(screen.getByText(title)).toBeOnTheScreen();
}

it('acceptance 10: Restore Purchases unlocks every rating after a reinstall', async () => {
  await renderApp({ data: null, billing: { isSubscribed: true, requiresRestore: true } });
  await pressButton('I understand');
  await pressButton('Start scan');
  await pressButton('Library');
  await pressButton('Analyze');
  expect(screen.getAllByRole('button', { name: /: locked$/ })).toHaveLength(5);
  await pressButton('Back');
  await openTab('Settings');

  await pressButton('Restore Purchases');

  await openTab('Home');
  await pressButton(/^Latest result/);
  expect(screen.getAllByRole('button', { name: /: \d+ out of 100$/ })).toHaveLength(6);
});

describe('Restore Purchases', () => {
  it.each<[string, FakeBillingOptions, string]>([
    ['nothing to restore', {}, 'No active subscription found'],
    ['a store failure', { failingCalls: ['restore'] }, 'Couldn’t reach the store'],
  ])('reports %s', async (_name, billing, expectedText) => {
    await openSettings({ billing });

    await pressButton('Restore Purchases');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('is silent when the sign-in is cancelled', async () => {
    await openSettings({ billing: { isRestoreCancelled: true } });

    await pressButton('Restore Purchases');

    expect(screen.queryByRole('button', { name: 'Dismiss message' })).toBeNull();
  });
});

describe('Manage subscription', () => {
  it('opens the store page', async () => {
    const { billing } = await openSettings();

    await pressButton('Manage subscription');

    expect(billing.managementPageOpenCount).toBe(1);
  });

  it('reports a page that does not open', async () => {
    await openSettings({ billing: { failingCalls: ['openManagementPage'] } });

    await pressButton('Manage subscription');

    expect(screen.getByText('Couldn’t open the store')).toBeOnTheScreen();
  });
});

describe('the membership', () => {
  it('comes from the cache while a slow store is asked', async () => {
    await openSettings({
      data: { entitlement: CACHED_PRO },
      billing: { hangingCalls: ['getEntitlement'] },
    });

    expectMembership('Ovalo Pro');
  });

  it('follows the store at launch, whatever the cache says', async () => {
    await openSettings({ data: { entitlement: CACHED_PRO } });

    expectMembership('Free plan');
  });

  it('follows the store on a return to the foreground', async () => {
    const services = await openSettings({ billing: { isSubscribed: true } });
    services.billing.setActivePlan(null);

    await enterForeground(services);

    expectMembership('Free plan');
  });

  it('is cached at the end of onboarding, for an offline launch', async () => {
    const services = await renderApp({ data: null, billing: { isSubscribed: true } });
    await pressButton('I understand');
    services.billing.options.failingCalls = ['getEntitlement'];

    await relaunchApp(services);
    await openTab('Settings');

    expectMembership('Ovalo Pro');
  });

  it.each([
    ['2027-01-12T10:00:00.000Z', 1],
    ['2027-01-09T10:00:00.000Z', 0],
  ])('shows a period end of %s only if it is ahead', async (expiresAt, expectedCount) => {
    await openSettings({
      data: { entitlement: { ...CACHED_PRO, expiresAt } },
      billing: { failingCalls: ['getEntitlement'] },
    });

    expect(screen.queryAllByText(/period ends/)).toHaveLength(expectedCount);
  });
});

it('keeps the grooming preference across launches', async () => {
  const services = await openSettings();
  await pressControl('radio', 'Beard');

  await relaunchApp(services);
  await openTab('Settings');

  expect(screen.getByRole('radio', { name: 'Beard' })).toBeChecked();
});

it('warns that a reinstall loses data', async () => {
  await openSettings();

  expect(screen.getByText(/If you reinstall Ovalo/)).toBeOnTheScreen();
});

describe('Delete all data', () => {
  let services: TestServices;

  async function confirmDeletion(): Promise<void> {
    await pressButton('Delete');
    await screen.findByRole('button', { name: 'I understand' });
  }

  beforeEach(async () => {
    services = await createTestServices({
      data: { scans: [createSampleScan()], settings: { reminderTime: '20:00' } },
      billing: { isSubscribed: true },
    });
    await launchApp(services);
    await openTab('Settings');
    await pressButton('Delete all data');
  });

  it('says that the subscription continues', () => {
    expect(screen.getByText(/subscription continues until you cancel/)).toBeOnTheScreen();
  });

  it('keeps everything when it is cancelled', async () => {
    await pressButton('Cancel');
    await waitForElementToBeRemoved(() => screen.getByText('Delete all data?'));

    expect(await services.repository.scans.list()).toHaveLength(1);
  });

  it('leaves no key, file or reminder, even after a later store refresh', async () => {
    services.storage.entries.set('scans/unreadable', '{');
    services.thumbnails.paths.add('thumbnails/orphan.jpg');
    services.photos.createFile('picked');
    expect(services.reminders.scheduledTime).toBe('20:00');

    await confirmDeletion();
    await enterForeground(services);

    expect(await services.storage.getAllKeys()).toEqual([]);
    expect(await services.thumbnails.listPaths()).toEqual([]);
    expect(services.photos.temporaryUris.size).toBe(0);
    expect(services.reminders.scheduledTime).toBeNull();
  });

  it('starts again with no scans and a new install ID', async () => {
    await confirmDeletion();
    await pressButton('I understand');

    expect(screen.getByText('No scans yet')).toBeOnTheScreen();
    expect(await services.repository.settings.get()).toMatchObject({
      installId: expect.not.stringContaining(SAMPLE_INSTALL_ID),
    });
  });

  it('keeps Pro', async () => {
    await confirmDeletion();
    await pressButton('I understand');
    await openTab('Settings');

    expectMembership('Ovalo Pro');
  });

  it('shows a failure, and succeeds on a second attempt', async () => {
    jest.spyOn(services.thumbnails, 'remove').mockRejectedValueOnce(new Error('EBUSY'));
    await pressButton('Delete');
    expect(await screen.findByText('Couldn’t delete everything')).toBeOnTheScreen();

    await pressButton('Delete all data');
    await confirmDeletion();

    expect(await services.thumbnails.listPaths()).toEqual([]);
  });
});
