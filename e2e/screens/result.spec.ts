import { expect, test, type Page } from '@playwright/test';

import { createSampleScan } from '../../dev/sampleData/scans';
import { createCannedAnalysis } from '../../dev/sampleData/shapes';
import { SHAPE_LABELS } from '../../src/config/labels';
import { FACE_SHAPES, type Scan } from '../../src/types/scan';
import { captureScreen, emulateLargeText } from '../support/captureScreen';
import { openPreview, pressButton, type OpenPreviewOptions } from '../support/preview';

const PRO: OpenPreviewOptions = { billing: { isSubscribed: true } };

async function openResult(page: Page, scan: Scan, options: OpenPreviewOptions = {}): Promise<void> {
  await openPreview(page, { data: { scans: [scan] }, ...options });
  await pressButton(page, /^Latest result/);
  await expect(page.getByRole('heading', { name: SHAPE_LABELS[scan.faceShape] })).toBeVisible();
}

test('result for a free user', async ({ page }) => {
  await openResult(page, createSampleScan({ photoWarnings: [] }));
  await captureScreen(page, 'result-free');
  await pressButton(page, 'Jawline: locked');
  await captureScreen(page, 'result-score-locked');
  await pressButton(page, 'Close');
  await emulateLargeText(page);
  await captureScreen(page, 'result-large-text');
});

test('result with photo warnings', async ({ page }) => {
  await openResult(page, createSampleScan({ photoWarnings: ['smiling', 'dim_light'] }), PRO);
  await captureScreen(page, 'result-photo-warnings');
  await pressButton(page, /^Symmetry/);
  await captureScreen(page, 'result-score');
});

test('result without its thumbnail', async ({ page }) => {
  const scan = createSampleScan();
  await openResult(page, scan, { ...PRO, missingThumbnailScanIds: [scan.id] });
  await captureScreen(page, 'result-missing-thumbnail');
});

for (const shape of FACE_SHAPES) {
  test(`result: ${shape}`, async ({ page }) => {
    await openResult(page, createSampleScan(createCannedAnalysis(shape)), PRO);
    await captureScreen(page, `result-${shape}`);
  });
}
