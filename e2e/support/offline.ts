// Opens the app once and waits until its service worker holds a whole copy, as installing does on a phone.
import type { Page } from '@playwright/test';

export async function keepForOffline(page: Page, url = '/'): Promise<void> {
  await page.goto(url);
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated', null, {
    timeout: 60_000,
  });
}
