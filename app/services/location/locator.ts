// The position on phones, from expo-location.
import { getCalendars } from 'expo-localization';
import * as Location from 'expo-location';
import { Linking } from 'react-native';

import { LOCATE_TIMEOUT_MS, type Locator, MAX_FIX_AGE_MS, pointOf } from './types';
import { stopperOf } from './watching';

/** About 100 m, from Wi-Fi and cell towers where it can: enough for a minute of time, and light on the battery. */
const accuracy = Location.Accuracy.Balanced;
const WATCH_METRES = 250;

/** expo-location has no timeout of its own, and indoors it can wait for ever. */
function currentFix(ask: boolean): Promise<Location.LocationObject | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, LOCATE_TIMEOUT_MS, null);
    void Location.getCurrentPositionAsync({ accuracy, mayShowUserSettingsDialog: ask })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

export const locator: Locator = {
  isAllowed: () =>
    Location.getForegroundPermissionsAsync()
      .then(({ granted }) => granted)
      .catch(() => false),
  async locate({ ask }) {
    try {
      const granted = ask
        ? (await Location.requestForegroundPermissionsAsync()).granted
        : await locator.isAllowed();
      if (!granted) return 'refused';
      const fix =
        (await currentFix(ask)) ?? (await Location.getLastKnownPositionAsync({ maxAge: MAX_FIX_AGE_MS }));
      return fix ? pointOf(fix) : 'unavailable';
    } catch {
      return 'unavailable';
    }
  },
  watch: (listener) =>
    stopperOf(
      Location.watchPositionAsync(
        { accuracy, distanceInterval: WATCH_METRES, mayShowUserSettingsDialog: false },
        (fix) => listener(pointOf(fix)),
      ),
    ),
  timeZone: () => getCalendars()[0].timeZone ?? undefined,
  openSettings: () => void Linking.openSettings().catch(() => undefined),
};
