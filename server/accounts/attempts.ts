// Counts attempts in the database, so that a limit holds across servers and restarts.
import { createHmac } from 'node:crypto';

import type { Context } from '../context';
import type { Db } from '../database/schema';
import { Refusal } from '../refusal';

export interface Allowance {
  /** What is counted, such as `['account', email]`. */
  of: string[];
  max: number;
  windowMs: number;
}

export class UsedUp extends Refusal {
  constructor(
    readonly allowance: Allowance,
    seconds: number,
  ) {
    super(429, 'too_many_attempts', `Too many tries. Try again in ${Math.ceil(seconds / 60)} min.`, seconds);
  }
}

export const keyedHash = (context: Context, parts: string[]) =>
  createHmac('sha256', context.keyFor('accounts')).update(JSON.stringify(parts)).digest('base64url');

/** Counts one attempt. Gives 0 if it is allowed, and otherwise the seconds until one is. */
export async function spend(context: Context, db: Db, { of, max, windowMs }: Allowance): Promise<number> {
  const now = context.now();
  const { count, resetsAt } = await db
    .insertInto('attempts')
    .values({ key: keyedHash(context, of), count: 1, resetsAt: now + windowMs })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet((row) => {
        const ifOver = row.case().when('attempts.resetsAt', '<=', now);
        return {
          count: ifOver
            .then(1)
            .else(row('attempts.count', '+', 1))
            .end(),
          resetsAt: ifOver.then(row.ref('excluded.resetsAt')).else(row.ref('attempts.resetsAt')).end(),
        };
      }),
    )
    .returning(['count', 'resetsAt'])
    .executeTakeFirstOrThrow();
  return count <= max ? 0 : Math.ceil((resetsAt - now) / 1000);
}

/** Counts against all of them or, when one is used up, refuses and counts against none. */
export function spendOrRefuse(context: Context, allowances: Allowance[]): Promise<void> {
  return context.db.transaction().execute(async (trx) => {
    for (const allowance of allowances) {
      const seconds = await spend(context, trx, allowance);
      if (seconds > 0) throw new UsedUp(allowance, seconds);
    }
  });
}

export async function refund(context: Context, db: Db, { of }: Allowance): Promise<void> {
  await db
    .updateTable('attempts')
    .set((row) => ({ count: row('count', '-', 1) }))
    .where('key', '=', keyedHash(context, of))
    .where('count', '>', 0)
    .execute();
}

export async function forget(context: Context, db: Db, { of }: Allowance): Promise<void> {
  await db.deleteFrom('attempts').where('key', '=', keyedHash(context, of)).execute();
}
