import { expect, test } from '@playwright/test';

import { createSampleScan } from '../../dev/sampleData/scans';
import { openPreview, openTab, pressButton } from '../support/preview';

test('a purchase unlocks the ratings of an existing scan, and survives a relaunch', async ({
  page,
}) => {
  const ratings = page.getByRole('button', { name: /out of 100$/ });
  await openPreview(page, { data: { scans: [createSampleScan()] } });
  await pressButton(page, /^Latest result/);
  await expect(ratings).toHaveCount(1);

  await pressButton(page, 'Unlock');
  await expect(page.getByRole('heading', { name: 'See every rating' })).toBeVisible();
  await pressButton(page, 'Continue');
  await expect(ratings).toHaveCount(6);

  await page.reload();
  await pressButton(page, /^Latest result/);
  await expect(ratings).toHaveCount(6);
});

test('Delete all data returns to onboarding, also after a relaunch', async ({ page }) => {
  await openPreview(page, { data: { scans: [createSampleScan()] } });
  await openTab(page, 'Settings');

  await pressButton(page, 'Delete all data');
  await pressButton(page, 'Delete');
  await expect(page.getByRole('button', { name: 'I understand' })).toBeVisible();

  await page.reload();
  await pressButton(page, 'I understand');
  await expect(page.getByText('No scans yet')).toBeVisible();
});
