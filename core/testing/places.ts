// Well-known points, and the prayer setup that the app resolves for one.
import type { Point } from '../places/place';
import { placeAt } from '../places/placeAt';
import { DEFAULT_PRAYER_SETTINGS } from '../prayer/settings';
import { type PrayerSetup, resolveSetup } from '../prayer/setup';

export const RIYADH = { lat: 24.71, lng: 46.68 };
export const CAIRO = { lat: 30.05, lng: 31.24 };
export const KARACHI = { lat: 24.86, lng: 67.01 };
export const LONDON = { lat: 51.5, lng: -0.13 };
export const TROMSO = { lat: 69.65, lng: 18.96 };

export function setupAt(point: Point, change: Partial<PrayerSetup> = {}): PrayerSetup {
  return { ...resolveSetup(placeAt(point), DEFAULT_PRAYER_SETTINGS), ...change };
}
