// The compass in the browser, from its orientation events.
import { wrapDegrees } from '@deaf-quran/core/qibla/qibla';

import type { Compass, CompassReading } from './types';

/** Safari's own fields. Its accuracy is in degrees, and negative while uncalibrated. */
type OrientationEvent = DeviceOrientationEvent & {
  webkitCompassHeading?: number;
  webkitCompassAccuracy?: number;
};

const EVENTS = ['deviceorientationabsolute', 'deviceorientation'];
/** A browser with no sensor may send nothing at all. */
const SILENCE_MS = 1000;
const GOOD_ACCURACY_DEGREES = 35;

function readingOf(event: OrientationEvent): CompassReading | undefined {
  const { alpha, absolute, webkitCompassHeading, webkitCompassAccuracy = 0 } = event;
  // An alpha that is not absolute counts from wherever the phone pointed at first.
  const heading = webkitCompassHeading ?? (absolute && alpha !== null ? -alpha : undefined);
  if (heading === undefined) return undefined;
  return {
    // The page turns with the phone, so its top is not always the phone's.
    magneticHeading: wrapDegrees(heading + (screen.orientation?.angle ?? 0)),
    reliable: webkitCompassAccuracy >= 0 && webkitCompassAccuracy <= GOOD_ACCURACY_DEGREES,
  };
}

export const compass: Compass = {
  watch(listener) {
    const silence = setTimeout(() => listener(null), SILENCE_MS);
    const hear = (event: Event) => {
      const reading = readingOf(event as OrientationEvent);
      if (!reading) return;
      clearTimeout(silence);
      listener(reading);
    };
    EVENTS.forEach((name) => window.addEventListener(name, hear));
    return () => {
      clearTimeout(silence);
      EVENTS.forEach((name) => window.removeEventListener(name, hear));
    };
  },
  async ask() {
    const events = window.DeviceOrientationEvent as
      { requestPermission?(absolute: boolean): Promise<string> } | undefined;
    await events?.requestPermission?.(true).catch(() => undefined);
  },
};
