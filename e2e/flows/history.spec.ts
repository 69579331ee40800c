import { expect, test, type Page } from '@playwright/test';

import { createSampleHistory } from '../../dev/sampleData/history';
import { openPreview, openTab, pressButton } from '../support/preview';

async function swipeLeft(page: Page, y: number): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (const x of [320, 280, 240, 200, 160, 120]) {
    const type = x === 320 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a swiped and confirmed scan stays deleted after a relaunch', async ({ page }) => {
  await openPreview(page, { data: { scans: createSampleHistory(1) } });
  await openTab(page, 'History');
  const row = await page.getByRole('button', { name: /, Overall \d+, / }).boundingBox();
  const rowCenterY = (row?.y ?? 0) + (row?.height ?? 0) / 2;

  await swipeLeft(page, rowCenterY);
  await pressButton(page, 'Delete');
  await page.getByText('Your scans will appear here.').waitFor();
  await page.reload();

  await expect(page.getByText('No scans yet')).toBeVisible();
});
