// The position in the browser. expo-location's web build accepts a fix of any age, so it is not used.
import { LOCATE_TIMEOUT_MS, type Locator, pointOf } from './types';

/** Safari cannot always say that it has granted the permission. */
let grantedThisVisit = false;

export const locator: Locator = {
  async isAllowed() {
    try {
      const { state } = await navigator.permissions.query({ name: 'geolocation' });
      return state === 'granted' || (state === 'prompt' && grantedThisVisit);
    } catch {
      return grantedThisVisit;
    }
  },
  async locate({ ask }) {
    if (!('geolocation' in navigator)) return 'unavailable';
    if (!ask && !(await locator.isAllowed())) return 'refused';
    return new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        (fix) => {
          grantedThisVisit = true;
          resolve(pointOf(fix));
        },
        (error) => resolve(error.code === error.PERMISSION_DENIED ? 'refused' : 'unavailable'),
        { timeout: LOCATE_TIMEOUT_MS },
      );
    });
  },
  watch(listener) {
    const id = navigator.geolocation.watchPosition((fix) => listener(pointOf(fix)));
    return () => navigator.geolocation.clearWatch(id);
  },
  timeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
};
