// How any write joins a user's stream of changes.
import type { Topic } from '@deaf-quran/core/api/sync';

import type { Context } from '../context';
import type { Db } from '../database/schema';

import type { SyncTables } from './tables';

/**
 * Takes the user's next change number, or nothing if the account is gone. This locks the user's row until
 * the transaction ends, so numbers commit in order and a cursor never passes a row that is still to come.
 */
export async function nextChange(trx: Db, userId: string): Promise<number | undefined> {
  const user = await trx
    .updateTable('users')
    .set((row) => ({ lastChange: row('lastChange', '+', 1) }))
    .where('id', '=', userId)
    .returning('lastChange')
    .executeTakeFirst();
  return user?.lastChange;
}

export async function writeFields(trx: Db, rows: SyncTables['fields'][]): Promise<void> {
  await trx
    .insertInto('fields')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(['userId', 'area', 'name']).doUpdateSet((row) => ({
        value: row.ref('excluded.value'),
        updatedAt: row.ref('excluded.updatedAt'),
        change: row.ref('excluded.change'),
      })),
    )
    .execute();
}

/** Tells the user's devices to fetch a topic again. `trx` must be the transaction that changes it. */
export async function touch(context: Context, trx: Db, userId: string, topic: Topic): Promise<void> {
  const change = await nextChange(trx, userId);
  if (change === undefined) return;
  await writeFields(trx, [
    { userId, area: 'touched', name: topic, value: 'null', updatedAt: context.now(), change },
  ]);
  await context.feed.announce(trx, userId);
}
