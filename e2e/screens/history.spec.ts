import { test, type Page } from '@playwright/test';

import { createSampleHistory } from '../../dev/sampleData/history';
import { captureScreen, emulateLargeText } from '../support/captureScreen';
import { openPreview, openTab, pressButton } from '../support/preview';

const PRO = { isSubscribed: true };

async function selectScan(page: Page, index: number): Promise<void> {
  await page.getByRole('checkbox').nth(index).click();
}

test('empty history', async ({ page }) => {
  await openPreview(page, { data: {} });
  await openTab(page, 'History');
  await captureScreen(page, 'history-empty');
});

test('history with one scan', async ({ page }) => {
  await openPreview(page, { data: { scans: createSampleHistory(1) } });
  await openTab(page, 'History');
  await captureScreen(page, 'history-one-scan');
  await page.getByRole('button', { name: /, Overall \d+, / }).click({ delay: 800 });
  await captureScreen(page, 'history-confirm-delete');
});

test('history and compare', async ({ page }) => {
  const data = { scans: createSampleHistory(5) };
  await openPreview(page, { data, billing: PRO, missingThumbnailScanIds: ['scan-1'] });
  await openTab(page, 'History');
  await captureScreen(page, 'history');
  await pressButton(page, 'Compare');
  await selectScan(page, 0);
  await captureScreen(page, 'history-selecting');
  await selectScan(page, 3);
  await captureScreen(page, 'compare');
  await emulateLargeText(page);
  await captureScreen(page, 'compare-large-text');
});

test('compare across model versions, with no clear change', async ({ page }) => {
  const scans = createSampleHistory(2).map(scan => ({ ...scan, modelVersion: scan.id }));
  await openPreview(page, { data: { scans }, billing: PRO });
  await openTab(page, 'History');
  await pressButton(page, 'Compare');
  await selectScan(page, 0);
  await selectScan(page, 1);
  await captureScreen(page, 'compare-different-versions');
});

test('history for a free user', async ({ page }) => {
  await openPreview(page, { data: { scans: createSampleHistory(2) } });
  await openTab(page, 'History');
  await captureScreen(page, 'history-free');
  await pressButton(page, 'Compare');
  await selectScan(page, 0);
  await selectScan(page, 1);
  await captureScreen(page, 'compare-free');
  await pressButton(page, 'Close');
  await emulateLargeText(page);
  await captureScreen(page, 'history-large-text');
});
