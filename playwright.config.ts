// Browser tests: the built web app in Chromium, against the real server.
import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { findBrowser } from './scripts/browser';

const UNUSED_FEATURES = [
  // Each new window would spend a second preparing the pages of its address bar, and a spare process.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'SpareRendererForSitePerProcess',
  // Chromium reads only the last such list, so these repeat what Playwright's own turns off.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'SuppressFullscreenFromUnfocusedView',
  'ThirdPartyStoragePartitioning',
];

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.min(4, availableParallelism()),
  // Generous: they catch a test that hangs, and measure nothing.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Riyadh',
    // Precaching the whole app in every test is slow; the offline tests allow it for themselves.
    serviceWorkers: 'block',
    launchOptions: { executablePath: findBrowser(), args: [`--disable-features=${UNUSED_FEATURES.join()}`] },
  },
});
