import { test } from '@playwright/test';

import { captureScreen, emulateLargeText } from '../support/captureScreen';
import { openPreview, openTab, pressButton } from '../support/preview';

test('settings of a free user', async ({ page }) => {
  await openPreview(page, { data: {} });
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings-free');

  await pressButton(page, 'Delete all data');
  await captureScreen(page, 'settings-confirm-delete');

  await emulateLargeText(page);
  await captureScreen(page, 'settings-confirm-delete-large-text');
});

test('settings with Pro', async ({ page }) => {
  const styleProfile = {
    hairTexture: 'wavy',
    hairLength: 'medium',
    skinType: 'combination',
    styleExpression: 'neutral',
  } as const;
  await openPreview(page, {
    data: { settings: { styleProfile, reminderTime: '20:30' } },
    billing: { isSubscribed: true },
  });
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings-pro');

  await emulateLargeText(page);
  await captureScreen(page, 'settings-large-text');
});

for (const title of ['Privacy', 'Terms']) {
  test(`${title} offline`, async ({ page, context }) => {
    await openPreview(page, { data: {} });
    await openTab(page, 'Settings');
    await context.setOffline(true);
    await pressButton(page, title);
    await captureScreen(page, title.toLowerCase());

    await emulateLargeText(page);
    await captureScreen(page, `${title.toLowerCase()}-large-text`);
  });
}
