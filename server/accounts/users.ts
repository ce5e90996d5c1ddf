// Creates accounts.
import { randomUUID } from 'node:crypto';

import type { Context } from '../context';
import type { Db } from '../database/schema';
import { writeFields } from '../sync/writes';

interface NewUser {
  email: string;
  passwordHash: string;
  displayName: string;
  isAdmin: boolean;
}

/** Gives the new user's id, or nothing if the address has an account. */
export async function createUser(context: Context, trx: Db, user: NewUser): Promise<string | undefined> {
  const { email, passwordHash, displayName, isAdmin } = user;
  const now = context.now();
  const created = await trx
    .insertInto('users')
    .values({
      id: randomUUID(),
      email,
      passwordHash,
      isAdmin: Number(isAdmin),
      createdAt: now,
      lastChange: 1,
    })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!created) return undefined;
  const value = JSON.stringify(displayName);
  await writeFields(trx, [
    { userId: created.id, area: 'profile', name: 'displayName', value, updatedAt: now, change: 1 },
  ]);
  return created.id;
}
