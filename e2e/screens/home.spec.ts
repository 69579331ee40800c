import { test } from '@playwright/test';

import { createSampleScan } from '../../dev/sampleData/scans';
import { captureScreen, emulateLargeText } from '../support/captureScreen';
import { openPreview } from '../support/preview';

test('onboarding', async ({ page }) => {
  await openPreview(page);
  for (const pageNumber of [1, 2, 3]) {
    await page.getByRole('tab', { name: `Page ${pageNumber} of 3` }).click();
    await captureScreen(page, `onboarding-${pageNumber}`);
  }
  await emulateLargeText(page);
  await captureScreen(page, 'onboarding-large-text');
});

test('home without a scan', async ({ page }) => {
  await openPreview(page, { data: {} });
  await captureScreen(page, 'home-no-scans');
});

test('home after the free scan', async ({ page }) => {
  await openPreview(page, { data: { scans: [createSampleScan()] } });
  await captureScreen(page, 'home-free-scan-used');
});

test('home with Pro', async ({ page }) => {
  const scans = ['a', 'b', 'c'].map(id => createSampleScan({ id, faceShape: 'diamond' }));
  await openPreview(page, { data: { scans }, billing: { isSubscribed: true } });
  await captureScreen(page, 'home-pro');
  await emulateLargeText(page);
  await captureScreen(page, 'home-large-text');
});
