import type { Page } from '@playwright/test';

import { pressButton } from './preview';

export async function sendCoachMessage(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await pressButton(page, 'Send');
}
