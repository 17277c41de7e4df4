import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/prerequisites';

export default defineConfig({
  testDir: 'e2e',
  forbidOnly: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  workers: 2,
  use: {
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium() },
    locale: 'en-US',
    screenshot: 'only-on-failure',
    timezoneId: 'Asia/Shanghai',
    viewport: { width: 390, height: 844 },
  },
});
