// Browser tests: the built web app in Chromium, against the real server.
import { defineConfig } from '@playwright/test';

import { findBrowser } from './scripts/browser';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: '75%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'line',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Riyadh',
    // Precaching the whole app in every test is slow; the offline tests allow it for themselves.
    serviceWorkers: 'block',
    launchOptions: { executablePath: findBrowser() },
  },
});
