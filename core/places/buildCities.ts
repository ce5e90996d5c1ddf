// Makes data/cities.json from GeoNames and data/names.tsv. Run it with `npx tsx core/places/buildCities.ts`.
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import zoneAt from '@photostructure/tz-lookup';
import moment from 'moment-timezone';

import { cityKey } from './cityKey';

const MIN_POPULATION = 100_000;
/** Here the list is exactly that of names.tsv, so that every city has its Arabic name. */
const ARAB_COUNTRIES = 'SA AE QA BH KW OM YE IQ JO SY LB PS EG SD LY TN DZ MA MR SO DJ KM EH'.split(' ');
const SHORT_COUNTRY_NAMES: Record<string, [string, string]> = {
  AE: ['United Arab Emirates', 'الإمارات'],
  HK: ['Hong Kong', 'هونغ كونغ'],
  MO: ['Macao', 'ماكاو'],
  PS: ['Palestine', 'فلسطين'],
  SA: ['Saudi Arabia', 'السعودية'],
};
/** Other ways that people write a country after its city. */
const COUNTRY_ALIASES: Record<string, string> = {
  AE: 'UAE',
  GB: 'UK/England/Britain/بريطانيا',
  SA: 'KSA',
  TR: 'Turkey',
  US: 'USA/America/أمريكا',
};

const rowsOf = (path: string | URL) =>
  readFileSync(path, 'utf8')
    .split('\n')
    .filter((line) => line && !line.startsWith('#'))
    .map((line) => line.split('\t'));

const geoNames = rowsOf(createRequire(import.meta.url).resolve('cities1000/cities1000.txt'))
  .map(([, name = '', ascii = '', , lat, lng, , kind, country = '', ...rest]) => ({
    name,
    ascii,
    country,
    lat: Number(lat),
    lng: Number(lng),
    isCapital: kind === 'PPLC',
    isDistrict: kind === 'PPLX',
    population: Number(rest[5]),
    zone: rest[8] ?? '',
  }))
  .sort((one, other) => other.population - one.population);

type City = (typeof geoNames)[number];

const ownNames = new Map<City, { ar: string; en: string }>();
for (const [country = '', ascii = '', ar = '', en, point] of rowsOf(
  new URL('data/names.tsv', import.meta.url),
)) {
  const [lat, lng] = point?.split(',').map(Number) ?? [];
  const known = geoNames.find((city) => city.country === country && (point || city.ascii === ascii));
  if (!known) throw new Error(`GeoNames has no ${ascii} in ${country}.`);
  const city = lat && lng ? { ...known, name: ascii, ascii, lat, lng } : known;
  if (city !== known) geoNames.push(city);
  // GeoNames writes Arab names with scholarly marks that nobody types.
  ownNames.set(city, { ar, en: en || (ARAB_COUNTRIES.includes(country) ? ascii : city.name) });
}

function isListed(city: City): boolean {
  const own = ownNames.get(city);
  if (own) return own.ar !== '-';
  if (ARAB_COUNTRIES.includes(city.country) || city.isDistrict) return false;
  return city.isCapital || city.population >= MIN_POPULATION;
}

/** The lookup is newer than GeoNames, but coarse: near a border it can name the neighbour's zone. */
function zoneOf({ lat, lng, country, zone }: City): string {
  const found = zoneAt(lat, lng);
  const isOwn = (moment.tz.zonesForCountry(country) as string[] | null)?.includes(found);
  return isOwn ? found : zone;
}

const cities = geoNames.filter(isListed);
const lines = cities.map((city) => {
  const { ar = '', en = city.name } = ownNames.get(city) ?? {};
  const keys = new Set([en, city.ascii, ar].map(cityKey).filter(Boolean));
  const point = [city.lat, city.lng].map((degrees) => Number(degrees.toFixed(4)));
  return [[...keys].join('/'), en, ar, city.country, zoneOf(city), ...point].join('|');
});

const countries = Object.fromEntries(
  [...new Set(cities.map(({ country }) => country))].sort().map((code) => {
    const [en = code, ar = code] =
      SHORT_COUNTRY_NAMES[code] ??
      ['en', 'ar'].map((language) => new Intl.DisplayNames(language, { type: 'region' }).of(code));
    const names = [en, ar, ...(COUNTRY_ALIASES[code]?.split('/') ?? [])];
    return [code, { en, ar, keys: `/${names.map(cityKey).join('/')}/` }];
  }),
);

writeFileSync(
  new URL('data/cities.json', import.meta.url),
  `${JSON.stringify({ countries, lines }, null, 1)}\n`,
);
console.log(
  `${lines.length} cities, ${[...ownNames.values()].filter(({ ar }) => ar !== '-').length} named in Arabic`,
);
