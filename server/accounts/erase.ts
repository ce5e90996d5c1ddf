// Removes an account from the database, for its deletion and again after a restore.

import { hashOf } from '../database/hash';
import type { Db } from '../database/schema';

/** Every table that holds the user's rows follows by cascade. */
export async function eraseUser(trx: Db, userId: string): Promise<void> {
  const columns = ['tokenHash', 'lastUsedAt'] as const;
  await trx
    .insertInto('deletedSessions')
    .columns(columns)
    .expression(trx.selectFrom('sessions').select(columns).where('userId', '=', userId))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await trx
    .insertInto('deletedUsers')
    .values({ idHash: hashOf(userId) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await trx.deleteFrom('users').where('id', '=', userId).execute();
}
