// Turns what is typed or pasted into the latitude and longitude fields into a point, or says what is wrong.
import { toLatinDigits } from '../text/digits';

import { type Angle, type Axis, readAngles } from './angles';
import type { Point } from './place';

export type CoordinatesProblem = 'missing' | 'unreadable' | 'latRange' | 'lngRange' | 'sameAxis' | 'link';

export type CoordinatesReading = { point: Point } | { field: Axis; problem: CoordinatesProblem };

export const MAX_COORDINATES_LENGTH = 2000;

const NUMBER = String.raw`([+-]?\d+(?:\.\d+)?)`;
/** Where map apps put the point in a link. A pin comes before the centre of the view. */
const LINK_FORMS = [
  `!3d${NUMBER}!4d${NUMBER}`,
  `[?&]mlat=${NUMBER}&mlon=${NUMBER}`,
  `[?&](?:q|query|ll|coordinate|destination|daddr)=(?:loc:|ll\\.)?${NUMBER},[ +]?${NUMBER}`,
  `/(?:place|search)/${NUMBER},[ +]?${NUMBER}`,
  `/@${NUMBER},${NUMBER}`,
  `#map=[\\d.]+/${NUMBER}/${NUMBER}`,
  // geo:0,0 is how Android says "search by name".
  `geo:(?!0,0\\?)${NUMBER},${NUMBER}`,
];

const isLink = (text: string) => /https?:|geo:|maps[./]/.test(text);

function clean(text: string): string {
  return toLatinDigits(text)
    .toLowerCase()
    .replace(/[！-～]/g, (wide) => String.fromCharCode(wide.charCodeAt(0) - 0xfee0))
    .replace(/[\u061c\u064b\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g, '')
    .replace(/[−–—‐‑]/g, '-')
    .replace(/٫/g, '.')
    .replace(/،/g, ',')
    .replace(/؛/g, ';')
    .replace(/\s+/g, ' ')
    .trim();
}

function anglesIn(text: string): Angle[] {
  if (text.length > MAX_COORDINATES_LENGTH) return [];
  // Right-to-left text shows a minus after its number, and people type what they see.
  if (!isLink(text)) return readAngles(text.replace(/^([\d.,]+)-$/, '-$1'));
  const link = text.replace(/%2c/g, ',').replace(/%20/g, ' ');
  const [, lat, lng] = LINK_FORMS.map((form) => new RegExp(form).exec(link)).find(Boolean) ?? [];
  return lat && lng ? [{ degrees: Number(lat) }, { degrees: Number(lng) }] : [];
}

/** `field` is where both angles were typed, when they share one. */
function pointOf(first: Angle, second: Angle, field?: Axis): CoordinatesReading {
  if (first.axis && first.axis === second.axis) return { field: field ?? 'lng', problem: 'sameAxis' };
  const [lat, lng] = first.axis === 'lng' || second.axis === 'lat' ? [second, first] : [first, second];
  if (Math.abs(lat.degrees) > 90) return { field: field ?? 'lat', problem: 'latRange' };
  if (Math.abs(lng.degrees) > 180) return { field: field ?? 'lng', problem: 'lngRange' };
  return { point: { lat: lat.degrees, lng: lng.degrees } };
}

/** Either field may hold both numbers, or a link from a map, while the other is empty. */
export function readCoordinates(latText: string, lngText = ''): CoordinatesReading {
  const fields = (['lat', 'lng'] as const).map((field) => {
    const text = clean(field === 'lat' ? latText : lngText);
    return { field, text, angles: anglesIn(text) };
  });
  const unread = fields.find(({ text, angles }) => text && angles.length === 0);
  if (unread) return { field: unread.field, problem: isLink(unread.text) ? 'link' : 'unreadable' };

  const [first, second, third] = fields.flatMap(({ angles }) => angles);
  const pairField = fields.find(({ angles }) => angles.length === 2)?.field;
  if (third) return { field: pairField ?? 'lat', problem: 'unreadable' };
  if (!first || !second) return { field: fields[0]?.text ? 'lng' : 'lat', problem: 'missing' };
  return pointOf(first, second, pairField);
}
