import { expect, test, type Page } from '@playwright/test';

import type { FakeBillingOptions } from '../../dev/FakeBilling';
import { createSampleScan } from '../../dev/sampleData/scans';
import { captureScreen, emulateLargeText } from '../support/captureScreen';
import { openPreview, openTab, pressButton } from '../support/preview';

const LAYOUT_TIMEOUT_MS = 500;

async function openPaywall(page: Page, billing: FakeBillingOptions = {}): Promise<void> {
  await openPreview(page, { data: { scans: [createSampleScan()] }, billing });
  await pressButton(page, 'Start scan');
  await page.getByRole('button', { name: 'Restore Purchases' }).waitFor();
}

test('paywall with a trial and an introductory price', async ({ page }) => {
  await openPaywall(page);
  await expect(page.getByText(/Auto-renews/)).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Continue' })).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'paywall-trial');

  await page.getByRole('radio', { name: /^Weekly/ }).click();
  await captureScreen(page, 'paywall-intro-price');

  await emulateLargeText(page);
  // A footer that has become too tall is mounted again inside the scroll view, unscaled.
  await page.waitForTimeout(LAYOUT_TIMEOUT_MS);
  await emulateLargeText(page);
  await captureScreen(page, 'paywall-large-text');
});

test('paywall for an ineligible account, then purchasing', async ({ page }) => {
  await openPreview(page, {
    data: {},
    billing: { isEligibleForOffer: false, currency: 'EUR', hangingCalls: ['purchase'] },
  });
  await openTab(page, 'Settings');
  await pressButton(page, 'See Pro plans');
  await captureScreen(page, 'paywall-ineligible');

  await pressButton(page, 'Continue');
  await captureScreen(page, 'paywall-purchasing');
});

test('paywall while prices load', async ({ page }) => {
  await openPaywall(page, { hangingCalls: ['getProducts', 'restore'] });
  await captureScreen(page, 'paywall-loading');

  await pressButton(page, 'Restore Purchases');
  await captureScreen(page, 'paywall-restoring');
});

test('paywall when prices fail', async ({ page }) => {
  await openPaywall(page, { failingCalls: ['getProducts'] });
  await expect(page.getByText('Couldn’t load prices')).toBeInViewport();
  await captureScreen(page, 'paywall-prices-failed');
});

test('paywall with long prices, a store error and nothing to restore', async ({ page }) => {
  await openPaywall(page, { currency: 'IDR', purchaseResult: 'error' });
  await pressButton(page, 'Continue');
  await captureScreen(page, 'paywall-error');

  await pressButton(page, 'Restore Purchases');
  await captureScreen(page, 'paywall-nothing-to-restore');
});

test('paywall with a pending purchase', async ({ page }) => {
  await openPaywall(page, { purchaseResult: 'pending' });
  await pressButton(page, 'Continue');
  await captureScreen(page, 'paywall-pending');
});
