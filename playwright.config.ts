// Browser tests: the built web app in Chromium, against the real server.
import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { findBrowser } from './scripts/browser';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.min(4, availableParallelism()),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Riyadh',
    // Precaching the whole app in every test is slow; the offline tests allow it for themselves.
    serviceWorkers: 'block',
    launchOptions: { executablePath: findBrowser() },
  },
});
