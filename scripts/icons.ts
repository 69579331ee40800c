// Renders the PNG icons of ios/ and android/ from the SVG files in src/assets/icon.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium, type Page } from '@playwright/test';

import { projectRoot } from './lib/environment';
import { findChromium } from './lib/prerequisites';
import { runScript } from './lib/process';

interface Icon {
  sourceName: 'icon.svg' | 'icon-foreground.svg';
  outputPath: string;
  sizePixels: number;
  /** CSS for the image, which fills the output. */
  style?: string;
}

const roundedStyle = 'border-radius: 22.5%';
/** Removes the margin that an adaptive icon needs, so that the mark fills 22 of 24 dp. */
const statusBarStyle = 'scale: 1.85';

const iosDirectory = 'ios/Ovalo/Images.xcassets';
const androidDirectory = 'android/app/src/main/res';
const androidDensities = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const icons: Icon[] = [
  {
    sourceName: 'icon.svg',
    outputPath: `${iosDirectory}/AppIcon.appiconset/AppIcon.png`,
    sizePixels: 1024,
  },
  ...[2, 3].map((scale): Icon => ({
    sourceName: 'icon.svg',
    outputPath: `${iosDirectory}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    sizePixels: 96 * scale,
    style: roundedStyle,
  })),
  ...Object.entries(androidDensities).flatMap(([density, scale]): Icon[] => [
    {
      sourceName: 'icon.svg',
      outputPath: `${androidDirectory}/mipmap-${density}/ic_launcher.png`,
      sizePixels: 48 * scale,
      style: roundedStyle,
    },
    {
      sourceName: 'icon-foreground.svg',
      outputPath: `${androidDirectory}/mipmap-${density}/ic_launcher_foreground.png`,
      sizePixels: 108 * scale,
    },
    {
      sourceName: 'icon-foreground.svg',
      outputPath: `${androidDirectory}/drawable-${density}/ic_notification.png`,
      sizePixels: 24 * scale,
      style: statusBarStyle,
    },
  ]),
];

async function renderIcon(
  page: Page,
  { sourceName, outputPath, sizePixels, style = '' }: Icon,
): Promise<void> {
  const svgBase64 = readFileSync(path.join(projectRoot, 'src/assets/icon', sourceName), 'base64');
  await page.setViewportSize({ width: sizePixels, height: sizePixels });
  await page.setContent(
    `<img src="data:image/svg+xml;base64,${svgBase64}" style="position: fixed; inset: 0; width: 100%; ${style}">`,
  );
  await page.screenshot({ path: path.join(projectRoot, outputPath), omitBackground: true });
}

void runScript(async () => {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const icon of icons) {
      await renderIcon(page, icon);
    }
  } finally {
    await browser.close();
  }
});
