// Every release opens, whole, the data folder that each earlier release wrote.
import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { countRows, type Fixture, FIXTURES, sha256 } from '../testing/fixtures';
import { scratchFolder, serverForTest } from '../testing/scratch';

import type { Db } from './schema';

const schemaOf = async (db: Db) =>
  (await sql`select name, sql from sqlite_master order by name`.execute(db)).rows;

test.each(readdirSync(FIXTURES))('the data folder of release %s opens whole', async (release) => {
  const fixture: Fixture = JSON.parse(readFileSync(join(FIXTURES, release, 'expected.json'), 'utf8'));
  const DATA_DIR = scratchFolder();
  cpSync(join(FIXTURES, release, 'data'), DATA_DIR, { recursive: true });
  const server = await serverForTest({ env: { DATA_DIR, DATABASE_URL: '' }, now: fixture.now });

  expect(await countRows(server.context.db)).toMatchObject(fixture.rows);
  for (const { path, headers, body } of fixture.readings) {
    expect((await server.call('GET', path, { headers })).body, path).toMatchObject(body);
  }
  expect(sha256((await server.call('GET', fixture.video.link)).bytes)).toBe(fixture.video.sha256);
  expect((await server.call('POST', '/api/auth/signin', { body: fixture.signIn })).status).toBe(200);

  // This fails when a released migration is edited, where a new one was needed.
  const fresh = await serverForTest({ env: { DATABASE_URL: '' } });
  expect(await schemaOf(server.context.db)).toEqual(await schemaOf(fresh.context.db));
});
