import { expect, test } from '@playwright/test';

import { sendCoachMessage } from '../support/coach';
import { openPreview, openTab } from '../support/preview';

test('the coach resolves a follow-up from the conversation', async ({ page }) => {
  await openPreview(page, { data: {} });
  await openTab(page, 'Coach');
  await sendCoachMessage(page, 'which haircut suits a round face?');
  await expect(page.getByText('2 messages left today')).toBeVisible();

  await sendCoachMessage(page, 'and glasses?');

  await expect(page.getByLabel(/^Coach: /).filter({ hasText: /frames/i })).toContainText(/round/i);
});
