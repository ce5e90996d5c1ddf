// The city list, its search, and the zone, country and name of a point.
import moment from 'moment-timezone';
import { expect, test } from 'vitest';

import { prayerSettingFields } from '../api/prayerSettings';
import { LONDON, RIYADH } from '../testing/places';

import { CITY_LINES, cityOfLine } from './cities';
import { searchCities } from './citySearch';
import { placeName } from './place';
import { placeAt } from './placeAt';

test('every city has a known zone, and is a place that the server accepts', () => {
  const cities = CITY_LINES.map(cityOfLine);
  expect(cities.length).toBeGreaterThan(4000);
  expect(cities.filter(({ timeZone }) => !moment.tz.zone(timeZone))).toEqual([]);
  expect(cities.filter((city) => !prayerSettingFields.manualPlace.safeParse(city).success)).toEqual([]);
});

test('every city that has an Arabic name is found by both of its names', () => {
  const named = CITY_LINES.map(cityOfLine).filter(({ name }) => name.ar !== name.en);
  const isFound = (query: string, lat: number) => searchCities(query).some((city) => city.lat === lat);
  expect(named.filter(({ name, lat }) => !isFound(name.ar, lat) || !isFound(name.en, lat))).toEqual([]);
});

test.each([
  ['riy', 'Riyadh SA'],
  ['  AL-RIYADH ', 'Riyadh SA'],
  ['Ar Riyadh', 'Riyadh SA'],
  ['Riad', 'Riyadh SA'],
  ['رياض', 'Riyadh SA'],
  ['الرِّيَاض', 'Riyadh SA'],
  ['مدينة الرياض', 'Riyadh SA'],
  ['جده', 'Jeddah SA'],
  ['Mecca', 'Makkah SA'],
  ['مكه', 'Makkah SA'],
  ['المدينة', 'Madinah SA'],
  ['اسكندريه', 'Alexandria EG'],
  ['ابوظبي', 'Abu Dhabi AE'],
  ['عمان', 'Amman JO'],
  ['استانبول', 'Istanbul TR'],
  ['İstanbul', 'Istanbul TR'],
  ['sao paulo', 'São Paulo BR'],
  ['München', 'Munich DE'],
  ['london', 'London GB'],
  ['London, Canada', 'London CA'],
  ['London UK', 'London GB'],
  ['طرابلس لبنان', 'Tripoli LB'],
  ['مصر', 'Cairo EG'],
  ['الكويت', 'Kuwait City KW'],
  ['Oman', 'Muscat OM'],
  ['لندن', 'London GB'],
])('%j finds %s first', (query, expected) => {
  const [first] = searchCities(query);
  expect(`${first?.name.en} ${first?.country}`).toBe(expected);
});

test.each(['', ' ', '|', '/', '.*', 'qqqqxz', 'x'.repeat(100_000)])(
  '%#: no city matches nonsense',
  (query) => {
    expect(searchCities(query)).toEqual([]);
  },
);

test.each([
  [RIYADH, 'Asia/Riyadh', 'SA', 'Riyadh'],
  [LONDON, 'Europe/London', 'GB', 'London'],
  [{ lat: 29.38, lng: 47.99 }, 'Asia/Kuwait', 'KW', 'Kuwait City'],
  [{ lat: 26.22, lng: 50.58 }, 'Asia/Bahrain', 'BH', 'Manama'],
  [{ lat: 25.2, lng: 46.2 }, 'Asia/Riyadh', 'SA', 'Near Riyadh'],
  [{ lat: 20, lng: 50.5 }, 'Asia/Riyadh', 'SA', '20.00° N, 50.50° E'],
  [{ lat: -2.54, lng: 140.71 }, 'Asia/Jayapura', 'ID', 'Jayapura'],
  [{ lat: -10, lng: -25 }, 'Etc/GMT+2', null, '10.00° S, 25.00° W'],
])('%j is in %s', (point, timeZone, country, name) => {
  const place = placeAt(point);
  expect([place.timeZone, place.country, placeName(place, 'en')]).toEqual([timeZone, country, name]);
});

test('at a border the phone’s zone decides, and far from it the map does', () => {
  const aqaba = { lat: 29.53, lng: 35.0 };
  expect(placeAt(aqaba, 'Asia/Amman')).toMatchObject({ timeZone: 'Asia/Amman', country: 'JO' });
  expect(placeAt(aqaba, 'Africa/Cairo')).toMatchObject({ timeZone: 'Africa/Cairo', country: 'EG' });
  expect(placeAt(RIYADH, 'Africa/Cairo').timeZone).toBe('Asia/Riyadh');
});
