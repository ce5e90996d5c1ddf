// Asr where the winter sun is low. adhan measures the noon shadow at midnight UTC, which there is minutes out.
import { toRadians } from '../places/place';

import { DAY_MS } from './dates';
import type { AsrSchool } from './methods';

/** Nearer the equator adhan's asr is within two minutes, and matches the published timetables. */
export const LOW_SUN_LATITUDE = 52;

const J2000 = Date.UTC(2000, 0, 1, 12);
const SHADOW_LENGTHS: Record<AsrSchool, number> = { shafi: 1, hanafi: 2 };

/** In radians, by the almanac's short formula, which is good to 0.01°. */
function sunDeclination(instant: number): number {
  const days = (instant - J2000) / DAY_MS;
  const anomaly = toRadians(357.529 + 0.98560028 * days);
  const longitude = 280.459 + 0.98564736 * days + 1.915 * Math.sin(anomaly) + 0.02 * Math.sin(2 * anomaly);
  return Math.asin(Math.sin(toRadians(23.436)) * Math.sin(toRadians(longitude)));
}

/** Milliseconds from the sun's `noon` to asr. NaN when the noon sun is too low to cast a shadow. */
export function noonToAsrMs(noon: number, latitude: number, school: AsrSchool): number {
  const lat = toRadians(latitude);
  const noonShadow = Math.tan(Math.abs(lat - sunDeclination(noon)));
  if (noonShadow < 0) return NaN;
  const altitude = Math.atan(1 / (SHADOW_LENGTHS[school] + noonShadow));
  const afterNoon = (declination: number) => {
    const height = Math.sin(altitude) - Math.sin(lat) * Math.sin(declination);
    return (Math.acos(height / (Math.cos(lat) * Math.cos(declination))) / (2 * Math.PI)) * DAY_MS;
  };
  // The sun has moved by then, so the first answer is worked out again.
  return afterNoon(sunDeclination(noon + afterNoon(sunDeclination(noon))));
}
