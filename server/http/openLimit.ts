// Limits long answers (polls, video) by how many are open at once, since their rate says nothing.
import type { FastifyReply } from 'fastify';

import { Refusal } from '../refusal';

/** Gives a function that counts a reply against `key` until it closes, and refuses one too many. */
export function createOpenLimit(max: number): (key: string, reply: FastifyReply) => void {
  const open = new Map<string, number>();
  return (key, reply) => {
    const count = open.get(key) ?? 0;
    if (count >= max)
      throw new Refusal(429, 'too_many_open', `At most ${max} of these may be open at once.`, 5);
    // A client that has already left will never close again.
    if (reply.raw.destroyed) return;
    open.set(key, count + 1);
    reply.raw.once('close', () => {
      const left = (open.get(key) ?? 1) - 1;
      if (left > 0) open.set(key, left);
      else open.delete(key);
    });
  };
}
