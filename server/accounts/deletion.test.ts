// The export of a user's data, and its deletion from the app and from the web page.
import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { favorite } from '../testing/favorites';
import { pollsOpened } from '../testing/polls';
import { PASSWORD, startTestServer, type TestServer, type TestUser } from '../testing/testServer';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

async function userWithData(ref: string, message: string): Promise<TestUser> {
  const user = await server.signUp();
  const updatedAt = new Date().toISOString();
  const writes = [
    ['POST', '/api/auth/signin', user],
    ['PUT', '/api/favorites', { favorites: [favorite(ref)] }],
    ['PUT', '/api/position', { surah: 18, ayah: 10, updatedAt }],
    ['PUT', '/api/settings', { settings: { fontSize: { value: 36, updatedAt } } }],
    ['POST', '/api/billing/verify', { store: 'local', receipt: randomUUID() }],
    ['POST', '/api/tickets', { id: randomUUID(), message }],
  ] as const;
  for (const [method, path, body] of writes) {
    expect((await server.call(method, path, { token: user.token, body })).status, path).toBeLessThan(300);
  }
  return user;
}

/** Every row of every table, whichever subject owns it. */
async function wholeDatabase(): Promise<string> {
  const { db } = server.context;
  const rows = [];
  for (const { name } of await db.introspection.getTables()) {
    rows.push((await sql`select * from ${sql.id(name)}`.execute(db)).rows);
  }
  return JSON.stringify(rows);
}

const postForm = (fields: Record<string, string>) =>
  server.call('POST', '/delete-account?lang=en', {
    body: String(new URLSearchParams(fields)),
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
  });

test("the export holds all of the user's data, no secret, and nothing of anyone else's", async () => {
  const [user, stranger] = [
    await userWithData('2:255', 'my question'),
    await userWithData('36:12', 'their question'),
  ];
  const { body } = await server.call('GET', '/api/account/export', user);
  expect(body).toMatchObject({
    profile: { userId: user.id, email: user.email, displayName: 'Maryam' },
    devices: [{}, {}],
    favorites: [{ ref: '2:255' }],
    position: { surah: 18, ayah: 10 },
    settings: { fontSize: { value: 36 } },
    subscriptions: [{ source: 'local' }],
    tickets: [{ message: 'my question' }],
  });
  for (const absent of ['argon2', user.token, stranger.id, '"36:12"', 'their question']) {
    expect(JSON.stringify(body)).not.toContain(absent);
  }
});

test('deletion leaves no trace of the user in any table, and spares others', async () => {
  const [user, stranger] = [
    await userWithData('1:1', 'a private matter'),
    await userWithData('1:2', 'still here'),
  ];
  const remove = (password: string) => server.call('DELETE', '/api/account', { ...user, body: { password } });
  expect(await remove('not it')).toMatchObject({ status: 403, body: { code: 'wrong_password' } });
  expect(await wholeDatabase()).toContain('a private matter');

  expect((await remove(PASSWORD)).status).toBe(200);
  const left = await wholeDatabase();
  for (const trace of [user.id, user.email, 'a private matter']) expect(left).not.toContain(trace);
  expect(left).toContain('still here');
  expect((await server.call('GET', '/api/favorites', user)).status).toBe(401);
  expect((await server.call('GET', '/api/favorites', stranger)).body.favorites).toHaveLength(1);

  const reborn = await server.signUp({ email: user.email });
  expect((await server.call('GET', '/api/favorites', reborn)).body.favorites).toEqual([]);
});

test('every device of a deleted account is told so, and one that was signed out before is not', async () => {
  const user = await server.signUp();
  const [waiting, away, gone] = await Promise.all([1, 2, 3].map(() => server.signInAgain(user)));
  await server.call('POST', '/api/auth/signout', gone);
  const { cursor } = (await server.call('GET', '/api/changes', waiting)).body;
  const opened = pollsOpened(server);
  const poll = server.call('GET', `/api/changes?since=${cursor}&wait=30`, waiting);
  await opened;

  await postForm({ email: user.email, password: PASSWORD, sure: 'on' });
  for (const answer of [await poll, await server.call('GET', '/api/entitlement', away)]) {
    expect(answer).toMatchObject({ status: 401, body: { code: 'account_deleted' } });
  }
  expect((await server.call('GET', '/api/changes', gone)).body.code).toBe('signed_out');
});

test("the web page follows the browser's language, and can be switched", async () => {
  const page = async (path: string, language: string) =>
    (await server.call('GET', path, { headers: { 'accept-language': language } })).body;
  expect(await page('/delete-account', 'ar-SA,en')).toContain('<html lang="ar" dir="rtl">');
  expect(await page('/delete-account', 'fr')).toContain('<html lang="en" dir="ltr">');
  expect(await page('/delete-account?lang=ar', 'en')).toContain('حذف الحساب');
});

test('the web page deletes only with the right password and a tick, and typed text stays text', async () => {
  const user = await server.signUp();
  const { email, password } = user;
  const wrong = await postForm({ email, password: 'not it', sure: 'on' });
  expect(wrong.body).toContain('The email or the password is wrong');
  expect(wrong.body).toContain(`value="${email}"`);
  expect((await postForm({ email: '"><script>', password, sure: 'on' })).body).not.toContain('<script>');
  expect((await postForm({ email, password })).body).toContain('Tick the box');
  expect((await server.call('GET', '/api/profile', user)).status).toBe(200);

  expect((await postForm({ email: email.toUpperCase(), password, sure: 'on' })).body).toContain(
    'are deleted',
  );
  expect((await server.call('GET', '/api/profile', user)).status).toBe(401);
});
