// Finds cities by name, in Arabic or Latin letters, with or without their country.
import { type City, CITY_LINES, cityOfLine, COUNTRIES } from './cities';
import { cityKey, skeletonOf } from './cityKey';

const MAX_RESULTS = 12;
export const MAX_QUERY_LENGTH = 200;

const keysOf = (line: string) => line.slice(0, line.indexOf('|'));

/** Whole names first, then names that begin with the query, then any that hold it. */
function byName(key: string): string[] {
  const ranks: string[][] = [[], [], [], []];
  for (const line of CITY_LINES) {
    if (!line.includes(key)) continue;
    const keys = `/${keysOf(line)}/`;
    const rank = [`/${key}/`, `/${key}`, ` ${key}`, key].findIndex((part) => keys.includes(part));
    // One or two letters in the middle of a name are chance.
    if (rank < 3 || key.length > 2) ranks[rank]?.push(line);
  }
  return ranks.flat();
}

/** "Tripoli, Lebanon", or a country alone. */
function byCountry(key: string): string[] {
  const words = key.split(' ');
  for (let cut = 0; cut < words.length; cut++) {
    const tail = ` ${words.slice(cut).join(' ')}`;
    const marks = Object.entries(COUNTRIES)
      .filter(([, country]) => ` ${country.key}`.includes(tail))
      .map(([code]) => `|${code}|`);
    if (marks.length === 0) continue;
    const named = cut === 0 ? CITY_LINES : byName(words.slice(0, cut).join(' '));
    const found = named.filter((line) => marks.some((mark) => line.includes(mark)));
    if (found.length > 0) return found;
  }
  return [];
}

let skeletons: string[] | undefined;

function bySkeleton(key: string): string[] {
  const wanted = skeletonOf(key);
  if (wanted.length < 2) return [];
  skeletons ??= skeletonOf(`/${CITY_LINES.map(keysOf).join('/|/')}/`).split('|');
  const whole = `/${wanted}/`;
  return CITY_LINES.filter((_, index) => skeletons?.[index]?.includes(whole));
}

export function searchCities(query: string): City[] {
  const key = cityKey(query.slice(0, MAX_QUERY_LENGTH));
  if (!key) return [];
  for (const search of [byName, byCountry, bySkeleton]) {
    const lines = search(key);
    if (lines.length > 0) return lines.slice(0, MAX_RESULTS).map(cityOfLine);
  }
  return [];
}

/** The largest cities on the phone's clock: a good first guess before anything is typed. */
export function citiesInZone(timeZone: string | undefined, count: number): City[] {
  const mark = `|${timeZone}|`;
  return CITY_LINES.filter((line) => line.includes(mark))
    .slice(0, count)
    .map(cityOfLine);
}
