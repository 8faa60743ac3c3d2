import { defineConfig } from '@playwright/test';

import { DEMO_TIME_ZONE } from './dev/demo-city/city-profile.ts';
import { getChromiumLaunchOptions } from './test/browser/support/chromium.ts';

/** Playwright copies the named groups to the variables `PREVIEW_URL` and `PREVIEW_DATABASE_NAME`. */
const READY_LINE_PATTERN =
  /Serving (?<preview_url>\S+) from database (?<preview_database_name>\w+)\n/;

export default defineConfig({
  timeout: 90_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: DEMO_TIME_ZONE,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    // One worker, because a test that publishes an alert changes what every other test sees.
    { name: 'browser', testDir: 'test/browser', workers: 1 },
    { name: 'screenshots', testDir: 'test/screenshots', fullyParallel: true },
  ],
  webServer: process.env.PREVIEW_URL
    ? undefined
    : {
        command: 'node dev/cli/start-test-stack.ts',
        wait: { stdout: READY_LINE_PATTERN },
        timeout: 600_000,
        gracefulShutdown: { signal: 'SIGTERM', timeout: 20_000 },
      },
});
