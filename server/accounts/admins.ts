// Makes administrators. There is no default password.
import { randomInt } from 'node:crypto';

import type { Context } from '../context';

import { hashPassword } from './passwords';
import { createUser, setPassword } from './users';

/** No letters that look like another, since this is often copied by eye. */
const LETTERS = 'abcdefghjkmnpqrstuvwxyz23456789';

export const randomPassword = () =>
  Array.from({ length: 20 }, () => LETTERS.charAt(randomInt(LETTERS.length))).join('');

/**
 * Makes the account, or takes over the one that has this email. Sign-up does not prove who owns an address,
 * so that account's password is replaced and its sessions end.
 */
export async function makeAdmin(
  context: Context,
  email: string,
  password: string,
): Promise<'made' | 'existed'> {
  const passwordHash = await hashPassword(password);
  return context.db.transaction().execute(async (trx) => {
    if (await createUser(context, trx, { email, passwordHash, displayName: 'Admin', isAdmin: true }))
      return 'made';
    const { id } = await trx
      .updateTable('users')
      .set({ isAdmin: 1 })
      .where('email', '=', email)
      .returning('id')
      .executeTakeFirstOrThrow();
    await setPassword(context, trx, { userId: id, passwordHash });
    return 'existed';
  });
}
