import type { Page } from '@playwright/test';

import { PORTRAIT_PATH, pressButton } from './preview';

type PhotoFile = string | { name: string; mimeType: string; buffer: Buffer };

/** Presses the button that opens the library, and picks `file`. */
export async function pickPhoto(
  page: Page,
  file: PhotoFile = PORTRAIT_PATH,
  buttonName = 'Library',
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(file);
}

/** Goes from Home to the request for `file`, with the initial crop. */
export async function scanPhoto(page: Page, file?: PhotoFile): Promise<void> {
  await pressButton(page, 'Start scan');
  await pickPhoto(page, file);
  await pressButton(page, 'Analyze');
}
