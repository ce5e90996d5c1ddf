// Facts about the installation itself, which all its servers share.
import { randomBytes } from 'node:crypto';

import type { Migration } from 'kysely';

import type { Db } from './schema';

export interface MetaTables {
  meta: { name: 'installation' | 'mode' | 'secret' | 'epoch'; value: string };
  jobs: { name: string; startedAt: number };
}

export const metaMigration: Migration = {
  async up(db) {
    await db.schema
      .createTable('meta')
      .addColumn('name', 'text', (column) => column.primaryKey())
      .addColumn('value', 'text', (column) => column.notNull())
      .execute();
    await db.schema
      .createTable('jobs')
      .addColumn('name', 'text', (column) => column.primaryKey())
      .addColumn('startedAt', 'bigint', (column) => column.notNull())
      .execute();
  },
};

export const randomHex = (bytes: number) => randomBytes(bytes).toString('hex');

/** Gives the stored value, which is `first` unless one was stored before. */
export async function settleMeta(db: Db, name: MetaTables['meta']['name'], first: string): Promise<string> {
  const read = db.selectFrom('meta').select('value').where('name', '=', name);
  const stored = await read.executeTakeFirst();
  if (stored) return stored.value;
  await db
    .insertInto('meta')
    .values({ name, value: first })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return (await read.executeTakeFirstOrThrow()).value;
}
