// The prayer settings that sync. Nothing here comes from an automatic location.
import type { Place } from '../places/place';

import type { AsrSchool, HighLatitudeRule } from './methods';
import type { PlaceOffsets } from './offsets';

export const MAX_HIJRI_SHIFT = 2;

export interface PrayerSettings {
  /** One of `METHOD_NUMBERS`. Null follows the place's country. */
  calcMethod: number | null;
  /** Null follows the place's country. */
  asrSchool: AsrSchool | null;
  /** Null follows the place's latitude. */
  highLatitudeRule: HighLatitudeRule | null;
  /** Umm al-Qura's 30 extra minutes before isha in Ramadan. */
  ramadanIsha: boolean;
  /** Days added to the Hijri date, to match the local sighting of the moon. */
  hijriShift: number;
  twelveHourClock: boolean;
  locationMode: 'auto' | 'manual';
  /** Coordinates, zone and name are one field, so that two devices never mix them. */
  manualPlace: Place | null;
  /** Offsets set at manual places. Those set at an automatic place stay on the phone. */
  manualOffsets: PlaceOffsets[];
}

export const DEFAULT_PRAYER_SETTINGS: PrayerSettings = {
  calcMethod: null,
  asrSchool: null,
  highLatitudeRule: null,
  ramadanIsha: true,
  hijriShift: 0,
  twelveHourClock: false,
  locationMode: 'auto',
  manualPlace: null,
  manualOffsets: [],
};
