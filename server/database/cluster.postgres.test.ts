// Two servers on one PostgreSQL, also through an outage.
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';

import { favorite, refsOf } from '../testing/favorites';
import { pollsOpened } from '../testing/polls';
import { relayTo } from '../testing/relay';
import { scratchInstallation, serverForTest } from '../testing/scratch';
import type { TestServer, TestUser } from '../testing/testServer';

async function twoServers() {
  const installation = await scratchInstallation();
  const relay = await relayTo(installation.DATABASE_URL);
  const env = { ...installation, DATABASE_URL: relay.url, LOG_LEVEL: 'silent' };
  // Together, so that both try to migrate the empty database.
  const [one, two] = await Promise.all([serverForTest({ env }), serverForTest({ env })]);
  return { one, two, relay, installation, user: await one.signUp() };
}

async function openPoll(server: TestServer, user: TestUser) {
  const { cursor } = (await server.call('GET', '/api/changes', user)).body;
  const opened = pollsOpened(server);
  const answer = server.call('GET', `/api/changes?since=${cursor}&wait=30`, user);
  await opened;
  return { answer };
}

const push = (server: TestServer, user: TestUser, ref: string) =>
  server.call('PUT', '/api/favorites', { ...user, body: { favorites: [favorite(ref)] } });

/** A poll looks once more when its wait runs out, so only a wake-up proves that the other server was heard. */
function wakeUps(server: TestServer, user: TestUser) {
  const wake = vi.fn();
  server.context.feed.subscribe(user.id, wake);
  return wake;
}

test('a write or a sign-out on one server wakes a poll on the other', async () => {
  const { one, two, user } = await twoServers();
  const woken = wakeUps(two, user);
  const first = await openPoll(two, user);
  await push(one, user, '2:255');
  expect(refsOf((await first.answer).body.favorites)).toEqual(['2:255']);
  await vi.waitFor(() => expect(woken).toHaveBeenCalledTimes(1), 10_000);

  const second = await openPoll(two, user);
  await one.call('POST', '/api/auth/signout', user);
  expect((await second.answer).status).toBe(401);
});

test('the servers share their keys and their count of guesses, and take turns at a job', async () => {
  const { one, two, user } = await twoServers();
  expect(one.context.keyFor('links')).toEqual(two.context.keyFor('links'));
  const body = { email: user.email, password: 'guess' };
  for (let guess = 0; guess < 10; guess++) await one.call('POST', '/api/auth/signin', { body });
  expect((await two.call('POST', '/api/auth/signin', { body })).status).toBe(429);

  const job = vi.fn(async () => {});
  for (const { context } of [one, two]) context.jobs.add('test', 60_000, job);
  await Promise.all([one.context.jobs.runDue(), two.context.jobs.runDue()]);
  expect(job).toHaveBeenCalledTimes(1);
});

test('an outage gets 503, never 401, and a poll left open receives what was written meanwhile', async () => {
  const { one, two, relay, installation, user } = await twoServers();
  const unaffected = await serverForTest({ env: installation });
  const { answer } = await openPoll(two, user);
  const woken = wakeUps(two, user);

  relay.stop();
  for (const refused of [await push(one, user, '1:1'), await two.call('GET', '/api/health')]) {
    expect(refused).toMatchObject({ status: 503, body: { code: 'unavailable' } });
  }
  await push(unaffected, user, '2:255');
  await relay.start();

  expect(refsOf((await answer).body.favorites)).toEqual(['2:255']);
  expect(woken).toHaveBeenCalled();
  expect((await push(one, user, '1:1')).status).toBe(200);
});

test('when PostgreSQL ends every connection, as at a restart, the servers go on', async () => {
  const { one, two, user } = await twoServers();
  const woken = wakeUps(two, user);
  const cut = one.context.db.transaction().execute(async (trx) => {
    await trx.deleteFrom('users').execute();
    await sql`select pg_terminate_backend(pid) from (
      select pid from pg_stat_activity where datname = current_database() order by pid = pg_backend_pid()
    ) connections`.execute(trx);
  });
  await expect(cut).rejects.toThrow(/terminat/);
  await vi.waitFor(() => expect(woken).toHaveBeenCalledTimes(1), 30_000);

  expect((await push(one, user, '1:1')).status).toBe(200);
  await vi.waitFor(() => expect(woken).toHaveBeenCalledTimes(2), 30_000);
});
