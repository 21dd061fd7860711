import { defineConfig } from '@playwright/test';

import { launchOptions, PREVIEW_PORT, PREVIEW_URL } from './scripts/preview/chromium';

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: PREVIEW_URL,
    launchOptions,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Tokyo',
    actionTimeout: 30_000,
  },
  webServer: {
    command: `npx sirv dev/dist --host 127.0.0.1 --port ${PREVIEW_PORT} --quiet`,
    url: PREVIEW_URL,
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e' },
    { name: 'screenshots', testDir: 'scripts/screenshots', testMatch: 'captureScreenshots.ts' },
    { name: 'benchmark', testDir: 'scripts/benchmark', testMatch: 'runBenchmark.ts', timeout: 0 },
  ],
});
