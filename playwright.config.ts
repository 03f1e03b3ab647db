import { defineConfig } from '@playwright/test';

import { findChromium } from './test/support/findChromium';

const previewPort = Number(process.env.PREVIEW_PORT ?? 4173);

/** The address of a running `npm run dev`; without it, the build in dist/preview is served. */
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: previewUrl ?? `http://localhost:${previewPort}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testDir: 'test/e2e', testMatch: '*.spec.ts' },
    { name: 'benchmark', testDir: 'benchmark', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      testMatch: '*.shots.ts',
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: previewUrl
    ? undefined
    : {
        command: `expo serve dist/preview --port ${previewPort}`,
        env: { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
        port: previewPort,
      },
});
