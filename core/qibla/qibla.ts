// The direction and distance of the Kaaba, and the angles of the compass needle.
import { distanceKm, type Point, toDegrees, toRadians } from '../places/place';

const KAABA: Point = { lat: 21.4225, lng: 39.8262 };

/** From 0 up to, but not including, 360. */
export const wrapDegrees = (degrees: number) => ((degrees % 360) + 360) % 360;

/** The bearing is along the great circle, in degrees clockwise from true north. */
export function qiblaFrom(point: Point): { bearing: number; distanceKm: number } {
  const [lat, kaabaLat] = [toRadians(point.lat), toRadians(KAABA.lat)];
  const lngGap = toRadians(KAABA.lng - point.lng);
  const bearing = Math.atan2(
    Math.sin(lngGap) * Math.cos(kaabaLat),
    Math.cos(lat) * Math.sin(kaabaLat) - Math.sin(lat) * Math.cos(kaabaLat) * Math.cos(lngGap),
  );
  return { bearing: wrapDegrees(toDegrees(bearing)), distanceKm: distanceKm(point, KAABA) };
}

/** Clockwise from the top of the phone. `heading` is from true north. */
export function needleAngle(bearing: number, heading: number): number {
  return wrapDegrees(bearing - heading);
}

/** From −180 to 180: the way round that is shorter, positive being clockwise. */
export function shortestTurn(from: number, to: number): number {
  return wrapDegrees(to - from + 180) - 180;
}

export type Aim = 'facing' | 'left' | 'right';

const FACING_DEGREES = 4;
/** Wider on the way out, so that a shaking hand gives one tap rather than many. */
const LEAVING_DEGREES = 9;

export function aimOf(needle: number, before?: Aim): Aim {
  const turn = shortestTurn(0, needle);
  if (Math.abs(turn) <= (before === 'facing' ? LEAVING_DEGREES : FACING_DEGREES)) return 'facing';
  return turn > 0 ? 'right' : 'left';
}
