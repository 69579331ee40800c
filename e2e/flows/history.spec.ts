import { expect, test } from '@playwright/test';

import { createSampleHistory } from '../../dev/sampleData/history';
import { openPreview, openTab, pressButton } from '../support/preview';

test('a swiped and confirmed scan stays deleted after a relaunch', async ({ page }) => {
  await openPreview(page, { data: { scans: createSampleHistory(1) } });
  await openTab(page, 'History');
  const row = await page.getByRole('button', { name: /, Overall \d+, / }).boundingBox();
  const rowCenterY = (row?.y ?? 0) + (row?.height ?? 0) / 2;

  await page.mouse.move(320, rowCenterY);
  await page.mouse.down();
  await page.mouse.move(120, rowCenterY, { steps: 12 });
  await page.mouse.up();
  await pressButton(page, 'Delete');
  await page.getByText('Your scans will appear here.').waitFor();
  await page.reload();

  await expect(page.getByText('No scans yet')).toBeVisible();
});
