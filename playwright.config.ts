import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';

import { createPreviewCommand, formatPreviewOrigins } from './scripts/lib/commands';
import { getPort, loadDotEnv } from './scripts/lib/environment';
import { findChromium } from './scripts/lib/prerequisites';

loadDotEnv();

const smallViewport = { width: 320, height: 568 };
const mediumViewport = { width: 390, height: 844 };
const largeViewport = { width: 430, height: 932 };

// The defaults differ from those of `npm run dev`, so that both can run at once.
const apiAddress = `127.0.0.1:${getPort('E2E_API_PORT', 9080)}`;
const previewPort = getPort('E2E_PREVIEW_PORT', 9082);
const previewUrl = `http://127.0.0.1:${previewPort}`;

/** Covers a first run on two cores, when Go and Metro have empty caches. */
const startupTimeoutMs = 600_000;

const ownServersConfig: PlaywrightTestConfig = {
  use: { baseURL: previewUrl },
  webServer: [
    {
      name: 'server',
      command: 'npm run --silent server',
      url: `http://${apiAddress}/healthz`,
      env: {
        CORS_ALLOWED_ORIGINS: formatPreviewOrigins(previewPort),
        HTTP_ADDRESS: apiAddress,
        IP_REQUESTS_PER_MINUTE: '0',
      },
      timeout: startupTimeoutMs,
    },
    {
      ...createPreviewCommand(previewPort, `http://${apiAddress}`),
      // Requesting the bundle makes Metro compile it before the first test's timeout starts.
      url: `${previewUrl}/index.ts.bundle?platform=web&dev=true&hot=false&lazy=true&transform.engine=hermes&transform.routerRoot=app&unstable_transformProfile=hermes-stable`,
      timeout: startupTimeoutMs,
    },
  ],
};

// Runs that share a preview can overlap. Workers inherit this variable from the main process.
process.env.E2E_RUN_ID ??= String(process.pid);
const runningPreviewConfig: PlaywrightTestConfig = {
  use: { baseURL: process.env.PREVIEW_URL },
  outputDir: `test-results/${process.env.E2E_RUN_ID}`,
};

export default defineConfig(
  {
    forbidOnly: Boolean(process.env.CI),
    fullyParallel: true,
    reporter: 'list',
    timeout: 90_000,
    expect: { timeout: 15_000 },
    use: {
      deviceScaleFactor: 2,
      hasTouch: true,
      locale: 'en-US',
      screenshot: 'only-on-failure',
      launchOptions: {
        executablePath: findChromium(),
        args: ['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream'],
      },
    },
    projects: [
      { name: 'flows', testDir: 'e2e/flows', use: { viewport: mediumViewport } },
      ...[smallViewport, mediumViewport, largeViewport].map(viewport => ({
        name: `screens-${viewport.width}`,
        testDir: 'e2e/screens',
        use: { viewport },
      })),
    ],
  },
  process.env.PREVIEW_URL ? runningPreviewConfig : ownServersConfig,
);
