import { expect, test } from '@playwright/test';

import {
  createSampleBasis,
  createSampleProgress,
  createStreakPlan,
} from '../../dev/sampleData/plan';
import { createSampleScan } from '../../dev/sampleData/scans';
import { openPreview, openTab, pressButton } from '../support/preview';
import { scanPhoto } from '../support/scan';

test('a scan becomes a plan whose progress survives a relaunch', async ({ page }) => {
  await openPreview(page, { data: {} });
  await scanPhoto(page);
  await pressButton(page, 'Build plan');
  await page.getByRole('checkbox', { name: 'Morning skincare routine' }).click();
  await page.getByRole('checkbox', { name: 'Evening skincare routine' }).click();
  await pressButton(page, /^Skincare program/);
  await pressButton(page, 'Finish day 1');
  await expect(page.getByText('That’s it for today')).toBeVisible();

  await page.reload();
  await openTab(page, 'Plan');

  await expect(page.getByRole('heading', { name: '1 day streak' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Skincare program, 1 of 56' })).toBeVisible();
});

test('a custom habit is added, renamed and deleted', async ({ page }) => {
  await openPreview(page, { data: {} });
  await openTab(page, 'Plan');
  const titleField = page.getByRole('textbox', { name: 'Habit name' });

  await pressButton(page, 'New habit');
  await titleField.fill('Stretch');
  await titleField.press('Enter');
  await pressButton(page, 'Edit Stretch');
  await titleField.fill('Stretch 🧘🏽');
  await pressButton(page, 'Save habit');
  await pressButton(page, 'Edit Stretch 🧘🏽');
  await pressButton(page, 'Delete habit');
  await pressButton(page, 'Delete');

  await expect(page.getByText('No habits yet')).toBeVisible();
});

test('a finished program starts again after confirmation', async ({ page }) => {
  const scan = createSampleScan();
  const plan = { basis: createSampleBasis(scan), programs: [createSampleProgress('hair', 28)] };
  await openPreview(page, { data: { scans: [scan], plan }, billing: { isSubscribed: true } });
  await openTab(page, 'Plan');
  await pressButton(page, /^Hair program/);

  await pressButton(page, 'Start again');
  await pressButton(page, 'Restart');

  await expect(page.getByRole('button', { name: 'Finish day 1' })).toBeVisible();
});

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('the streak is intact just after daylight saving starts', async ({ page }) => {
    const plan = createStreakPlan(['Walk'], 3, '2027-03-15');
    await openPreview(page, { data: { plan }, startTime: '2027-03-15T00:30:00-04:00' });

    await openTab(page, 'Plan');

    await expect(page.getByRole('heading', { name: '3 day streak' })).toBeVisible();
    await expect(page.getByText('Mon, Mar 15')).toBeVisible();
  });
});
