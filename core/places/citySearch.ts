// Finds cities by name, in Arabic or Latin letters, with or without their country.
import { type City, CITY_LINES, cityOfLine, COUNTRIES } from './cities';
import { cityKey, skeletonOf, unmergedLetters } from './cityKey';

const MAX_RESULTS = 12;
const MAX_QUERY_LENGTH = 200;
const MAX_NAME_WORDS = 5;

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

/** Keeps the lines of the countries whose names hold `part`. A name begins and ends with a slash. */
function inCountries(lines: string[], part: string): string[] {
  const marks = Object.keys(COUNTRIES)
    .filter((code) => COUNTRIES[code]?.keys.includes(part))
    .map((code) => `|${code}|`);
  return marks.length > 0 ? lines.filter((line) => marks.some((mark) => line.includes(mark))) : [];
}

/** Oman lists its cities rather than La Romana, but عمان is Amman first. */
function byNameOrCountry(key: string): string[] {
  const named = byName(key);
  const country = inCountries(CITY_LINES, `/${key}/`);
  if (country.length === 0) return named;
  const exact = named.filter((line) => ` ${keysOf(line).replace(/\//g, ' ')} `.includes(` ${key} `));
  return [...new Set([...exact, ...country, ...named])];
}

/** "Tripoli, Lebanon", or the start of a country's name. */
function byNameAndCountry(key: string): string[] {
  const words = key.split(' ');
  for (let cut = 0; cut < Math.min(words.length, MAX_NAME_WORDS); cut++) {
    const named = cut === 0 ? CITY_LINES : byName(words.slice(0, cut).join(' '));
    const found = inCountries(named, `/${words.slice(cut).join(' ')}`);
    if (found.length > 0) return found;
  }
  return [];
}

function byBareName(key: string): string[] {
  const bare = key.replace(/^(مدينه|محافظه|city of) | city$/, '');
  return bare === key ? [] : byName(bare);
}

function bySkeleton(key: string): string[] {
  const wanted = skeletonOf(key);
  if (wanted.length < 2) return [];
  // Folding every name would be too slow, so only those with the right letters are folded.
  const letters = unmergedLetters(wanted);
  return CITY_LINES.filter((line) => {
    const keys = keysOf(line);
    for (const letter of letters) if (!keys.includes(letter)) return false;
    return skeletonOf(`/${keys}/`).includes(`/${wanted}/`);
  });
}

export function searchCities(query: string): City[] {
  const key = cityKey(query.slice(0, MAX_QUERY_LENGTH));
  if (!key) return [];
  for (const search of [byNameOrCountry, byNameAndCountry, byBareName, bySkeleton]) {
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
