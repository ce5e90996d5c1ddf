// Times on the wire, and the refusal of a single item in a batch.
import type { ItemRefusalCode, Refused } from '@deaf-quran/core/api/sync';
import { MAX_STAMP_LEAD_MS } from '@deaf-quran/core/sync/merge';

/** Outside these, a time has no four-digit year to be sent back with. */
const EARLIEST = Date.parse('0000-01-01T00:00:00Z');
const LATEST = Date.parse('9999-12-31T23:59:59.999Z');

export const iso = (time: number) => new Date(time).toISOString();

export const refuse = (code: ItemRefusalCode, message: string): Refused => ({ refused: { code, message } });

export function refuseTime(time: number): Refused | undefined {
  return time >= EARLIEST && time <= LATEST
    ? undefined
    : refuse('invalid_value', 'This time is out of range.');
}

/** A stamp from the future is refused and never clamped: clamping would let a retry beat a later edit. */
export function refuseStamp(stamp: number, now: number): Refused | undefined {
  if (stamp <= now + MAX_STAMP_LEAD_MS) return refuseTime(stamp);
  return refuse('stamp_ahead', "updatedAt is ahead of the server's clock.");
}
