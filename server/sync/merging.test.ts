// What the push routes keep, refuse and answer.
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { BUNDLED_ADHKAR } from '@deaf-quran/core/adhkar/bundled';
import { changesSchema, type Favorite } from '@deaf-quran/core/api/sync';
import { DEFAULT_SETTINGS } from '@deaf-quran/core/sync/settings';

import { ALL_REFS, favorite } from '../testing/favorites';
import { startTestServer, type TestServer, type TestUser } from '../testing/testServer';

const NOW = Date.parse('2026-03-01T12:00:00Z');
const at = (offset: number) => new Date(NOW + offset).toISOString();

let server: TestServer;
let user: TestUser;
beforeAll(async () => void (server = await startTestServer({ now: NOW })));
beforeEach(async () => void (user = await server.signUp()));
afterAll(() => server.close());

const put = (path: string, body: unknown) => server.call('PUT', `/api${path}`, { token: user.token, body });
const get = async (path: string, as = user) => (await server.call('GET', `/api${path}`, as)).body;
const push = async (...favorites: Favorite[]) => (await put('/favorites', { favorites })).body.favorites;

test('one ayah is one favorite: the latest version wins, and its tombstone stays', async () => {
  const [first, second] = [favorite('2:255', NOW - 3000), favorite('2:255', NOW - 2000)];
  const removed = { ...second, updatedAt: at(-1000), deleted: true };
  expect(await push(first)).toEqual([first]);
  expect(await push(second)).toEqual([second]);
  expect(await push(removed)).toEqual([removed]);
  expect(await push(first)).toEqual([removed]);
  expect(await get('/favorites')).toEqual({ favorites: [removed] });
});

test('a key repeated in one batch is merged, and a tie goes to the deletion', async () => {
  const [kept, removed] = [favorite('1:1', NOW), favorite('1:1', NOW, { deleted: true })];
  expect(await push(kept, removed, kept)).toEqual([removed, removed, removed]);
});

test('a refused favorite does not block the rest', async () => {
  const dhikr = favorite(BUNDLED_ADHKAR[0]?.id ?? '', NOW, { kind: 'dhikr' });
  const nearlyAhead = favorite('1:2', NOW + 5 * 60_000);
  const answers = await push(
    favorite('1:8', NOW),
    favorite('02:255', NOW),
    favorite('no-such-dhikr', NOW, { kind: 'dhikr' }),
    favorite('1:1', NOW + 5 * 60_000 + 1),
    favorite('1:3', NOW, { createdAt: '9999-12-31T23:59:59-23:00' }),
    dhikr,
    nearlyAhead,
  );
  const codes = ['unknown_ref', 'unknown_ref', 'unknown_ref', 'stamp_ahead', 'invalid_value'];
  expect(answers).toMatchObject([...codes.map((code) => ({ refused: { code } })), dhikr, nearlyAhead]);
  expect((await get('/favorites')).favorites).toHaveLength(2);
});

test('times with an offset are answered in UTC', async () => {
  const [row] = await push(favorite('1:1', NOW, { updatedAt: '2026-03-01T15:00:00+03:00' }));
  expect(row.updatedAt).toBe(at(0));
});

test('a batch holds 1,000, and all 6,236 come back in one compressed answer', async () => {
  const all = ALL_REFS.map((ref) => favorite(ref, NOW));
  expect(await put('/favorites', { favorites: all.slice(0, 1001) })).toMatchObject({ status: 400 });
  expect(await push()).toEqual([]);
  for (let from = 0; from < all.length; from += 1000) await push(...all.slice(from, from + 1000));
  expect(changesSchema.parse(await get('/changes')).favorites).toHaveLength(6236);

  const packed = await server.app.inject({
    url: '/api/changes',
    headers: { authorization: `Bearer ${user.token}`, 'accept-encoding': 'gzip' },
  });
  expect(packed.headers['content-encoding']).toBe('gzip');
  expect(packed.rawPayload.length).toBeLessThan(200_000);
});

test('the position is one record, and must be a real ayah', async () => {
  const [later, earlier] = [
    { surah: 18, ayah: 10, updatedAt: at(0) },
    { surah: 2, ayah: 255, updatedAt: at(-1) },
  ];
  expect(await get('/position')).toBeNull();
  expect((await put('/position', later)).body).toEqual(later);
  expect((await put('/position', earlier)).body).toEqual(later);
  expect((await put('/position', { surah: 1, ayah: 8, updatedAt: at(1) })).body.code).toBe('invalid_value');
  expect(await put('/position', { ...earlier, updatedAt: at(3_600_000) })).toMatchObject({
    status: 400,
    body: { code: 'stamp_ahead' },
  });
  expect(await get('/position')).toEqual(later);
});

test('each setting merges and is refused on its own', async () => {
  const fontSize = { value: 36, updatedAt: at(0) };
  const asrSchool = { value: 'hanafi', updatedAt: at(-5000) };
  await put('/settings', { settings: { fontSize } });
  const { body } = await put('/settings', {
    settings: {
      fontSize: { value: 20, updatedAt: at(-5000) },
      asrSchool,
      adhkarFontSize: { value: 99, updatedAt: at(0) },
      toString: { value: 1, updatedAt: at(0) },
      fajrAlert: { value: true, updatedAt: at(3_600_000) },
    },
  });
  expect(body.settings).toMatchObject({
    fontSize,
    asrSchool,
    adhkarFontSize: { refused: { code: 'invalid_value' } },
    toString: { refused: { code: 'unknown_field' } },
    fajrAlert: { refused: { code: 'stamp_ahead' } },
  });
  expect(await get('/settings')).toEqual({ settings: { fontSize, asrSchool } });
});

test('the server takes every setting that the app has', async () => {
  const settings = Object.fromEntries(
    Object.entries(DEFAULT_SETTINGS).map(([name, value]) => [name, { value, updatedAt: at(0) }]),
  );
  expect((await put('/settings', { settings })).body).toEqual({ settings });
});

test('the profile takes a name and a sign language, and nothing else', async () => {
  const stamped = (value: unknown) => ({ value, updatedAt: at(1) });
  const profile = { displayName: stamped('مريم'), signDialect: stamped('sdl'), isAdmin: stamped(true) };
  await put('/profile', { profile });
  expect(await get('/profile')).toEqual({
    userId: user.id,
    email: user.email,
    displayName: 'مريم',
    signDialect: 'sdl',
    isAdmin: false,
  });
});

test("no route gives one user another's data, and none serves a guest", async () => {
  const mine = favorite('2:255', NOW);
  await push(mine);
  await put('/position', { surah: 2, ayah: 1, updatedAt: at(0) });
  await put('/settings', { settings: { fontSize: { value: 36, updatedAt: at(0) } } });
  const stranger = await server.signUp();
  const body = { favorites: [{ ...mine, updatedAt: at(1), deleted: true }] };
  const myCursor = (await get('/changes')).cursor.replace(/\d+$/, '0');
  expect(await get(`/changes?since=${myCursor}`, stranger)).toMatchObject({ favorites: [], position: null });
  expect(await get('/settings', stranger)).toEqual({ settings: {} });
  await server.call('PUT', '/api/favorites', { ...stranger, body });
  expect(await get('/favorites')).toEqual({ favorites: [mine] });

  for (const path of ['favorites', 'position', 'settings', 'profile']) {
    for (const method of ['GET', 'PUT'] as const) {
      expect((await server.call(method, `/api/${path}`)).body.code).toBe('signed_out');
    }
  }
});
