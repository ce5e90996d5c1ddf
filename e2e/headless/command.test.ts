// The built command as an operator meets it: help, start-up errors, the first administrator, and stopping.
import { once } from 'node:events';
import { readdirSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { serverSettings } from '../../server/settings';
import { callAt, CREDENTIALS, signInAt, signUpAt } from '../../server/testing/http';
import { scratchFolder } from '../../server/testing/scratch';
import { runCommand, runServer } from '../support/command';

function expectOneLine({ code, stderr }: Awaited<ReturnType<typeof runCommand>>, words: RegExp): void {
  expect(stderr).toMatch(words);
  expect(stderr).toMatch(/^deaf-quran: .*\n$/);
  expect(code).toBe(1);
}

test('--help explains each command and each setting', async () => {
  const { code, stdout } = await runCommand(['--help']);
  expect(code).toBe(0);
  for (const name of ['demo', 'serve', 'admin', 'backup', 'restore']) {
    expect(stdout).toMatch(new RegExp(`^  ${name} .* {2}[a-z]+ `, 'm'));
  }
  for (const name of [...Object.keys(serverSettings.shape), 'APPLE_KEY_FILE']) {
    expect(stdout).toMatch(new RegExp(`^  ${name}\\n {6}\\S`, 'm'));
  }
});

test('bad settings are all named, none is repeated, and nothing is made', async () => {
  const DATA_DIR = scratchFolder();
  const bad = { PORT: 'eighty', DATABASE_URL: 'mysql://me:secret@db/x', TRUST_PROXY: 'yes' };
  const result = await runCommand(['serve'], { DATA_DIR, ...bad });
  expectOneLine(result, /Bad setting PORT: .*DATABASE_URL: .*TRUST_PROXY: /);
  expect(result.stderr).not.toContain('secret');
  expect(readdirSync(DATA_DIR)).toEqual([]);
});

test('a data folder that cannot be written, or that holds no database, gets one line', async () => {
  const DATA_DIR = scratchFolder();
  const file = join(DATA_DIR, 'deaf-quran.sqlite');
  writeFileSync(file, 'This is a text file that is long enough to hold a header. '.repeat(9));
  const [unwritable, garbled] = await Promise.all([
    runCommand(['demo'], { DATA_DIR: join(file, 'inside') }),
    runCommand(['serve'], { DATA_DIR }),
  ]);
  expectOneLine(unwritable, /Cannot write to .*Set DATA_DIR/);
  expectOneLine(garbled, /Cannot open the database .*not a database/);
});

test('demo prints a random admin password, and a second demo on its port leaves it working', async () => {
  const DATA_DIR = scratchFolder();
  const demo = await runServer('demo', { DATA_DIR });
  const [, email, password] = /Admin email: (\S+)\nAdmin password: (\w{20})\n/.exec(demo.output()) ?? [];
  expectOneLine(await runCommand(['demo'], { DATA_DIR, PORT: String(demo.port) }), /Port \d+ is in use/);
  expect((await signInAt(demo.url, { email, password })).body.user.isAdmin).toBe(true);
});

test('admin works beside a running server, and takes an account back from whoever signed up first', async () => {
  const env = { DATA_DIR: scratchFolder() };
  const { url } = await runServer('serve', env);
  const squatter = await signUpAt(url);
  const [made, chosen] = await Promise.all([
    runCommand(['admin', ` ${CREDENTIALS.email.toUpperCase()}`], env),
    runCommand(['admin', 'huda@example.org', '--password-stdin'], env, 'her own password\n'),
  ]);
  const password = /^Password: (\S+)$/m.exec(made.stdout)?.[1];
  expect((await signInAt(url, { password })).body.user.isAdmin).toBe(true);
  expect((await signInAt(url)).status).toBe(401);
  expect((await callAt(url, 'GET', '/api/profile', { token: squatter })).status).toBe(401);

  expect(chosen.stdout).not.toContain('her own password');
  expect((await signInAt(url, { email: 'huda@example.org', password: 'her own password' })).status).toBe(200);
});

test('SIGTERM answers an open poll and ends the server, even with a stalled client', async () => {
  const DATA_DIR = scratchFolder();
  const server = await runServer('serve', { DATA_DIR });
  const token = await signUpAt(server.url);
  const { cursor } = (await callAt(server.url, 'GET', '/api/changes', { token })).body;
  const stalled = connect(server.port, '127.0.0.1').on('error', () => {});
  await once(stalled, 'connect');
  stalled.write(
    'POST /api/auth/signin HTTP/1.1\r\nhost: a\r\ncontent-type: application/json\r\ncontent-length: 9\r\n\r\n{',
  );
  // The one poll too many is refused only once the others are open.
  const polls = Array.from({ length: 17 }, () =>
    callAt(server.url, 'GET', `/api/changes?since=${cursor}&wait=30`, { token }),
  );
  expect((await Promise.race(polls)).status).toBe(429);

  await server.stop('SIGTERM');
  expect((await Promise.all(polls)).filter(({ status }) => status === 200)).toHaveLength(16);
  // SQLite removes its write-ahead log only when it is closed properly.
  expect(readdirSync(DATA_DIR).filter((name) => name.endsWith('-wal'))).toEqual([]);
});
