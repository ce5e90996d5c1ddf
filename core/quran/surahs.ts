// The 114 surahs, and the ways to name an ayah: by surah and number, as "2:255", or by its place in the book.
import surahTable from './tables/surahs.json';

export interface Surah {
  number: number;
  /** Without the word "سورة". */
  nameAr: string;
  nameEn: string;
  ayahCount: number;
  revealedIn: 'makkah' | 'madinah';
}

export interface AyahRef {
  surah: number;
  ayah: number;
}

/** One of the bundled texts: `text[surah - 1][ayah - 1]`. */
export type QuranText = readonly (readonly string[])[];

export const SURAHS = surahTable as readonly Surah[];

/** Undefined for a number that is no surah's. */
export function surahOf(number: number): Surah | undefined {
  return SURAHS[number - 1];
}

export function ayahExists(surah: number, ayah: number): boolean {
  return Number.isInteger(ayah) && ayah >= 1 && ayah <= (surahOf(surah)?.ayahCount ?? 0);
}

export function formatAyahRef({ surah, ayah }: AyahRef): string {
  return `${surah}:${ayah}`;
}

/** Reads "2:255". Only that spelling of an ayah that exists is taken, so that each ayah has one ref. */
export function parseAyahRef(ref: string): AyahRef | undefined {
  const match = /^([1-9]\d{0,2}):([1-9]\d{0,2})$/.exec(ref);
  const parsed = { surah: Number(match?.[1]), ayah: Number(match?.[2]) };
  return ayahExists(parsed.surah, parsed.ayah) ? parsed : undefined;
}

/** Empty for an ayah that does not exist. */
export function ayahText(text: QuranText, { surah, ayah }: AyahRef): string {
  return text[surah - 1]?.[ayah - 1] ?? '';
}

/** The ayah's place in the whole book, from 0 to 6235. */
export function ayahIndex({ surah, ayah }: AyahRef): number {
  return SURAHS.slice(0, surah - 1).reduce((before, { ayahCount }) => before + ayahCount, ayah - 1);
}

export function ayahAt(index: number): AyahRef {
  let remaining = index;
  for (const { number, ayahCount } of SURAHS) {
    if (remaining < ayahCount) return { surah: number, ayah: remaining + 1 };
    remaining -= ayahCount;
  }
  throw new RangeError(`The Quran has no ayah at index ${index}.`);
}
