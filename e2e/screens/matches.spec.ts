import { test, type Page } from '@playwright/test';

import { createSampleScan, SAMPLE_ANALYSIS } from '../../dev/sampleData/scans';
import type { Category } from '../../src/types/matches';
import type { Scan } from '../../src/types/scan';
import { captureScreen, emulateLargeText } from '../support/captureScreen';
import { openPreview, pressButton } from '../support/preview';

async function openMatches(page: Page, scan: Scan, isSubscribed: boolean): Promise<void> {
  await openPreview(page, { data: { scans: [scan] }, billing: { isSubscribed } });
  await pressButton(page, 'See all matches');
}

async function openSection(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name }).click();
}

async function openTopMatch(page: Page, category: Category): Promise<void> {
  const match = SAMPLE_ANALYSIS.recommendations.find(item => item.category === category);
  await pressButton(page, match?.title ?? category);
}

test('matches for a free user', async ({ page }) => {
  await openMatches(page, createSampleScan({ confidence: 0.9 }), false);
  await captureScreen(page, 'matches-free');
  await openSection(page, 'Saved');
  await captureScreen(page, 'matches-saved-empty');
  await openSection(page, 'Hairstyles');
  await pressButton(page, /^Style profile/);
  await page.getByRole('radio', { name: 'Wavy' }).click();
  await captureScreen(page, 'style-profile');
  await pressButton(page, 'Done');
  await emulateLargeText(page);
  await captureScreen(page, 'matches-large-text');
});

test('matches for a borderline scan', async ({ page }) => {
  await openMatches(page, createSampleScan({ confidence: 0.44 }), true);
  await openSection(page, 'Beards');
  await captureScreen(page, 'matches-borderline');
});

test('match details', async ({ page }) => {
  await openMatches(page, createSampleScan({ confidence: 0.9 }), true);
  for (const [category, section] of [
    ['glasses', 'Glasses'],
    ['guide', 'Guides'],
    ['hair', 'Hairstyles'],
  ] as const) {
    await openSection(page, section);
    await openTopMatch(page, category);
    await captureScreen(page, `match-detail-${category}`);
    await pressButton(page, 'Save');
    await pressButton(page, 'Back');
  }
  await openSection(page, 'Saved');
  await captureScreen(page, 'matches-saved');
  await openTopMatch(page, 'hair');
  await emulateLargeText(page);
  await captureScreen(page, 'match-detail-large-text');
});

test('unreadable matches', async ({ page }) => {
  await openPreview(page, { data: { scans: [createSampleScan()], matches: [] } });
  await pressButton(page, /^Latest result/);
  await pressButton(page, 'See matches');
  await captureScreen(page, 'matches-unavailable');
});
