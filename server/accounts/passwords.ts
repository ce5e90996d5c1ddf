// Argon2id password hashes, at the library's defaults (19 MiB, two passes).
import { randomUUID } from 'node:crypto';

import { hash, verify } from '@node-rs/argon2';

import { createQueue } from './queue';

/** Hashing shares Node's four worker threads with file reads, so a flood of sign-ins must not take them all. */
const inTurn = createQueue(2);

/** Keyboards differ in how they compose the same letters. */
const normalised = (password: string) => password.normalize('NFKC');

export const hashPassword = (password: string) => inTurn(() => hash(normalised(password)));

let decoy: Promise<string> | undefined;

/** With no hash it does the same work and says no, so the time taken does not tell who has an account. */
export async function passwordMatches(passwordHash: string | undefined, password: string): Promise<boolean> {
  const decoyHash = await (decoy ??= hash(randomUUID()));
  return inTurn(() => verify(passwordHash ?? decoyHash, normalised(password)));
}
