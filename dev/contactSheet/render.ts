// Renders every illustration to PNG contact sheets in screenshots/illustrations.
import path from 'node:path';

import { chromium } from '@playwright/test';
import { build } from 'esbuild';

import { projectRoot } from '../../scripts/lib/environment';
import { findChromium } from '../../scripts/lib/prerequisites';
import { runScript } from '../../scripts/lib/process';

const bundlePath = path.join(projectRoot, 'build/contactSheet.js');
const outputDirectory = path.join(projectRoot, 'screenshots/illustrations');

void runScript(async () => {
  // The resolution settings are those that react-native-web documents for any bundler.
  await build({
    entryPoints: [path.join(projectRoot, 'dev/contactSheet/sheet.tsx')],
    outfile: bundlePath,
    bundle: true,
    alias: { 'react-native': 'react-native-web' },
    resolveExtensions: ['.web.js', '.tsx', '.ts', '.js'],
    jsx: 'automatic',
    define: { global: 'window' },
  });

  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({
      deviceScaleFactor: 2,
      viewport: { width: 1660, height: 900 },
    });
    await page.addScriptTag({ path: bundlePath });
    await page.locator('#scenes').waitFor();
    for (const section of await page.locator('section').all()) {
      const outputPath = path.join(outputDirectory, `${await section.getAttribute('id')}.png`);
      await section.screenshot({ path: outputPath });
      process.stdout.write(`${path.relative(projectRoot, outputPath)}\n`);
    }
  } finally {
    await browser.close();
  }
});
