// Measures how far the phone's clock is from the server's.
import { CLOCK_SLACK_MS } from '@deaf-quran/core/sync/stamp';

import type { Api } from '../../services/api/client';
import { ApiError } from '../../services/api/error';
import { librarySlice } from '../../store/librarySlice';
import type { TaskContext } from '../context';

/** A slower reply, such as a long poll's, says too little about when its time was read. */
const QUICK_REPLY_MS = 2_000;
const SLOWEST_PING_MS = 20_000;
const FRESH_FOR_MS = 3_600_000;
/** Smaller changes are network noise, and not worth a write to storage. */
const WORTH_SAVING_MS = 1_000;

export function createServerClock({ store, clock }: TaskContext, api: Api) {
  let sample: { offset: number; wall: number; tick: number } | null = null;
  let pings = 0;

  api.onServerTime((serverNow, roundTripMs) => {
    const limit = pings > 0 && freshOffset() === null ? SLOWEST_PING_MS : QUICK_REPLY_MS;
    if (roundTripMs > limit) return;
    const wall = clock.now();
    const offset = Math.round(serverNow + Math.min(roundTripMs, QUICK_REPLY_MS) / 2 - wall);
    sample = { offset, wall, tick: clock.monotonic() };
    const saved = store.getState().library.clockOffset;
    if (saved === null || Math.abs(offset - saved) > WORTH_SAVING_MS) {
      store.dispatch(librarySlice.actions.clockMeasured(offset));
    }
  });

  /** Null once the phone may have slept or had its clock changed. */
  function freshOffset(): number | null {
    if (!sample) return null;
    const age = clock.monotonic() - sample.tick;
    const steady = Math.abs(clock.now() - sample.wall - age) <= CLOCK_SLACK_MS;
    return steady && age <= FRESH_FOR_MS ? sample.offset : null;
  }

  return {
    freshOffset,
    /** Asks the server the time, so that `freshOffset` has an answer. */
    async measure(signal?: AbortSignal): Promise<void> {
      pings++;
      await api.get('/health', { token: null, signal, timeoutMs: SLOWEST_PING_MS }).finally(() => pings--);
      if (freshOffset() === null) throw new ApiError(0, 'offline', 'The time took too long to arrive');
    },
  };
}
