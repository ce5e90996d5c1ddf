// A sample data folder from each release, with what that release answered from it.
import { createHash } from 'node:crypto';
import { fileURLToPath } from 'node:url';

import { sql } from 'kysely';

import type { Db } from '../database/schema';

export const FIXTURES = fileURLToPath(new URL('fixtures', import.meta.url));

export interface Fixture {
  now: number;
  signIn: { email: string; password: string };
  rows: Record<string, number>;
  readings: { path: string; headers: Record<string, string>; body: object }[];
  /** A signed link to a Pro video. */
  video: { link: string; sha256: string };
}

export const sha256 = (bytes: Buffer) => createHash('sha256').update(bytes).digest('hex');

/** The number of rows in each table that has any. */
export async function countRows(db: Db): Promise<Record<string, number>> {
  const counts: Record<string, number> = {};
  for (const { name } of await db.introspection.getTables()) {
    const { rows } = await sql`select 1 from ${sql.id(name)}`.execute(db);
    if (rows.length > 0) counts[name] = rows.length;
  }
  return counts;
}
