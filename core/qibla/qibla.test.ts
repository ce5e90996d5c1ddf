// The qibla bearing, and headings from the raw sensors.
import { Coordinates, Qibla } from 'adhan';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { toRadians } from '../places/place';
import { LONDON } from '../testing/places';

import { declinationAt, isEarthField, magneticHeadingOf, type Vector } from './magnetism';
import { qiblaFrom, shortestTurn } from './qibla';

const whole = (min: number, max: number) => fc.integer({ min, max });

test('the bearing is 119° from London, and agrees with adhan’s everywhere', () => {
  expect(Math.round(qiblaFrom(LONDON).bearing)).toBe(119);
  fc.assert(
    fc.property(whole(-89, 89), whole(-180, 180), (lat, lng) => {
      expect(shortestTurn(qiblaFrom({ lat, lng }).bearing, Qibla(new Coordinates(lat, lng)))).toBeCloseTo(
        0,
        1,
      );
    }),
    { seed: 1 },
  );
});

test('a degree of latitude due north is 111 km away, facing south', () => {
  expect(qiblaFrom({ lat: 22.4225, lng: 39.8262 })).toEqual({
    bearing: 180,
    distanceKm: expect.closeTo(111.2, 1),
  });
});

test('the declination is a number at the poles too', () => {
  for (const lat of [-90, 90]) expect(declinationAt({ lat, lng: 0 }, Date.parse('2027-01-01'))).not.toBeNaN();
});

test('the heading does not change as the phone tilts', () => {
  const turn = (a: number, b: number, degrees: number) => {
    const [cos, sin] = [Math.cos(toRadians(degrees)), Math.sin(toRadians(degrees))];
    return [a * cos - b * sin, a * sin + b * cos] as const;
  };
  fc.assert(
    fc.property(whole(0, 359), whole(-70, 70), whole(-70, 70), (heading, pitch, roll) => {
      // A vector given as east, north and up, seen from the phone.
      const seen = (world: Vector): Vector => {
        const [right, ahead] = turn(world.x, world.y, heading);
        const [y, out] = turn(ahead, world.z, pitch);
        const [x, z] = turn(right, out, roll);
        return { x, y, z };
      };
      const found = magneticHeadingOf(seen({ x: 0, y: 20, z: -44 }), seen({ x: 0, y: 0, z: 9.8 }));
      expect(shortestTurn(heading, found)).toBeCloseTo(0, 6);
    }),
    { seed: 1 },
  );
});

test('a magnet, or a sensor that reads nothing, is not the Earth’s field', () => {
  expect([0, 45, 300].map((z) => isEarthField({ x: 0, y: 0, z }))).toEqual([false, true, false]);
});
