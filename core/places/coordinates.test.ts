// Coordinates as people type and paste them.
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { readCoordinates } from './coordinates';

const near = (lat: number, lng: number) => ({
  point: { lat: expect.closeTo(lat, 4), lng: expect.closeTo(lng, 4) },
});

test.each([
  ['21.42', '39.83'],
  ['21,42', '39,83'],
  ['٢١٫٤٢', '٣٩٫٨٣'],
  ['٢١،٤٢', '٣٩،٨٣'],
  ['۲۱.۴۲', '۳۹.۸۳'],
  [' +21.42° ', '39.83 E'],
  ['39.83E', '21.42N'],
  ['', '21.42, 39.83'],
])('%j and %j in two fields', (lat, lng) => expect(readCoordinates(lat, lng)).toEqual(near(21.42, 39.83)));

test('a minus after its number, as right-to-left text shows it', () =>
  expect(readCoordinates('٥١٫٥', '٠٫١٣-')).toEqual(near(51.5, -0.13)));

test.each([
  '21.42, 39.83',
  '21.42,39.83',
  '21.42 39.83',
  '21.42\t39.83\r\n',
  '21.42\n39.83',
  '21.42 / 39.83',
  '(21.42, 39.83)',
  '"21.42, 39.83"',
  '"21.42","39.83"',
  '"21,42";"39,83"',
  '21,42 39,83',
  '21,42, 39,83',
  '21,42,39,83',
  '21,42; 39,83',
  '\u200f٢١٫٤٢، ٣٩٫٨٣\u200f',
  '２１．４２，３９．８３',
  '21.42° N, 39.83° E',
  '21.42000°N 39.83000°E',
  '21,42° N, 39,83° E',
  'N 21.42 E 39.83',
  'N21.42,E39.83',
  '39.83 east 21.42 north',
  '٢١٫٤٢° شمالًا، ٣٩٫٨٣° شرقًا',
  '21.42 ش 39.83 ق',
  'Lat: 21.42 Long: 39.83',
  'Lat. 21.42, Long. 39.83',
  'longitude=39.83, latitude=21.42',
  '{"lat": 21.42, "lng": 39.83}',
  'خط العرض: 21.42 خط الطول: 39.83',
  `21°25'12.0"N 39°49'48.0"E`,
  '21°25′12″N 39°49′48″E',
  `21º 25’ 12” N, 39º 49’ 48'' E`,
  `21°25'12,0"N 39°49'48,0"E`,
  `N 21° 25.2' E 039° 49.8'`,
  '21 25 12 N 39 49 48 E',
  '21:25:12 39:49:48',
  'geo:21.42,39.83;u=35',
  'geo:0,0?q=21.42,39.83(Home)',
  'https://www.google.com/maps/@21.42,39.83,15z',
  'https://www.google.com/maps/place/Somewhere/@21.3,39.7,12z/data=!4m5!8m2!3d21.42!4d39.83',
  'https://www.google.com/maps/search/?api=1&query=21.42%2C39.83',
  'My place: https://maps.google.com/?q=21.42,39.83',
  'maps.google.com/?q=21.42,39.83',
  'https://maps.apple.com/?ll=21.42,39.83&q=Pin',
  'https://www.openstreetmap.org/#map=15/21.42/39.83',
])('%j in one field', (text) => expect(readCoordinates(text)).toEqual(near(21.42, 39.83)));

test.each([
  ['51.5, −0.13', 51.5, -0.13],
  ['51,5, -0,13', 51.5, -0.13],
  ['51.5 -.13', 51.5, -0.13],
  ['51.5N 0.13W', 51.5, -0.13],
  [`-0°30' 10°30'`, -0.5, 10.5],
  ['33.9 جنوب 70.6 غرب', -33.9, -70.6],
  ['21 39', 21, 39],
  ['-90, 180', -90, 180],
  ['0, 0', 0, 0],
])('%j keeps its signs and limits', (text, lat, lng) =>
  expect(readCoordinates(text)).toEqual(near(lat, lng)),
);

test.each([
  ['', '', 'lat', 'missing'],
  ['21.42', ' ', 'lng', 'missing'],
  ['21,39', '', 'lng', 'missing'],
  ['90.01', '0', 'lat', 'latRange'],
  ['0', '-180.5', 'lng', 'lngRange'],
  ['21, 399', '', 'lat', 'lngRange'],
  ['21 N', '39 S', 'lng', 'sameAxis'],
  ['21.42', 'abc', 'lng', 'unreadable'],
  ['21,42,39', '', 'lat', 'unreadable'],
  ['21.42-39.83', '', 'lat', 'unreadable'],
  ['21.42 - 39.83', '', 'lat', 'unreadable'],
  ['21.4.2', '39', 'lat', 'unreadable'],
  ['-21.42 N', '39', 'lat', 'unreadable'],
  [`21°75'`, '39', 'lat', 'unreadable'],
  ['21.42, 39.83', '40', 'lat', 'unreadable'],
  ['21.42, (39.83)', '', 'lat', 'unreadable'],
  ['21.42', '(39.83)', 'lng', 'unreadable'],
  ['1e1', '', 'lat', 'unreadable'],
  ['https://maps.app.goo.gl/abc123', '', 'lat', 'link'],
  ['geo:0,0?q=Riyadh', '', 'lat', 'link'],
  ['1 '.repeat(50_000), '', 'lat', 'unreadable'],
])('%#: doubtful input names its field and its problem', (lat, lng, field, problem) => {
  expect(readCoordinates(lat, lng)).toEqual({ field, problem });
});

test('any text gives a point on Earth or a problem', () => {
  const text = fc.string({ unit: fc.constantFrom(...`0159٣.,،- °'"nsew;`), maxLength: 16 });
  fc.assert(
    fc.property(text, text, (lat, lng) => {
      const reading = readCoordinates(lat, lng);
      return (
        'problem' in reading || (Math.abs(reading.point.lat) <= 90 && Math.abs(reading.point.lng) <= 180)
      );
    }),
    { seed: 1, numRuns: 2000 },
  );
});
