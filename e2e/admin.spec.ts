// The content administrator's work in the browser, on a real server that starts empty.
import { writeFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { chooseFiles, clipOf, fileOf, fillSignIn, openAdmin, startLine, test } from './support/admin';
import { expect } from './support/test';
import { holdVideos, playToNextCue } from './support/video';

test.use({ viewport: { width: 1280, height: 800 } });

const SIZE = 6e6;
const USER = { email: 'maryam@example.org', password: 'a long user password', displayName: 'Maryam' };

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const tab = (page: Page, name: string) => page.getByRole('navigation').getByRole('link', { name });
const seek = (page: Page, seconds: number) =>
  page.locator('video').evaluate((video: HTMLVideoElement, to) => {
    video.pause();
    video.currentTime = to;
  }, seconds);

async function confirm(page: Page, name: string) {
  await button(page, name).first().click();
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** The offset of each part that the page sends from now on. */
function watchOffsets(page: Page) {
  const offsets: number[] = [];
  page.on(
    'request',
    (sent) => sent.method() === 'PATCH' && offsets.push(Number(sent.headers()['upload-offset'])),
  );
  return offsets;
}

test('a video goes the whole way: a cut upload, imported cues, publishing, and a user watching', async ({
  page,
  site,
  request,
}) => {
  const line = await startLine(site.port, SIZE / 2);
  const offsets = watchOffsets(page);
  await openAdmin(page, line.url);
  await expect(page.getByText('0 of 114 surahs published')).toBeVisible();

  await chooseFiles(button(page, 'Add videos'), [clipOf('114 An-Nas.mp4', SIZE)]);
  await expect(page.getByText('Each viewer pays for 6 MB of data')).toBeVisible();
  await button(page, 'Upload').click();
  await expect(page.getByText('Connection lost')).toBeVisible();
  line.mend();
  await page.getByRole('link', { name: 'Mark ayahs' }).click();
  expect(offsets.at(-1)).toBeGreaterThan(SIZE / 4);
  expect(offsets.at(-1)).toBeLessThan(SIZE / 2);

  await chooseFiles(button(page, 'Import a file'), [fileOf('cues.csv', 'ayah,start\n1,0:01.5\n2,0:31.5')]);
  await expect(page.getByRole('alert')).toContainText('Line 3: This time is after the video ends');
  const sheet =
    '\ufeffسورة الناس\r\n\r\nالآية;البداية\r\n١;1,5\r\n٢;3,5\r\n٣;5,5\r\n٤;7,5\r\n٥;9,5\r\n٦;11,5\r\n';
  await chooseFiles(button(page, 'Choose another file'), [fileOf('cues.csv', Buffer.from(sheet, 'utf16le'))]);
  await expect(page.getByRole('row').last()).toContainText('0:11.5');
  await button(page, 'Use these cues').click();
  await expect(page.getByText('All marks saved')).toBeVisible();
  expect(await (await request.get('/api/videos')).json()).toEqual({ videos: [] });
  await confirm(page, 'Publish');
  await tab(page, 'Surahs').click();
  await expect(page.getByText('1 of 114 surahs published')).toBeVisible();

  await holdVideos(page);
  await page.goto('/watch/114');
  line.close();
  for (const ayahs of ['114-1', '114-2']) expect(await playToNextCue(page)).toMatchObject({ ayahs });
  for (const [seconds, ayah] of [
    [9.6, 5],
    [5.6, 3],
  ] as const) {
    await seek(page, seconds);
    await expect(page.getByTestId(/^ayah-114-/)).toHaveAttribute('data-testid', `ayah-114-${ayah}`);
  }
});

test('an upload resumes after the tab is reloaded, and marks made by key are saved as they are made', async ({
  page,
  site,
}, info) => {
  // From disk, since a file is known again by its name, size and time of change.
  const path = info.outputPath('114.mp4');
  writeFileSync(path, clipOf('', SIZE).buffer);
  const line = await startLine(site.port, SIZE / 2);
  page.on('dialog', (question) => void question.accept());
  await openAdmin(page, line.url);
  await chooseFiles(button(page, 'Add videos'), [path]);
  await button(page, 'Upload').click();
  await expect(page.getByText('Connection lost')).toBeVisible();
  await button(page, 'Pause').click();
  line.mend();

  await page.reload();
  const offsets = watchOffsets(page);
  await chooseFiles(button(page, 'Choose files'), [path]);
  await button(page, 'Upload').click();
  await page.getByRole('link', { name: 'Mark ayahs' }).click();
  expect(offsets[0]).toBeGreaterThan(SIZE / 4);

  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  for (const seconds of [1.5, 3.5, 3]) {
    await seek(page, seconds);
    await page.keyboard.press('m');
  }
  await expect(page.getByRole('alert')).toContainText('Ayah 3 must start after the ayahs before it');
  await page.keyboard.press('=');
  await seek(page, 8);
  await page.keyboard.press('m');
  await page.keyboard.press('z');
  await expect(page.getByText('All marks saved')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('button', { name: 'go to the start' })).toHaveText(['0:01.5', '0:03.6']);

  const other = await page.context().newPage();
  await other.goto(page.url());
  await fillSignIn(other);
  await button(other, 'Clear all').click();
  await expect(other.getByText('All marks saved')).toBeVisible();
  await seek(page, 6);
  await button(page, 'Ayah 3 starts here').click();
  await button(page, 'Load theirs and drop mine').click();
  await expect(page.getByText('0 of 6 ayahs marked')).toBeVisible();
  line.close();
});

test('a dropped file is queued, and an upload that hangs with no error starts again', async ({ page }) => {
  await page.clock.install();
  await openAdmin(page);
  await tab(page, 'Uploads').click();
  const dataTransfer = await page.evaluateHandle(
    (bytes) => {
      const dropped = new DataTransfer();
      dropped.items.add(new File([new Uint8Array(bytes)], '114.mp4'));
      return dropped;
    },
    Array.from(clipOf('').buffer),
  );
  await page.getByText('Drop video files here').dispatchEvent('drop', { dataTransfer });

  let parts = 0;
  await page.route('**/api/admin/uploads/*', async (route) => {
    if (route.request().method() !== 'PATCH' || parts++ > 0) await route.continue();
  });
  await button(page, 'Upload').click();
  await expect.poll(() => parts).toBe(1);
  await page.clock.fastForward('01:00');
  await expect(page.getByRole('link', { name: 'Mark ayahs' })).toBeVisible();
});

test('lessons are queued, titled, ordered, published, replaced and removed', async ({ page, request }) => {
  const lessons = async () => (await (await request.get('/api/lessons')).json()).lessons;
  await openAdmin(page);
  await tab(page, 'Lessons').click();
  const cut = fileOf('Cut.mp4', clipOf('').buffer.subarray(0, 9000));
  await chooseFiles(button(page, 'Add lessons'), [clipOf('Wudu.mp4'), cut, clipOf('IMG_0042.mp4')]);
  await expect(page.getByRole('alert')).toHaveText(/The file is cut short/);
  await page.getByRole('article', { name: 'IMG_0042.mp4' }).getByLabel('Lesson title').fill('Prayer');
  await button(page, 'Upload all').click();
  await expect(page.getByText('Uploaded', { exact: true })).toHaveCount(2);

  await tab(page, 'Lessons').click();
  await button(page, 'Move down').first().click();
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Prayer', 'Wudu']);
  await button(page, 'Edit details').first().click();
  await page.getByLabel('Who can watch').selectOption({ label: 'Free' });
  await button(page, 'Save').click();
  await confirm(page, 'Publish');
  expect(await lessons()).toMatchObject([{ title: 'Prayer', proOnly: false, version: 1 }]);

  await chooseFiles(button(page, 'Replace file').first(), [clipOf('Better.mp4')]);
  await button(page, 'Upload').click();
  await page.getByRole('article', { name: 'Better.mp4' }).getByRole('link').click();
  await confirm(page, 'Publish');
  expect(await lessons()).toMatchObject([{ title: 'Prayer', version: 2 }]);
  await confirm(page, 'Remove');
  expect(await lessons()).toEqual([]);
});

test('a dhikr is added, corrected and retired, and typed text outlives the session', async ({
  page,
  request,
}) => {
  const changes = async () => (await (await request.get('/api/adhkar')).json()).changes;
  await openAdmin(page);
  await tab(page, 'Adhkar').click();
  await button(page, 'Add a dhikr').click();
  await page.getByLabel('Text', { exact: true }).fill('{1:8}');
  await page.getByLabel('Title in English').fill('The opening');
  await page.getByLabel('Times to repeat').fill('٣');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(['No such ayah or words: {1:8}', 'Type the source.']);
  await page.getByLabel('Text', { exact: true }).fill('{1:1-7}');
  await page.getByLabel('Source in Arabic').fill('الفاتحة');
  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').click();

  const token = await page.evaluate(() => sessionStorage.getItem('admin.token'));
  await request.post('/api/auth/signout', { headers: { authorization: `Bearer ${token}` } });
  await button(page, 'Save').click();
  await fillSignIn(page.getByRole('dialog', { name: 'Sign in' }));
  await button(page, 'Save').click();

  const card = page.getByRole('article').filter({ hasText: 'The opening' });
  await card.getByRole('button', { name: 'Correct' }).click();
  await page.getByLabel('Times to repeat').fill('7');
  await button(page, 'Save').click();
  await card.getByRole('button', { name: 'Retire' }).click();
  await expect(card.getByText('Retired')).toBeVisible();
  expect(await changes()).toMatchObject([{ text: '{1:1-7}', repeat: 7, retired: true }]);
});

test('a ticket sent in the app is answered in the admin screen and read in the app', async ({
  page,
  context,
  request,
}) => {
  const message = '<img src=x onerror=alert(1)> The <b>video</b> stops';
  await request.post('/api/auth/signup', { data: USER });
  await page.goto('/account/support');
  await button(page, 'Sign in').click();
  await page.getByLabel('Email', { exact: true }).fill(USER.email);
  await page.getByLabel('Password', { exact: true }).fill(USER.password);
  await page.keyboard.press('Enter');
  await page.getByTestId('ticket-message').fill(message);
  await button(page, 'Send').click();
  await expect(page.getByText('Sent. Wait for our reply.')).toBeVisible();

  const desk = await context.newPage();
  await desk.goto('/admin/tickets');
  await fillSignIn(desk, USER);
  await expect(desk.getByRole('alert')).toHaveText('This is not an administrator’s account.');
  await fillSignIn(desk);
  await expect(desk.getByText(message)).toBeVisible();
  await desk.getByLabel('Your reply').fill('Please update the app.');
  await desk.reload();
  await button(desk, 'Send reply').click();
  await expect(desk.getByText('No ticket is waiting.')).toBeVisible();

  await page.bringToFront();
  await expect(page.getByText('Please update the app.')).toBeVisible();
  await desk.getByRole('radio', { name: 'Answered' }).check();
  await button(desk, 'Close ticket').click();
  await expect(desk.getByRole('radio', { name: 'Closed (1)' })).toBeVisible();
});
