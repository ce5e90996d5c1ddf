// The web pages: links, caching, compression and the content policy.
import { createHash } from 'node:crypto';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { startTestServer, type TestServer } from '../testing/testServer';

const INLINE_SCRIPT = 'document.dir = "rtl"';
const APP_PAGE = `<script>${INLINE_SCRIPT}</script>`;
const SCRIPT = '/_expo/static/js/web/index-0123abcd.js';
const FILES = {
  'web/index.html': APP_PAGE,
  'web/sw.js': 'worker',
  'web/assets/node_modules/@fonts/Amiri Quran.0123abcd.ttf': 'font',
  [`web${SCRIPT}`]: 'script',
  [`web${SCRIPT}.br`]: brotliCompressSync('script'),
  [`web${SCRIPT}.gz`]: gzipSync('script'),
  'admin/index.html': 'admin page',
  'cli.js': 'not for the web',
};

const distDir = mkdtempSync(join(tmpdir(), 'deaf-quran-'));
let server: TestServer;
beforeAll(async () => {
  for (const [name, content] of Object.entries(FILES)) {
    mkdirSync(dirname(join(distDir, name)), { recursive: true });
    writeFileSync(join(distDir, name), content);
  }
  server = await startTestServer({ distDir, env: { SENTRY_ORIGIN: 'https://key@sentry.example.org/1' } });
});
afterAll(async () => {
  await server.close();
  rmSync(distDir, { recursive: true });
});

const get = (path: string, headers = {}) => server.call('GET', path, { headers });

test.each(['/', '/quran/2/255', '/quran/2/2.5', '/search?q=a.b', '/adhkar/morning/', '/administration'])(
  '%s opens the app, and is checked for a newer version each time',
  async (link) => {
    expect(await get(link)).toMatchObject({
      status: 200,
      body: APP_PAGE,
      headers: { 'cache-control': 'no-cache' },
    });
  },
);

test.each(['/admin', '/admin/', '/admin/tickets'])('%s opens the admin screen', async (link) => {
  expect((await get(link)).body).toBe('admin page');
});

test.each([
  '/api',
  '/api/nothing',
  '/missing.png',
  '/assets/gone',
  '/_expo/static/gone.js',
  '/admin/assets/gone.js',
])('%s is not found, and that is not cached', async (path) => {
  const missing = { status: 404, body: { code: 'not_found' }, headers: { 'cache-control': 'no-store' } };
  expect(await get(path)).toMatchObject(missing);
});

test.each([
  '/..%2fcli.js',
  '/assets/..%2f..%2fcli.js',
  '/admin/..%5ccli.js',
  '/%00.js',
  '/%zz.js',
  '/%25zz.js',
])('%s is refused', async (path) => {
  const { status, body } = await get(path);
  expect([400, 403, 404]).toContain(status);
  expect(Object.keys(body)).toEqual(['code', 'message']);
});

test('a hashed file is kept for good, and sent in the best encoding that the browser takes', async () => {
  for (const [accepted, sent] of [
    ['gzip, deflate, br', 'br'],
    ['gzip, deflate', 'gzip'],
    ['identity', undefined],
  ]) {
    const { headers } = await get(SCRIPT, { 'accept-encoding': accepted });
    expect(headers['content-encoding']).toBe(sent);
    expect(headers['content-type']).toContain('javascript');
    expect(headers['cache-control']).toContain('immutable');
    expect(headers.vary).toMatch(/accept-encoding/i);
  }
  expect((await get('/assets/node_modules/@fonts/Amiri%20Quran.0123abcd.ttf')).body).toBe('font');
});

test('the service worker is revalidated', async () => {
  const { headers } = await get('/sw.js');
  expect(headers['cache-control']).toBe('no-cache');
  expect((await get('/sw.js', { 'if-none-match': headers.etag })).status).toBe(304);
});

test("the policy allows the page's own script and blob video, and does not force https", async () => {
  for (const path of ['/', '/admin', '/delete-account']) {
    const { headers } = await get(path);
    const policy = String(headers['content-security-policy']).split(';');
    const hash = createHash('sha256').update(INLINE_SCRIPT).digest('base64');
    expect(policy).toContain(`script-src 'self' 'sha256-${hash}'`);
    expect(policy).toContain("media-src 'self' blob:");
    expect(policy).toContain("connect-src 'self' blob: https://sentry.example.org");
    expect(policy).not.toContain('upgrade-insecure-requests');
    expect(headers).toMatchObject({ 'x-content-type-options': 'nosniff', 'x-frame-options': 'DENY' });
  }
});
