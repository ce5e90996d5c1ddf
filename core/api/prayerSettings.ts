// What the server accepts for each prayer setting.
import { z } from 'zod';

import { ASR_SCHOOLS, HIGH_LATITUDE_RULES, METHOD_NUMBERS } from '../prayer/methods';
import { MAX_OFFSET_MINUTES, MAX_OFFSET_PLACES } from '../prayer/offsets';
import { MAX_HIJRI_SHIFT, type PrayerSettings } from '../prayer/settings';

const point = { lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) };
const name = z.string().min(1).max(80);
const offset = z.int().min(-MAX_OFFSET_MINUTES).max(MAX_OFFSET_MINUTES);

const place = z.object({
  ...point,
  timeZone: z.string().regex(/^[A-Za-z][\w+/-]{0,63}$/),
  country: z
    .string()
    .regex(/^[A-Z]{2}$/)
    .nullable(),
  name: z.object({ ar: name, en: name }).nullable(),
});

const placeOffsets = z.object({
  ...point,
  minutes: z.object({ fajr: offset, dhuhr: offset, asr: offset, maghrib: offset, isha: offset }),
});

export const prayerSettingFields = {
  calcMethod: z.literal(Object.values(METHOD_NUMBERS)).nullable(),
  asrSchool: z.enum(ASR_SCHOOLS).nullable(),
  highLatitudeRule: z.enum(HIGH_LATITUDE_RULES).nullable(),
  ramadanIsha: z.boolean(),
  hijriShift: z.int().min(-MAX_HIJRI_SHIFT).max(MAX_HIJRI_SHIFT),
  twelveHourClock: z.boolean(),
  locationMode: z.enum(['auto', 'manual']),
  manualPlace: place.nullable(),
  manualOffsets: z.array(placeOffsets).max(MAX_OFFSET_PLACES),
} satisfies { [Field in keyof PrayerSettings]: z.ZodType<PrayerSettings[Field]> };
