import { expect, test, type Page } from '@playwright/test';

import { SAMPLE_ANALYSIS } from '../../dev/sampleData/scans';
import { openPreview, pressButton } from '../support/preview';
import { pickPhoto } from '../support/scan';

const SAMPLE_FRACTIONS = [0.08, 0.92];
/** Out of 255, for JPEG loss. One level of the gradient is about 14 px of the photo. */
const COLOR_TOLERANCE = 5;

/** An APP1 segment whose only tag is the orientation. */
function createExifSegment(orientation: number): Buffer {
  const header = 'ffe10022457869660000' + '4d4d002a00000008';
  return Buffer.from(
    `${header}0001011200030000000100${orientation.toString(16).padStart(2, '0')}000000000000`,
    'hex',
  );
}

/** A 4032 by 3024 JPEG whose red rises with x and whose green rises with y. */
async function createGradientJpeg(page: Page, orientation: number): Promise<Buffer> {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 4032, height: 3024 });
    const context = canvas.getContext('2d') as CanvasRenderingContext2D;
    context.globalCompositeOperation = 'lighter';
    for (const [color, x, y] of [
      ['#f00', canvas.width, 0],
      ['#0f0', 0, canvas.height],
    ] as const) {
      const gradient = context.createLinearGradient(0, 0, x, y);
      gradient.addColorStop(0, '#000');
      gradient.addColorStop(1, color);
      context.fillStyle = gradient;
      context.fillRect(0, 0, canvas.width, canvas.height);
    }
    return canvas.toDataURL('image/jpeg');
  });
  const jpeg = Buffer.from(dataUrl.replace(/^.*,/, ''), 'base64');
  return Buffer.concat([jpeg.subarray(0, 2), createExifSegment(orientation), jpeg.subarray(2)]);
}

/** The red and green values near each corner of the image at `uri`. */
function sampleCorners(page: Page, uri: string): Promise<number[]> {
  return page.evaluate(
    async ({ imageUri, fractions }) => {
      const bitmap = await createImageBitmap(await (await fetch(imageUri)).blob());
      const { width, height } = bitmap;
      const context = new OffscreenCanvas(width, height).getContext(
        '2d',
      ) as OffscreenCanvasRenderingContext2D;
      context.drawImage(bitmap, 0, 0);
      return fractions.flatMap(y =>
        fractions.flatMap(x => [
          ...context.getImageData(x * width, y * height, 1, 1).data.slice(0, 2),
        ]),
      );
    },
    { imageUri: uri, fractions: SAMPLE_FRACTIONS },
  );
}

for (const orientation of [6, 8]) {
  test(`the scanned pixels are those shown in an off-center box, for EXIF ${orientation}`, async ({
    page,
  }) => {
    await openPreview(page, { data: {} });
    await page.route('**/analyze', route =>
      route.fulfill({ json: SAMPLE_ANALYSIS, headers: { 'Access-Control-Allow-Origin': '*' } }),
    );
    const buffer = await createGradientJpeg(page, orientation);
    await pressButton(page, 'Start scan');
    await pickPhoto(page, { name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
    await pressButton(page, 'Zoom in');
    await pressButton(page, 'Zoom in');
    const box = page.getByTestId('crop-box');
    const centered = await box.screenshot();
    await page.mouse.move(150, 300);
    await page.mouse.down();
    await page.mouse.move(220, 450, { steps: 8 });
    await page.mouse.up();
    const dragged = await box.screenshot();
    const expected = await sampleCorners(
      page,
      `data:image/png;base64,${dragged.toString('base64')}`,
    );

    await pressButton(page, 'Analyze');
    await page.getByRole('button', { name: 'See matches' }).waitFor();

    // The thumbnail is reduced from the uploaded file.
    const thumbnailUri = await page.evaluate(
      () => Object.entries(localStorage).find(([key]) => key.startsWith('thumbnails/'))?.[1],
    );
    const actual = await sampleCorners(page, thumbnailUri);
    const differences = actual.map((value, index) => Math.abs(value - (expected[index] ?? NaN)));
    expect(dragged.equals(centered)).toBe(false);
    expect(Math.max(...differences)).toBeLessThanOrEqual(COLOR_TOLERANCE);
  });
}
