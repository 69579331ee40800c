import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';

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

/** Replaces Chromium's test pattern with the portrait, framed as a selfie. Call it before opening. */
export async function showPortraitOnWebcam(page: Page): Promise<void> {
  await page.addInitScript(
    portraitUri => {
      navigator.mediaDevices.getUserMedia = async () => {
        const portrait = await createImageBitmap(await (await fetch(portraitUri)).blob());
        const canvas = Object.assign(document.createElement('canvas'), {
          width: 960,
          height: 1280,
        });
        const context = canvas.getContext('2d');
        // The stream emits a frame only when the canvas is drawn.
        setInterval(() => {
          context?.drawImage(portrait, 0, 0, 8, 8, 0, 0, canvas.width, canvas.height);
          context?.drawImage(portrait, 96, 150);
        }, 100);
        return canvas.captureStream();
      };
    },
    `data:image/jpeg;base64,${readFileSync(PORTRAIT_PATH, 'base64')}`,
  );
}
