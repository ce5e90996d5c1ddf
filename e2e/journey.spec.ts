// One user from a first launch to a deleted account, by taps alone, on the smallest phone with doubled text.
import type { Page } from '@playwright/test';

import { button, field } from './support/account';
import { expect, test } from './support/test';

test.use({
  viewport: { width: 320, height: 568 },
  timezoneId: 'Asia/Riyadh',
  permissions: ['notifications'],
});

/** Doubles the interface's text as it appears, but for the parts whose size a phone caps. */
function doubleText() {
  const capped = '[role=tab], h1, svg[viewBox="0 0 100 100"] ~ *';
  const seen = new WeakSet<Element>();
  new MutationObserver(() => {
    for (const label of document.querySelectorAll<HTMLElement>('[dir]')) {
      if (seen.has(label) || label.firstChild?.nodeType !== Node.TEXT_NODE) continue;
      seen.add(label);
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(label);
      if (label.closest(capped) || /material|amiri/i.test(fontFamily)) continue;
      label.style.fontSize = `${2 * parseFloat(fontSize)}px`;
      label.style.lineHeight = `${2 * parseFloat(lineHeight)}px`;
    }
  }).observe(document, { childList: true, subtree: true });
}

function brokenWords(): string[] {
  const broken: string[] = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let text = texts.nextNode(); text; text = texts.nextNode()) {
    if (text.parentElement?.closest('[aria-hidden=true]')) continue;
    for (const { 0: word, index } of (text.textContent ?? '').matchAll(/[\w:]+/g)) {
      const range = document.createRange();
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) broken.push(word);
    }
  }
  return broken;
}

const tap = (page: Page, name: RegExp) => page.getByRole('button', { name }).click();

async function expectWholeWords(page: Page, heading: string) {
  await expect(page.getByRole('heading', { name: heading }).first()).toBeVisible();
  await expect.poll(() => page.evaluate(brokenWords), heading).toEqual([]);
}

test('a new user sets up alerts, joins, buys, goes offline and leaves', async ({ page, context }) => {
  // Today's mid-morning in Riyadh, so that no adhan covers the screen.
  await page.clock.install({ time: new Date().setUTCHours(5, 0) });
  await page.addInitScript(doubleText);
  await page.goto('/');
  await page.getByTestId('welcome-card').click();
  await button(page, 'Next').click();
  await tap(page, /^Riyadh/);
  await button(page, 'Next').click();
  await expectWholeWords(page, 'Allow notifications');
  await button(page, 'Next').click();
  await button(page, 'Done').click();
  await expectWholeWords(page, 'Prayer times');
  await button(page, 'Prayer settings').click();
  await expectWholeWords(page, 'Hijri date correction');
  await button(page, 'Back').click();

  await page.getByTestId('tab-account').click();
  await expectWholeWords(page, 'Your data on all your devices');
  await button(page, 'Create account').click();
  await field(page, 'Name').fill('Maryam');
  await field(page, 'Email').fill(`m${test.info().repeatEachIndex}@a.org`);
  await field(page, 'Password').fill('a long test password');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Maryam' })).toBeInViewport();

  await page.getByTestId('subscription-card').click();
  await page.getByTestId('subscribe').click();
  await expect(page.getByTestId('subscription-card')).toContainText('Pro is active');
  await button(page, 'Downloads').click();
  await tap(page, /^Download a juz/);
  await tap(page, /^Download \(/);
  await expect(page.getByRole('heading', { name: 'On this device (12)' })).toBeVisible();
  await expectWholeWords(page, 'Space used');

  await context.setOffline(true);
  await tap(page, /^Download everything/);
  await tap(page, /^Download \(/);
  await expect(page.getByRole('heading', { name: /^On th/ }).first()).toHaveText('On this device (12)');
  await context.setOffline(false);
  await button(page, 'Back').click();

  await button(page, 'Delete account').click();
  await field(page, 'Password').fill('a long test password');
  await page.keyboard.press('Enter');
  await button(page, 'Delete for ever').click();
  await expect(page.getByRole('heading', { name: 'Your data on all your devices' })).toBeInViewport();
});
