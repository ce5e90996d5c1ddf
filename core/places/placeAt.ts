// Gives a point its zone, country and name, with no network.
import zoneAt from '@photostructure/tz-lookup';
import moment from 'moment-timezone';

import { CITY_LINES, cityOfLine } from './cities';
import { distanceKm, type Place, type Point } from './place';

/** The zone lookup can be wrong by about this much at a border. */
const BORDER_DEGREES = 0.2;
/** Within this distance a city's own zone is surer than the lookup, and the largest city names the place. */
const CENTRE_KM = 8;
/** Nearer than this to a city, a larger neighbour does not take its name. */
const OWN_STREETS_KM = 3;
const OUTSKIRTS_KM = 25;
const NEAR_KM = 150;

function zonesAround({ lat, lng }: Point): string[] {
  const steps = [-BORDER_DEGREES, 0, BORDER_DEGREES];
  const clamp = (degrees: number, limit: number) => Math.max(-limit, Math.min(limit, degrees));
  return steps.flatMap((north) =>
    steps.map((east) => zoneAt(clamp(lat + north, 90), clamp(lng + east, 180))),
  );
}

/** `phoneZone`, given when the phone is at the point, settles which side of a border it is on. */
export function placeAt(point: Point, phoneZone?: string): Place {
  const { lat, lng } = point;
  const bySize = CITY_LINES.map(cityOfLine).map((city) => ({ city, km: distanceKm(point, city) }));
  const byDistance = bySize.filter(({ km }) => km <= NEAR_KM).sort((one, other) => one.km - other.km);
  const [nearest] = byDistance;

  const mapZone = nearest && nearest.km <= CENTRE_KM ? nearest.city.timeZone : zoneAt(lat, lng);
  const timeZone = phoneZone && zonesAround(point).includes(phoneZone) ? phoneZone : mapZone;

  const inZone = ({ city }: (typeof bySize)[number]) => city.timeZone === timeZone;
  const largestWithin = (km: number) => bySize.find((entry) => entry.km <= km && inZone(entry));
  const named = largestWithin(OWN_STREETS_KM) ?? largestWithin(CENTRE_KM) ?? byDistance.find(inZone);
  const country =
    (named ?? bySize.find(inZone))?.city.country ?? moment.tz.zone(timeZone)?.countries()[0] ?? null;

  if (!named) return { lat, lng, timeZone, country, name: null };
  const { ar, en } = named.city.name;
  const name = named.km <= OUTSKIRTS_KM ? { ar, en } : { ar: `قرب ${ar}`, en: `Near ${en}` };
  return { lat, lng, timeZone, country, name };
}
