import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { PreviewOptions } from '../../dev/preview/options';
import type { TabParamList } from '../../src/types/navigation';

export const PORTRAIT_PATH = path.join(__dirname, '../../dev/sampleData/portrait.jpg');

export interface OpenPreviewOptions extends PreviewOptions {
  /** The time at which the page's clock starts, as ISO 8601. Null keeps the real clock. */
  startTime?: string | null;
  /** Seeded scans whose thumbnail file does not exist. */
  missingThumbnailScanIds?: string[];
}

/** Emulates a status bar on a small phone, and a notch and home bar on a tall one. */
async function emulateSafeArea(page: Page): Promise<void> {
  const hasNotch = (page.viewportSize()?.height ?? 0) > 700;
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: hasNotch ? { top: 47, bottom: 34 } : { top: 20, bottom: 0 },
  });
}

/** Opens the preview. Without `data` it is a fresh install. */
export async function openPreview(page: Page, options: OpenPreviewOptions = {}): Promise<void> {
  const { startTime = '2027-01-11T10:00:00Z', missingThumbnailScanIds = [] } = options;
  const thumbnailPaths = (options.data?.scans ?? [])
    .filter(scan => !missingThumbnailScanIds.includes(scan.id))
    .map(scan => scan.thumbnailPath);
  const thumbnailUri = `data:image/jpeg;base64,${readFileSync(PORTRAIT_PATH, 'base64')}`;

  // The server counts per install and day, so each test is its own install.
  const data = options.data && {
    ...options.data,
    settings: { installId: randomUUID(), ...options.data.settings },
  };

  // Metro would reload the page in mid-test when a source file changes.
  await page.routeWebSocket(/\/(hot|message)$/, () => {});
  await emulateSafeArea(page);
  if (startTime) {
    await page.clock.setSystemTime(startTime);
  }
  await page.addInitScript(
    setup => {
      window.previewOptions = setup.options;
      if (!sessionStorage.getItem('isSeeded')) {
        setup.thumbnailPaths.forEach(key => localStorage.setItem(key, setup.thumbnailUri));
      }
    },
    { options: { ...options, data }, thumbnailPaths, thumbnailUri },
  );
  await page.goto('/');
  await page.getByRole('heading').first().waitFor();
}

export async function openTab(page: Page, name: keyof TabParamList): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}
