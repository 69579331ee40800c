import { test } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { openPreview, pressButton } from '../support/preview';

test('crash', async ({ page }) => {
  await openPreview(page, { fault: 'render' });
  await captureScreen(page, 'crash');
});

test('unreadable storage', async ({ page }) => {
  await openPreview(page, { fault: 'storageRead' });
  await captureScreen(page, 'launch-failed');
});

test('failed save', async ({ page }) => {
  await openPreview(page, { fault: 'storageWrite' });
  await pressButton(page, 'I understand');
  await captureScreen(page, 'save-failed');
});
