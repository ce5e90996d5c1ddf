// Downloads cut at seeded points by every kind of mishap end identical or with a reason, never corrupt.
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { downloadStrings } from '../../app/strings/downloads';
import { type Mishap, phone, resetPhone } from '../../app/testing/expoFileSystem';
import { buyPro } from '../../server/testing/pro';
import { startTestServer, type TestServer } from '../../server/testing/testServer';
import { launchApp, publishedBytes, replaceVideo, until } from '../support/downloadingPhone';

vi.mock('expo-file-system', () => import('../../app/testing/expoFileSystem'));

const VIDEO = 'test-103-sdl';
/** None of these may fail a download when it happens just once. */
const PASSING = [
  'break',
  'end',
  'spoil',
  'noRange',
  'errorPage',
  'portal',
  'newVersion',
  'pause',
  'offline',
  'kill',
] as const;
const KINDS = [...PASSING, 'fullDisk'] as const;

let server: TestServer;
let pass: string;
beforeAll(async () => {
  server = await startTestServer({ seed: true, env: { RATE_LIMIT: '100000' } });
  ({ pass } = await buyPro(server));
});
afterAll(() => server.close());

test.each(['android', 'ios'] as const)('100 downloads cut at seeded points on %s', async (platform) => {
  const { length } = await publishedBytes(server, VIDEO);
  const cut = fc.record({ kind: fc.constantFrom(...KINDS), at: fc.noBias(fc.nat(length - 1)) });
  const endings = { whole: 0, failed: 0 };

  const history = fc.asyncProperty(fc.array(cut, { minLength: 1, maxLength: 4 }), async (cuts) => {
    resetPhone(platform);
    let app = await launchApp({ server, pass });
    const versions = [await publishedBytes(server, VIDEO)];
    const interruptions: (() => Promise<void>)[] = [];
    const hangUntil = (at: number, interrupt: () => Promise<void>): Mishap => ({
      at,
      then: 'hang',
      meanwhile: () => interruptions.push(interrupt),
    });

    phone.mishaps = cuts.map(({ kind, at }): Mishap => {
      switch (kind) {
        case 'noRange':
          return { ignoresRange: true, at, then: 'break' };
        case 'errorPage':
          return { answer: { status: 403, body: 'Forbidden' } };
        case 'portal':
          // As long as the video, so that the size alone cannot tell.
          return { answer: { status: 200, body: '<html>'.padEnd(length) } };
        case 'fullDisk':
          return { at, meanwhile: () => (phone.capacity = at) };
        case 'newVersion':
          return {
            at,
            then: 'break',
            async meanwhile() {
              await replaceVideo(server, VIDEO);
              versions.push(await publishedBytes(server, VIDEO));
            },
          };
        case 'pause':
          return hangUntil(at, async () => {
            app.downloads.pause([VIDEO]);
            app.downloads.enqueue([VIDEO]);
          });
        case 'offline':
          return hangUntil(at, async () => {
            app.network.set({ online: false });
            app.network.set({ online: true });
          });
        case 'kill':
          return hangUntil(at, async () => void (app = await launchApp(await app.kill())));
        default:
          return { at, then: kind };
      }
    });

    app.downloads.enqueue([VIDEO]);
    const ended = () => app.saved(VIDEO) ?? app.job(VIDEO)?.failure;
    while (!ended()) {
      await until(() => ended() ?? (interruptions.length > 0 && phone.hanging));
      await interruptions.shift()?.();
    }

    const failure = app.job(VIDEO)?.failure;
    endings[failure ? 'failed' : 'whole']++;
    if (failure) {
      expect(downloadStrings.ar.states[failure]).toBeTruthy();
      expect(cuts.length > 1 || cuts[0]?.kind === 'fullDisk').toBe(true);
      expect(await app.playable(VIDEO)).toBeUndefined();
      // Once the trouble has passed, Retry always mends it.
      Object.assign(phone, { mishaps: [], capacity: 1e10 });
      app.downloads.enqueue([VIDEO]);
    }
    await app.idle();
    expect((await app.playable(VIDEO))?.equals(versions.at(-1) ?? Buffer.alloc(0))).toBe(true);
    expect([...phone.files.keys()].filter((uri) => uri.includes('/videos/'))).toHaveLength(1);
  });

  await fc.assert(history, { seed: platform === 'android' ? 114 : 30, numRuns: 100, endOnFailure: true });
  expect(endings.whole).toBeGreaterThan(50);
  expect(endings.failed).toBeGreaterThan(5);
});
