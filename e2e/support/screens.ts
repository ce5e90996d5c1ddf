// Every screen's address, read from the app's own link table, and quick ways to move between them.
import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { STACK_PATHS, TAB_PATHS } from '../../core/links/paths';

const SAMPLES: Record<string, string[]> = {
  Adhkar: ['adhkar/morning'],
  Reader: ['quran/2/255', 'quran/2/999'],
  Player: ['watch/114', 'watch/97', 'watch/2'],
  Lesson: ['lessons/test-lesson-1'],
};

export const SCREEN_PATHS = Object.entries({ ...TAB_PATHS, ...STACK_PATHS, NotFound: 'nowhere' })
  .flatMap(([name, path]) => SAMPLES[name] ?? path)
  .map((path) => `/${path}`);

/** Follows a link without reloading, and waits until nothing on the screen is loading. */
export async function visit(page: Page, path: string): Promise<void> {
  await page.evaluate(async (address) => {
    history.pushState(null, '', address);
    dispatchEvent(new PopStateEvent('popstate'));
    await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
    await document.fonts.ready;
  }, path);
  await expect(page.getByTestId('opening')).toHaveCount(0);
  await expect(page.getByRole('status').filter({ hasText: /^(Loading…|جارٍ التحميل…)$/ })).toHaveCount(0);
}

/** Signs up, buys Pro from the demo store and saves an ayah, in either language. */
export async function becomeMember(page: Page): Promise<void> {
  await page.goto('/account/sign-up');
  const fields = page.locator('input:visible');
  await fields.nth(0).fill('Reader');
  await fields.nth(1).fill(`${randomUUID()}@example.org`);
  await fields.nth(2).fill('a long enough password');
  await fields.nth(2).press('Enter');
  await expect(page).not.toHaveURL(/sign-up/);
  await visit(page, '/paywall?want=favorite&kind=ayah&ref=2:255');
  await page.getByTestId('subscribe').click();
  await expect(page).not.toHaveURL(/paywall/);
}

/** A place where it is now mid-morning, so that no adhan covers the screen for hours. */
export function betweenPrayers() {
  const degrees = (8 - new Date().getUTCHours()) * 15;
  return { latitude: 10, longitude: ((degrees + 540) % 360) - 180 };
}
