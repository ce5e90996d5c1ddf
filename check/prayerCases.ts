// Reads the cases of prayer.json, and sets each one up as the app would be on that phone.
import { z } from 'zod';

import { placeAt } from '@deaf-quran/core/places/placeAt';
import { ASR_SCHOOLS, HIGH_LATITUDE_RULES, METHOD_NUMBERS, METHODS } from '@deaf-quran/core/prayer/methods';
import { DEFAULT_PRAYER_SETTINGS } from '@deaf-quran/core/prayer/settings';
import { type PrayerSetup, resolveSetup } from '@deaf-quran/core/prayer/setup';

import { readReference } from './readReference';
import type { CaseResult } from './types';

const fields = z.record(z.string(), z.unknown());
const prayerCase = z.object({ id: z.string(), kind: z.string(), given: fields, expect: fields });
export type PrayerCase = z.infer<typeof prayerCase>;

export async function readPrayerCases(dir: string): Promise<PrayerCase[]> {
  return (await readReference(dir, 'prayer.json', z.array(prayerCase))) ?? [];
}

const givenSetup = z.object({
  lat: z.number(),
  lng: z.number(),
  timeZone: z.string().optional(),
  method: z.enum(METHODS).optional(),
  asrSchool: z.enum(ASR_SCHOOLS).optional(),
  highLatitudeRule: z.enum(HIGH_LATITUDE_RULES).optional(),
});

/** Settings that the case leaves out take the app's defaults. */
export function setupOf(given: unknown): PrayerSetup {
  const { lat, lng, timeZone, method, asrSchool = null, highLatitudeRule = null } = givenSetup.parse(given);
  const place = placeAt({ lat, lng });
  const calcMethod = method ? METHOD_NUMBERS[method] : null;
  return resolveSetup(
    { ...place, timeZone: timeZone ?? place.timeZone },
    { ...DEFAULT_PRAYER_SETTINGS, calcMethod, asrSchool, highLatitudeRule },
  );
}

/** Runs `problemsOf` with the process in the case's `deviceTimeZone`. A case that throws has failed. */
export function runCase(
  { id, given }: Pick<PrayerCase, 'id' | 'given'>,
  problemsOf: () => string[],
): CaseResult {
  const ownZone = process.env.TZ;
  if (typeof given.deviceTimeZone === 'string') process.env.TZ = given.deviceTimeZone;
  try {
    return { name: id, problem: problemsOf().join('; ') || undefined };
  } catch (error) {
    return { name: id, problem: error instanceof z.ZodError ? z.prettifyError(error) : String(error) };
  } finally {
    if (ownZone === undefined) delete process.env.TZ;
    else process.env.TZ = ownZone;
  }
}
