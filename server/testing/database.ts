// A scratch PostgreSQL database for each test server, when TEST_DATABASE_URL is set.
import { randomUUID } from 'node:crypto';

import pg from 'pg';

export const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL || undefined;

export interface ScratchDatabase {
  url: string;
  drop(): Promise<void>;
}

async function administer(statement: string): Promise<void> {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Gives nothing when the tests run on SQLite. */
export async function scratchDatabase(): Promise<ScratchDatabase | undefined> {
  if (!TEST_DATABASE_URL) return undefined;
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(TEST_DATABASE_URL);
  url.pathname = name;
  return { url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}
