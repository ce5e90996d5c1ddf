// Lets an address that has used up its guesses go on at a crawl, so that those who share it can still sign in.
import { setTimeout } from 'node:timers/promises';

const GAP_MS = 2000;
/** The last of them is answered before the app gives up on its request. */
const MOST_WAITING = 6;

/** Gives a function that waits for the address's next turn, or answers false at once if too many are waiting. */
export function createSlowLane(): (address: string) => Promise<boolean> {
  const lanes = new Map<string, { waiting: number; last: Promise<void> }>();
  return async (address) => {
    const lane = lanes.get(address) ?? { waiting: 0, last: Promise.resolve() };
    if (lane.waiting >= MOST_WAITING) return false;
    lanes.set(address, lane);
    lane.waiting++;
    await (lane.last = lane.last.then(() => setTimeout(GAP_MS)));
    if (--lane.waiting === 0) lanes.delete(address);
    return true;
  };
}
