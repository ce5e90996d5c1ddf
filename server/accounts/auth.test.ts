// Signing up, in and out; sessions and devices; changing the password.
import { afterAll, beforeAll, expect, test } from 'vitest';

import { PASSWORD, startTestServer, type TestServer } from '../testing/testServer';

const DAY = 24 * 3_600_000;

let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ mode: 'serve' })));
afterAll(() => server.close());

const signUp = (body: object) =>
  server.call('POST', '/api/auth/signup', { body: { password: PASSWORD, displayName: 'Maryam', ...body } });
const signIn = (email: string, password: string, headers = {}) =>
  server.call('POST', '/api/auth/signin', { body: { email, password }, headers });
const statusOf = async (token: string) => (await server.call('GET', '/api/profile', { token })).status;

test('an email is the same in any letter case, and with stray spaces or direction marks', async () => {
  const made = await signUp({ email: ' Maryam1@Example.ORG ', displayName: '  مريم   علي ' });
  expect(made.body.user).toMatchObject({
    email: 'maryam1@example.org',
    displayName: 'مريم علي',
    isAdmin: false,
  });
  const again = await signIn('\u200fMARYAM١@example. org\n', PASSWORD);
  expect(again.body.user).toEqual(made.body.user);
  expect(again.body.token).not.toBe(made.body.token);
  expect(await signUp({ email: 'maryam1@EXAMPLE.org' })).toMatchObject({
    status: 409,
    body: { code: 'email_taken' },
  });
});

test('two sign-ups at once for one email make one account', async () => {
  const answers = await Promise.all([1, 2].map(() => signUp({ email: 'twice@example.org' })));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test.each([
  { email: 'no-at-sign' },
  { email: 'a@b' },
  { email: 'a@b.org,c@d.org' },
  { password: 'short' },
  { password: 'x'.repeat(257) },
  { displayName: '' },
  { displayName: ' \u200b\u200f ' },
  { displayName: 'م'.repeat(41) },
])('sign-up refuses %j and names the field', async (bad) => {
  const { status, body } = await signUp({ email: 'bad@example.org', ...bad });
  expect([status, body.code]).toEqual([400, 'invalid_input']);
  expect(body.message).toContain(Object.keys(bad)[0]);
});

test('a name is counted in characters, and sign-up cannot ask for admin', async () => {
  const { body } = await signUp({ email: 'signs@example.org', displayName: '🤟'.repeat(40), isAdmin: true });
  expect(body.user).toMatchObject({ displayName: '🤟'.repeat(40), isAdmin: false });
});

test('a password matches however its letters were composed, and keeps its spaces', async () => {
  await signUp({ email: 'composed@example.org', password: ' \u0623حمد secret ' });
  expect((await signIn('composed@example.org', ' \u0627\u0654حمد secret ')).status).toBe(200);
  expect((await signIn('composed@example.org', '\u0623حمد secret')).status).toBe(401);
});

test('the database holds an Argon2id hash, and no token', async () => {
  const { token, user } = (await signUp({ email: 'stored@example.org' })).body;
  const rows = await server.context.db
    .selectFrom('users')
    .innerJoin('sessions', 'sessions.userId', 'users.id')
    .selectAll()
    .where('users.id', '=', user.id)
    .execute();
  expect(rows[0]?.passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  expect(JSON.stringify(rows)).not.toContain(token);
});

test('a wrong password and an unknown email get the same answer', async () => {
  const { email } = await server.signUp();
  const [wrong, unknown] = [await signIn(email, 'not it'), await signIn('nobody@example.org', 'not it')];
  expect([wrong.status, wrong.body.code]).toEqual([401, 'wrong_credentials']);
  expect([unknown.status, unknown.body]).toEqual([wrong.status, wrong.body]);
});

test('signing out ends that session only', async () => {
  const phone = await server.signUp();
  const tablet = await server.signInAgain(phone);
  await server.call('POST', '/api/auth/signout', {
    token: phone.token,
    headers: { 'content-type': 'application/json' },
  });
  expect([await statusOf(phone.token), await statusOf(tablet.token)]).toEqual([401, 200]);
});

test('a session lasts while it is used, and ends after 180 idle days', async () => {
  const used = await server.signUp();
  const idle = await server.signInAgain(used);
  for (let visit = 0; visit < 2; visit++) {
    server.clock.advance(100 * DAY);
    expect(await statusOf(used.token)).toBe(200);
  }
  expect(await statusOf(idle.token)).toBe(401);
  expect((await server.call('GET', '/api/devices', used)).body.devices).toHaveLength(1);
  await server.context.jobs.runDue();
  expect(await server.context.db.selectFrom('sessions').select('userId').execute()).toEqual([
    { userId: used.id },
  ]);
});

test("a user lists their devices and signs one out, but never another user's", async () => {
  const [user, stranger] = [await server.signUp(), await server.signUp()];
  const agent = 'Mozilla/5.0 (Linux; Android 14) AppleWebKit/537.36 Chrome/130.0 Mobile Safari/537.36';
  const { token } = (await signIn(user.email, PASSWORD, { 'user-agent': agent })).body;
  const { devices } = (await server.call('GET', '/api/devices', user)).body;
  expect(devices).toMatchObject([
    { name: 'Chrome · Android', current: false },
    { name: 'Test phone', current: true },
  ]);
  const path = `/api/devices/${devices[0].id}`;
  expect((await server.call('DELETE', path, stranger)).status).toBe(404);
  expect(await statusOf(token)).toBe(200);
  expect((await server.call('DELETE', path, user)).status).toBe(200);
  expect([await statusOf(token), await statusOf(user.token)]).toEqual([401, 200]);
});

test('the 101st session ends the one unused for longest', async () => {
  const oldest = await server.signUp();
  server.clock.advance(1000);
  const second = await server.signInAgain(oldest);
  for (let count = 0; count < 99; count++) await server.signInAgain(oldest);
  expect([await statusOf(oldest.token), await statusOf(second.token)]).toEqual([401, 200]);
});

test('changing the password ends the other sessions, and a wrong one is not a 401', async () => {
  const user = await server.signUp();
  const other = await server.signInAgain(user);
  const change = (currentPassword: string) =>
    server.call('PUT', '/api/auth/password', {
      ...user,
      body: { currentPassword, password: 'the new password' },
    });
  expect(await change('not it')).toMatchObject({ status: 403, body: { code: 'wrong_password' } });
  expect(await statusOf(other.token)).toBe(200);
  expect((await change(PASSWORD)).status).toBe(200);
  expect([await statusOf(user.token), await statusOf(other.token)]).toEqual([200, 401]);
  expect((await signIn(user.email, PASSWORD)).status).toBe(401);
  expect((await signIn(user.email, 'the new password')).status).toBe(200);
});
