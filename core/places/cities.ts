// The offline list of cities, largest first. Its lines are unpacked only when one is needed.
import type { Language } from '../text/language';

import data from './data/cities.json';
import type { Place } from './place';

export interface City extends Place {
  country: string;
  name: Record<Language, string>;
}

/** Each is `search keys|English name|Arabic name|country|zone|lat|lng`, the keys parted by slashes. */
export const CITY_LINES: string[] = data.lines;

export const COUNTRIES: Record<string, Record<Language | 'keys', string>> = data.countries;

export function cityOfLine(line: string): City {
  const [, en = '', ar, country = '', timeZone = '', lat, lng] = line.split('|');
  return { lat: Number(lat), lng: Number(lng), timeZone, country, name: { ar: ar || en, en } };
}

export function countryName(country: string, language: Language): string {
  return COUNTRIES[country]?.[language] ?? country;
}
