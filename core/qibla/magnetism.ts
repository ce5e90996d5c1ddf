// Headings from the Earth's magnetic field, and their correction to true north.
// @ts-expect-error magvar ships no types.
import { magvar } from 'magvar';

import { type Point, toDegrees } from '../places/place';

import { wrapDegrees } from './qibla';

/** In the phone's axes: x to its right, y to its top, z out of its screen. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

/** Degrees that magnetic north lies east of true north, by the World Magnetic Model. */
export function declinationAt({ lat, lng }: Point, now: number): number {
  return Number(magvar(lat, lng, 0, new Date(now)));
}

export function trueHeading(magneticHeading: number, declination: number): number {
  return wrapDegrees(magneticHeading + declination);
}

const sizeOf = ({ x, y, z }: Vector) => Math.hypot(x, y, z);

const cross = (a: Vector, b: Vector): Vector => ({
  x: a.y * b.z - a.z * b.y,
  y: a.z * b.x - a.x * b.z,
  z: a.x * b.y - a.y * b.x,
});

/** Where the top of the phone points, from magnetic north, however it is tilted. */
export function magneticHeadingOf(field: Vector, up: Vector): number {
  const east = cross(field, up);
  const north = cross(up, east);
  return wrapDegrees(toDegrees(Math.atan2(east.y * sizeOf(up), north.y)));
}

const EARTH_FIELD_MICROTESLA = { min: 20, max: 70 };

/** A field of another strength comes from a magnet, nearby steel or an uncalibrated sensor. */
export function isEarthField(field: Vector): boolean {
  return sizeOf(field) >= EARTH_FIELD_MICROTESLA.min && sizeOf(field) <= EARTH_FIELD_MICROTESLA.max;
}
