import { expect, test, type Page } from '@playwright/test';

import {
  createSampleBasis,
  createSampleHabit,
  createSampleProgress,
  createStreakPlan,
  type SamplePlan,
} from '../../dev/sampleData/plan';
import { createSampleScan } from '../../dev/sampleData/scans';
import { DEFAULT_SETTINGS } from '../../src/config/defaultSettings';
import { captureScreen, emulateLargeText } from '../support/captureScreen';
import { openPreview, openTab, pressButton, type OpenPreviewOptions } from '../support/preview';

const scan = createSampleScan();
const DAILY_TITLES = ['Morning skincare routine', 'Evening skincare routine', 'Ten-minute walk'];
const LONG_TITLE = 'Stretch my neck and shoulders before opening the laptop';
const PRO = { billing: { isSubscribed: true } };

async function openPlan(
  page: Page,
  plan: SamplePlan,
  options: OpenPreviewOptions = {},
): Promise<void> {
  const data = {
    scans: [scan],
    plan: { basis: createSampleBasis(scan), ...plan },
    ...options.data,
  };
  await openPreview(page, { ...options, data });
  await openTab(page, 'Plan');
}

async function toggleCheckbox(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('checkbox', { name }).click();
}

test('plan before a scan', async ({ page }) => {
  await openPreview(page, { data: {} });
  await openTab(page, 'Plan');
  await captureScreen(page, 'plan-no-scan');
  await pressButton(page, 'Add Sunscreen on face, ears and neck');
  await pressButton(page, 'Dismiss message');
  await captureScreen(page, 'plan-no-scan-with-habit');
});

test('plan before and after it is built', async ({ page }) => {
  await openPlan(page, { basis: null });
  await captureScreen(page, 'plan-not-built');
  await pressButton(page, 'Build my plan');
  await captureScreen(page, 'plan-new');
});

test('plan without habits, after a newer scan', async ({ page }) => {
  const newerScan = createSampleScan({ id: 'newer', createdAt: '2027-01-11T09:45:00.000Z' });
  await openPlan(page, {}, { ...PRO, data: { scans: [newerScan, scan] } });
  await captureScreen(page, 'plan-no-habits');
});

test('plan in daily use', async ({ page }) => {
  const { habits, checks } = createStreakPlan(DAILY_TITLES, 12);
  const otherHabits = [
    createSampleHabit('2027-01-11', { id: 'long', title: LONG_TITLE, weekdays: [1, 3, 5] }),
    createSampleHabit('2027-01-11', { id: 'weekly', title: 'Hair mask', weekdays: [6] }),
    createSampleHabit('2027-01-11', { title: 'Read', active: false, activePeriods: [] }),
  ];
  const programs = [createSampleProgress('skincare', 12), createSampleProgress('hair', 5)];
  const styleProfile = { ...DEFAULT_SETTINGS.styleProfile, skinType: 'dry' as const };
  await openPlan(
    page,
    { habits: [...habits, ...otherHabits], checks, programs },
    { ...PRO, data: { settings: { styleProfile } } },
  );
  await toggleCheckbox(page, 'Morning skincare routine');
  await captureScreen(page, 'plan-in-progress');

  await openTab(page, 'Home');
  await page.getByText('Today’s habits').evaluate(heading => heading.scrollIntoView());
  await captureScreen(page, 'home-habits');

  await openTab(page, 'Plan');
  for (const title of ['Evening skincare routine', 'Ten-minute walk', LONG_TITLE]) {
    await toggleCheckbox(page, title);
  }
  await page.getByRole('heading', { name: '13 day streak' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'plan-all-done');
  await emulateLargeText(page);
  await captureScreen(page, 'plan-large-text');
});

test('plan after a missed day', async ({ page }) => {
  await openPlan(page, createStreakPlan(DAILY_TITLES, 9, '2027-01-09'));
  await captureScreen(page, 'plan-missed-yesterday');
  await pressButton(page, 'Edit yesterday');
  await captureScreen(page, 'plan-yesterday');
  await pressButton(page, 'Streak calendar');
  await captureScreen(page, 'plan-calendar');
});

test('habit editor for a new habit', async ({ page }) => {
  await openPlan(page, createStreakPlan(DAILY_TITLES, 3));
  await pressButton(page, 'New habit');
  await captureScreen(page, 'habit-editor-new');
  await pressButton(page, 'Save habit');
  await captureScreen(page, 'habit-editor-blank');
  await page.getByRole('textbox', { name: 'Habit name' }).fill('ten-minute walk');
  await toggleCheckbox(page, 'Sunday');
  await captureScreen(page, 'habit-editor-duplicate');
  await pressButton(page, 'Close');
  await captureScreen(page, 'habit-editor-discard');
});

test('habit editor for an existing habit', async ({ page }) => {
  await openPlan(page, createStreakPlan(DAILY_TITLES, 3), { fault: 'storageWrite' });
  await pressButton(page, 'Edit Ten-minute walk');
  await captureScreen(page, 'habit-editor-edit');
  await pressButton(page, 'Delete habit');
  await captureScreen(page, 'habit-editor-delete');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'habit-editor-save-failed');
  await emulateLargeText(page);
  await captureScreen(page, 'habit-editor-large-text');
});

test('program for a free user', async ({ page }) => {
  await openPlan(page, { programs: [createSampleProgress('jawline', 3)] });
  await pressButton(page, /^Jawline program/);
  await captureScreen(page, 'program-locked');
  await pressButton(page, 'Back');
  await pressButton(page, /^Skincare program/);
  await captureScreen(page, 'program-not-started');
  await pressButton(page, 'Finish day 1');
  await pressButton(page, /^Day 1:/);
  await page.getByText('That’s it for today').scrollIntoViewIfNeeded();
  await captureScreen(page, 'program-done-today');
});

test('program for a Pro user', async ({ page }) => {
  const programs = [createSampleProgress('hair', 9), createSampleProgress('style', 28)];
  await openPlan(page, { programs }, PRO);
  await pressButton(page, /^Style program/);
  await captureScreen(page, 'program-finished');
  await pressButton(page, 'Back');
  await pressButton(page, /^Hair program/);
  await toggleCheckbox(page, /smooth pillowcase/);
  await captureScreen(page, 'program-in-progress');
  await emulateLargeText(page);
  await captureScreen(page, 'program-large-text');
});

test('reminder that the system blocks', async ({ page }) => {
  await openPreview(page, {
    data: { settings: { reminderTime: '08:30' } },
    reminders: { isPermissionDenied: true },
  });
  await openTab(page, 'Settings');
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await page.getByRole('switch').evaluate(row => row.scrollIntoView({ block: 'start' }));
  await captureScreen(page, 'reminder-blocked');
});
