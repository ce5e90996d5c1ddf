// Compares the phone's clock with the server's, since a wrong clock makes every alert wrong.
import { MINUTE_MS } from '@deaf-quran/core/prayer/dates';

import type { Api } from '../../services/api/client';
import { placeStateChanged, selectClockErrorMinutes } from '../../store/place';
import type { TaskContext } from '../context';

const ALLOWED_ERROR_MS = 2 * MINUTE_MS;

export function watchClock({ store, clock }: TaskContext, api: Pick<Api, 'onServerTime'>): void {
  api.onServerTime((serverTime, roundTripMs) => {
    const error = clock.now() - serverTime;
    // The reply may have been on its way for the whole round trip, and then it proves nothing.
    if (error > ALLOWED_ERROR_MS && error - roundTripMs <= ALLOWED_ERROR_MS) return;
    const clockErrorMinutes = Math.abs(error) > ALLOWED_ERROR_MS ? Math.round(error / MINUTE_MS) : 0;
    if (clockErrorMinutes !== selectClockErrorMinutes(store.getState())) {
      store.dispatch(placeStateChanged({ clockErrorMinutes }));
    }
  });
}
