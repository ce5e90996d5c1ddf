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

/** Call it before the page opens. A notice closes after 3 seconds or more, so such timers get a minute longer. */
export async function keepNotices(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const setTimer = window.setTimeout;
    Object.assign(window, {
      setTimeout: (run: TimerHandler, ms = 0, ...rest: unknown[]) =>
        setTimer(run, ms > 3000 ? ms + 60_000 : ms, ...rest),
    });
  });
}

/** Waits until the notice has slid in. On a busy machine it can stand still for two frames, which fools a click. */
export async function noticeAtRest(page: Page): Promise<void> {
  const notice = page.getByTestId('notice');
  await expect(notice).toBeInViewport({ ratio: 1 });
  await notice.evaluate(async (card) => {
    for (let last = NaN, still = 0; still < 10;) {
      await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 10)));
      const { top } = card.getBoundingClientRect();
      still = Math.abs(top - last) < 1 ? still + 1 : 0;
      last = top;
    }
  });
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
