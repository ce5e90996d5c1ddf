// The 604 pages of the Madinah mushaf and the 30 juz.
import { ayahAt, ayahIndex, type AyahRef } from './surahs';
import starts from './tables/divisions.json';

const AYAH_COUNT = 6236;

export const PAGE_COUNT = starts.pages.length;

/** The first ayah of each juz; juz 1 is at index 0. */
export const JUZ_STARTS: readonly AyahRef[] = starts.juzs.map(ayahAt);

function partHolding(partStarts: number[], ref: AyahRef): number {
  const index = ayahIndex(ref);
  const next = partStarts.findIndex((start) => start > index);
  return next === -1 ? partStarts.length : next;
}

/** From 1 to 604. */
export function pageOf(ref: AyahRef): number {
  return partHolding(starts.pages, ref);
}

/** From 1 to 30. */
export function juzOf(ref: AyahRef): number {
  return partHolding(starts.juzs, ref);
}

/** In order, across surahs. Empty for a page that does not exist. */
export function ayahsOnPage(page: number): AyahRef[] {
  const first = starts.pages[page - 1];
  if (first === undefined) return [];
  const end = starts.pages[page] ?? AYAH_COUNT;
  return Array.from({ length: end - first }, (_, offset) => ayahAt(first + offset));
}
