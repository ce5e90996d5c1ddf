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

/** Call it before the page opens. Each video is paused as it starts by itself, so that no test races a cue. */
export async function holdVideos(page: Page): Promise<void> {
  await page.addInitScript(() => {
    function hold({ target: video }: Event) {
      if (!(video instanceof HTMLVideoElement) || video.dataset.held || video.paused) return;
      video.pause();
      video.dataset.held = 'true';
    }
    addEventListener('playing', hold, { capture: true });
  });
}

export const heldVideo = (page: Page) => page.locator('video[data-held]');

/** Plays a held video until its ayahs change, and holds it again. Gives what was so at that moment. */
export function playToNextCue(page: Page) {
  return heldVideo(page).evaluate(async (video: HTMLVideoElement) => {
    const shown = () =>
      [...document.querySelectorAll<HTMLElement>('[data-testid="passage"] [data-testid^="ayah-"]')]
        .map((text) => text.dataset.testid?.slice(5))
        .join(' ');
    const before = shown();
    await new Promise<void>((resolve, reject) => {
      const observer = new MutationObserver(() => {
        if (shown() === before) return;
        observer.disconnect();
        resolve();
      });
      observer.observe(document.body, { subtree: true, childList: true, attributes: true });
      video.play().catch(reject);
    });
    const { currentTime, playbackRate, paused } = video;
    video.pause();
    return { ayahs: shown(), currentTime, playbackRate, paused };
  });
}

/** Buys Pro on the Paywall that is showing, in the demo's local store. */
export async function subscribe(page: Page): Promise<void> {
  await page
    .getByTestId('paywall')
    .getByRole('button', { name: /^Subscribe/ })
    .click();
  await expect(page.getByTestId('paywall')).toBeHidden();
}
