// Sessions: random tokens, stored hashed, that last while they are used.
import { createHash, randomBytes, randomUUID } from 'node:crypto';

import type { Context } from '../context';
import type { Db } from '../database/schema';

export const SESSION_IDLE_MS = 180 * 24 * 3_600_000;
const NOTE_USE_EVERY_MS = 3_600_000;

export interface Caller {
  userId: string;
  sessionId: string;
  email: string;
  isAdmin: boolean;
}

const hashToken = (token: string) => createHash('sha256').update(token).digest('base64url');

export async function startSession(context: Context, trx: Db, userId: string, deviceName: string) {
  const token = randomBytes(32).toString('base64url');
  const now = context.now();
  await trx
    .insertInto('sessions')
    .values({
      id: randomUUID(),
      userId,
      tokenHash: hashToken(token),
      deviceName,
      createdAt: now,
      lastUsedAt: now,
    })
    .execute();
  return token;
}

export async function resumeSession(context: Context, token: string): Promise<Caller | null> {
  const now = context.now();
  const session = await context.db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['sessions.id', 'userId', 'lastUsedAt', 'email', 'isAdmin'])
    .where('tokenHash', '=', hashToken(token))
    .executeTakeFirst();
  if (!session || now - session.lastUsedAt > SESSION_IDLE_MS) return null;
  if (now - session.lastUsedAt > NOTE_USE_EVERY_MS) {
    await context.db
      .updateTable('sessions')
      .set({ lastUsedAt: now })
      .where('id', '=', session.id)
      .execute()
      // Reading goes on when the disk is full.
      .catch((err: unknown) => context.log.warn({ err }, 'Could not note the use of a session'));
  }
  return { userId: session.userId, sessionId: session.id, email: session.email, isAdmin: !!session.isAdmin };
}
