// Keeps 30 days of times saved for the place in force, and notes the countries that need no offer.
import { buildCache } from '@deaf-quran/core/prayer/today';

import { sameJson } from '../../store/persistence/sameJson';
import { countrySettled, placeStateChanged, selectMethodOffer, selectPrayerSetup } from '../../store/place';
import type { TaskContext } from '../context';

export async function keepTimes({ store, loaded, clock, lifecycle }: TaskContext): Promise<void> {
  await loaded;
  let setup = selectPrayerSetup(store.getState());

  // Working the days out again at each opening also replaces any that an older release saved.
  function renew() {
    if (!setup) return;
    const { country } = setup.place;
    const cache = buildCache(setup, clock.now());
    if (!sameJson(cache, store.getState().place.cache)) store.dispatch(placeStateChanged({ cache }));
    if (country && !selectMethodOffer(store.getState())) store.dispatch(countrySettled(country));
  }

  store.subscribe(() => {
    const current = selectPrayerSetup(store.getState());
    if (current === setup) return;
    setup = current;
    renew();
  });
  lifecycle.subscribe((inFront) => inFront && renew());
  renew();
}
