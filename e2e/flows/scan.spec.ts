import { expect, test, type Page } from '@playwright/test';
import path from 'node:path';

import { SHAPE_LABELS } from '../../src/config/labels';
import type { AnalysisResponse } from '../../src/types/scan';
import { openPreview, pressButton } from '../support/preview';
import { pickPhoto, scanPhoto, showPortraitOnWebcam } from '../support/scan';

const TEST_PHOTO_DIRECTORY = path.join(__dirname, '../../server/testdata');

async function waitForAnalysis(page: Page): Promise<AnalysisResponse> {
  const response = await page.waitForResponse(
    candidate => candidate.url().endsWith('/analyze') && candidate.request().method() === 'POST',
  );
  return response.json();
}

test('a library photo goes through the server to Result, and survives a relaunch', async ({
  page,
}) => {
  await openPreview(page, { data: {} });

  const [analysis] = await Promise.all([
    waitForAnalysis(page),
    scanPhoto(page, path.join(TEST_PHOTO_DIRECTORY, 'grace_hopper.jpg')),
  ]);

  const shapeLabel = SHAPE_LABELS[analysis.faceShape];
  await expect(page.getByRole('heading', { name: shapeLabel })).toBeVisible();
  await expect(page.getByText(analysis.explanation)).toBeVisible();
  await expect(page.getByRole('button', { name: /: locked$/ })).toHaveCount(5);
  await page.reload();
  await expect(
    page.getByLabel(`Latest result: ${shapeLabel}, Overall ${analysis.scores.overall}`),
  ).toBeVisible();
  await expect(page.getByText('0 free scans left')).toBeVisible();
});

test('a selfie from the camera reaches Result, and Back leads to the tabs', async ({ page }) => {
  await showPortraitOnWebcam(page);
  await openPreview(page, { data: {} });

  for (const buttonName of ['Start scan', 'Camera', 'Take photo', 'Analyze']) {
    await pressButton(page, buttonName);
  }

  await expect(page.getByText('Your face shape', { exact: true })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a cat gets "No face found" and keeps the free scan', async ({ page }) => {
  await openPreview(page, { data: {} });

  await scanPhoto(page, path.join(TEST_PHOTO_DIRECTORY, 'chelsea.jpg'));

  await expect(page.getByText('No face found')).toBeVisible();
  await page.reload();
  await expect(page.getByText('1 free scan left')).toBeVisible();
});

test('a crop that cuts off the chin is refused with advice', async ({ page }) => {
  await openPreview(page, { data: {} });
  await pressButton(page, 'Start scan');
  await pickPhoto(page);

  await pressButton(page, 'Zoom in');
  await pressButton(page, 'Zoom in');
  for (let pressCount = 0; pressCount < 4; pressCount += 1) {
    await pressButton(page, 'Move photo down');
  }
  await pressButton(page, 'Analyze');

  await expect(page.getByText('Zoom out a little')).toBeVisible();
});
