// Helpers for browser tests that watch video or need Pro.
import { expect, type Page } from '@playwright/test';

/** The ayahs under the video, as "114-2 114-3". */
export const shownAyahs = (page: Page) =>
  page
    .getByTestId('passage')
    .locator('[data-testid^="ayah-"]')
    .evaluateAll((texts) => texts.map((text) => text.getAttribute('data-testid')?.slice(5)).join(' '));

export const videoState = (page: Page) =>
  page.locator('video').evaluate(({ currentTime, paused, playbackRate, currentSrc }: HTMLVideoElement) => ({
    currentTime,
    paused,
    playbackRate,
    currentSrc,
  }));

/** Waits in the page until this ayah shows, and gives the video's own time at that moment. */
export function timeWhenShown(page: Page, ayah: string): Promise<number> {
  return page.evaluate(
    (testId) =>
      new Promise<number>((resolve) => {
        const look = () => {
          const video = document.querySelector('video');
          if (!video || !document.querySelector(`[data-testid="passage"] [data-testid="${testId}"]`)) return;
          observer.disconnect();
          resolve(video.currentTime);
        };
        const observer = new MutationObserver(look);
        observer.observe(document.body, { subtree: true, childList: true, attributes: true });
        look();
      }),
    `ayah-${ayah}`,
  );
}

/** Buys Pro on the Paywall that is showing, in the demo's local store. */
export async function subscribe(page: Page): Promise<void> {
  await page
    .getByTestId('paywall')
    .getByRole('button', { name: /^Subscribe/ })
    .click();
  await expect(page.getByTestId('paywall')).toBeHidden();
}
