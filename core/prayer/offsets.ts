// The minutes that match a local mosque, kept with the place where they were set.
import { distanceKm, type Point } from '../places/place';

import type { Prayer } from './prayers';

export type Offsets = Record<Prayer, number>;

export interface PlaceOffsets extends Point {
  minutes: Offsets;
}

export const NO_OFFSETS: Offsets = { fajr: 0, dhuhr: 0, asr: 0, maghrib: 0, isha: 0 };
export const MAX_OFFSET_MINUTES = 30;
export const MAX_OFFSET_PLACES = 20;
/** About one large city. */
const SAME_TOWN_KM = 25;

const isNear = (one: Point, other: Point) => distanceKm(one, other) <= SAME_TOWN_KM;

export function offsetsAt(saved: PlaceOffsets[], point: Point): Offsets | undefined {
  return saved.find((entry) => isNear(entry, point))?.minutes;
}

export function withoutOffsetsAt(saved: PlaceOffsets[], point: Point): PlaceOffsets[] {
  return saved.filter((entry) => !isNear(entry, point));
}

/** The newest place comes first, and the oldest makes way when the list is full. */
export function withOffsets(saved: PlaceOffsets[], { lat, lng }: Point, minutes: Offsets): PlaceOffsets[] {
  return [{ lat, lng, minutes }, ...withoutOffsetsAt(saved, { lat, lng })].slice(0, MAX_OFFSET_PLACES);
}
