// A log, outside the database, of what a restore must not undo: deletions, new passwords and ended sessions.
import { open, readFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';

import { z } from 'zod';

import type { Context } from '../context';
import type { Db } from '../database/schema';

import { eraseUser } from './erase';

const revocationSchema = z.union([
  z.object({ deletedUser: z.string() }),
  z.object({ userId: z.string(), passwordHash: z.string() }),
  z.object({ endedSessions: z.array(z.string()) }),
]);

type Revocation = z.infer<typeof revocationSchema>;

export const revocationsDir = ({ settings, dataDir }: Pick<Context, 'settings' | 'dataDir'>) =>
  resolve(settings.REVOCATIONS_DIR ?? dataDir);

export const revocationsFile = (context: Context) =>
  join(revocationsDir(context), `revocations-${context.installation}.log`);

/** Call it last in the transaction that it describes, so that a failure here undoes that too. */
export async function logRevocations(context: Context, revocations: Revocation[]): Promise<void> {
  const file = await open(revocationsFile(context), 'a', 0o600);
  try {
    // The line break comes first, so that a line cut short by a crash spoils no later one.
    await file.appendFile(revocations.map((revocation) => `\n${JSON.stringify(revocation)}`).join(''));
    await file.datasync();
  } finally {
    await file.close();
  }
}

function parseLine(line: string): Revocation | undefined {
  try {
    return revocationSchema.parse(JSON.parse(line));
  } catch {
    return undefined;
  }
}

/** Applies the whole log in order. What the database already holds changes nothing. */
export async function replayRevocations(trx: Db, file: string): Promise<void> {
  for (const line of (await readFile(file, 'utf8')).split('\n')) {
    const revocation = parseLine(line);
    if (!revocation) continue;
    if ('deletedUser' in revocation) {
      await eraseUser(trx, revocation.deletedUser);
    } else if ('passwordHash' in revocation) {
      const { userId, passwordHash } = revocation;
      await trx.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
    } else {
      await trx.deleteFrom('sessions').where('id', 'in', revocation.endedSessions).execute();
    }
  }
}
