import { defineConfig } from '@playwright/test';

import { PORT_OFFSET, PORTS } from './dev/environment.js';
import { getOrigin } from './dev/settings.js';
import { getChromiumLaunchOptions } from './test/support/chromium.js';

// `npm run test:e2e` starts the backend and serves the exported app before it runs Playwright.
export default defineConfig({
  testDir: 'test/e2e',
  outputDir: `test-results/offset-${PORT_OFFSET}`,
  workers: 2,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // The report lists a test that passes only on its retry as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  // The first call of a function starts an emulator worker, which is slow on two cores.
  expect: { timeout: 20_000 },
  use: {
    baseURL: getOrigin(PORTS.exportedWeb),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Oslo',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
});
