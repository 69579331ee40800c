import { expect, test, type Page } from '@playwright/test';

import { SAMPLE_ANALYSIS } from '../../dev/sampleData/scans';
import { captureScreen, emulateLargeText } from '../support/captureScreen';
import {
  openPreview,
  PORTRAIT_PATH,
  pressButton,
  type OpenPreviewOptions,
} from '../support/preview';
import { pickPhoto, scanPhoto, showPortraitOnWebcam } from '../support/scan';

const SECONDS_TO_MIDNIGHT = 14 * 60 * 60;

async function openScanSource(page: Page, options: OpenPreviewOptions = {}): Promise<void> {
  await openPreview(page, { data: {}, ...options });
  await pressButton(page, 'Start scan');
}

async function captureState(page: Page, visibleText: string, name: string): Promise<void> {
  await expect(page.getByText(visibleText)).toBeVisible();
  await captureScreen(page, name);
}

async function captureLargeText(page: Page, name: string): Promise<void> {
  await emulateLargeText(page);
  await captureScreen(page, `${name}-large-text`);
}

async function answerWith(page: Page, status: number, json: object): Promise<void> {
  const headers = {
    'Access-Control-Allow-Origin': '*',
    'Access-Control-Expose-Headers': 'Retry-After',
    'Retry-After': String(SECONDS_TO_MIDNIGHT),
  };
  await page.route('**/analyze', route => route.fulfill({ status, json, headers }));
}

async function retryFromLibrary(page: Page): Promise<void> {
  await pickPhoto(page, PORTRAIT_PATH, 'Retry');
  await pressButton(page, 'Analyze');
}

test('scan source', async ({ page }) => {
  await openScanSource(page, { photos: { fault: 'picker' } });
  await captureState(page, 'Your free scan includes', 'scan-source');
  await pressButton(page, 'Library');
  await captureState(page, 'Couldn’t get that photo', 'scan-source-picker-error');
  await pressButton(page, 'Dismiss message');
  await captureLargeText(page, 'scan-source');
});

test('scan source with Pro and no front camera', async ({ page }) => {
  await openScanSource(page, { camera: { fault: 'noCamera' }, billing: { isSubscribed: true } });
  await captureScreen(page, 'scan-source-pro');
  await pressButton(page, 'Camera');
  await captureState(page, 'No front camera found', 'scan-source-no-camera');
});

for (const [fault, visibleText, name] of [
  ['permissionDenied', 'Camera access is off', 'scan-source-permission-denied'],
  ['neverStarts', 'Starting the camera', 'camera-starting'],
  ['startFails', 'The camera isn’t available', 'camera-unavailable'],
] as const) {
  test(name, async ({ page }) => {
    await openScanSource(page, { camera: { fault } });
    await pressButton(page, 'Camera');
    await captureState(page, visibleText, name);
  });
}

test('camera', async ({ page }) => {
  await showPortraitOnWebcam(page);
  await openScanSource(page, { camera: { fault: 'captureFails' } });
  await pressButton(page, 'Camera');
  await captureState(page, 'Arm’s length', 'camera');
  await pressButton(page, 'Take photo');
  await captureState(page, 'Couldn’t take the photo', 'camera-capture-error');
  await captureLargeText(page, 'camera');
});

test('crop', async ({ page }) => {
  await openScanSource(page);
  await pickPhoto(page, { name: 'broken.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('x') });
  await captureState(page, 'Couldn’t open this photo', 'crop-unreadable');
  await pickPhoto(page, PORTRAIT_PATH, 'Try another photo');
  await pressButton(page, 'Zoom in');
  await captureState(page, 'Pinch and drag', 'crop');
  await answerWith(page, 422, { code: 'MULTI_FACE' });
  await pressButton(page, 'Analyze');
  await captureState(page, 'Crop to one face', 'crop-multiple-faces');
  await captureLargeText(page, 'crop');
});

test('analyzing', async ({ page }) => {
  await openPreview(page, { data: {} });
  await page.route('**/analyze', () => undefined);
  await scanPhoto(page);
  await captureState(page, 'Measuring your face', 'analyzing');
  await captureLargeText(page, 'analyzing');
  await page.clock.fastForward(20_000);
  await captureState(page, 'That took too long', 'analyzing-timeout');
});

test('analyzing without a connection', async ({ page, context }) => {
  await openPreview(page, { data: {} });
  await page.route('**/analyze', route => route.abort());
  await scanPhoto(page);
  await captureState(page, 'Can’t reach Ovalo', 'analyzing-unreachable');
  await context.setOffline(true);
  await retryFromLibrary(page);
  await captureState(page, 'You’re offline', 'analyzing-offline');
  await captureLargeText(page, 'analyzing-offline');
});

test('analyzing a photo that cannot be measured', async ({ page }) => {
  await openPreview(page, { data: {} });
  await answerWith(page, 422, { code: 'NO_FACE' });
  await scanPhoto(page);
  await captureState(page, 'No face found', 'analyzing-no-face');
  for (const [reason, title] of [
    ['turned', 'Face the camera'],
    ['too_small', 'Move closer'],
    ['cut_off', 'Zoom out a little'],
    ['too_dark', 'Find more light'],
    ['too_blurred', 'Hold still'],
  ] as const) {
    await answerWith(page, 422, { code: 'LOW_IMAGE_QUALITY', reason });
    await retryFromLibrary(page);
    await captureState(page, title, `analyzing-${reason.replace('_', '-')}`);
  }
});

test('analyzing when the server refuses', async ({ page }) => {
  await openPreview(page, { data: {}, billing: { isSubscribed: true } });
  await answerWith(page, 500, { code: 'INTERNAL' });
  await scanPhoto(page);
  await captureState(page, 'Something went wrong', 'analyzing-server-failure');
  await answerWith(page, 503, { code: 'SERVICE_UNAVAILABLE' });
  await retryFromLibrary(page);
  await captureState(page, 'We’re busy right now', 'analyzing-server-busy');
  await answerWith(page, 429, { code: 'RATE_LIMIT', limit: 'daily' });
  await retryFromLibrary(page);
  await captureState(page, 'That’s all for today', 'analyzing-daily-cap');
});

test('analyzing on a full disk', async ({ page }) => {
  await openPreview(page, { data: {}, fault: 'storageWrite' });
  await answerWith(page, 200, SAMPLE_ANALYSIS);
  await scanPhoto(page);
  await captureState(page, 'Couldn’t save your result', 'analyzing-save-failed');
});
