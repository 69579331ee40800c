import { expect, test, type Page } from '@playwright/test';

import { openPreview, openTab, pressButton } from '../support/preview';
import { scanPhoto } from '../support/scan';

const PROGRAM_DAY_COUNT = 14;

async function scanAsNewUser(page: Page, isSubscribed = false): Promise<void> {
  await openPreview(page, { billing: { isSubscribed } });
  await pressButton(page, 'I understand');
  await scanPhoto(page);
}

async function chooseChip(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).click();
}

async function openTopMatch(page: Page): Promise<void> {
  await page.getByText('Top match', { exact: true }).click();
}

test('a new user gets the words for a haircut that suits their hair', async ({ page }) => {
  await scanAsNewUser(page);
  await pressButton(page, 'See matches');
  await pressButton(page, /^Style profile/);
  await chooseChip(page, 'Coily');
  await chooseChip(page, 'Short');
  await pressButton(page, 'Done');

  await openTopMatch(page);

  await expect(page.getByRole('heading', { name: 'What to ask for' })).toBeVisible();
  await expect(page.getByText('Coily', { exact: true })).toBeVisible();
});

test('a new user tries on glasses, and finds the saved pair offline', async ({ page, context }) => {
  await scanAsNewUser(page);
  await pressButton(page, 'See matches');
  await chooseChip(page, 'Glasses');
  await openTopMatch(page);
  await expect(page.getByRole('radio', { name: 'On you' })).toBeChecked();
  const title = await page.getByRole('heading').first().innerText();
  await pressButton(page, 'Save');

  await page.reload();
  await page.getByRole('heading', { name: 'Ovalo' }).waitFor();
  await context.setOffline(true);
  await pressButton(page, 'See all matches');
  await chooseChip(page, 'Saved');

  await expect(page.getByRole('button', { name: title })).toBeVisible();
});

test('two weeks of the skincare program keep their progress through a rescan', async ({ page }) => {
  test.slow();
  await scanAsNewUser(page, true);
  await pressButton(page, 'Build plan');
  for (let day = 1; day <= PROGRAM_DAY_COUNT; day++) {
    await page.getByRole('checkbox', { name: 'Morning skincare routine' }).click();
    await page.getByRole('checkbox', { name: 'Evening skincare routine' }).click();
    await pressButton(page, /^Skincare program/);
    await pressButton(page, `Finish day ${day}`);
    await pressButton(page, 'Back');
    await page.clock.fastForward('24:00:00');
  }

  await openTab(page, 'Home');
  await scanPhoto(page);
  await pressButton(page, /^(Build|Update) plan/);

  await expect(page.getByRole('heading', { name: '14 day streak' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Skincare program, 14 of 56' })).toBeVisible();
});
