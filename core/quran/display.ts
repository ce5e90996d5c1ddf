// How a stored ayah is drawn. No letter or mark changes: spaces become no-break spaces, and a number follows.
import { toArabicDigits } from '../text/digits';

import { ayahText, type QuranText } from './surahs';

/** Line height over font size. Any less and the Quran font's pause marks are clipped. */
export const QURAN_LINE_HEIGHT = 2.45;

/**
 * Ties each pause mark and sajda sign to the word before it, and the hizb sign to the word after it, so that
 * none is stranded on a line. The length is kept, so offsets into the stored text still hold.
 */
export function bindSigns(stored: string): string {
  return stored.replace(/ (?=[\u06d6-\u06dc\u06e9])/g, '\u00a0').replace(/\u06de /g, '\u06de\u00a0');
}

/** An ayah's words, each with its pause mark. */
export function wordsOf(stored: string): string[] {
  return bindSigns(stored).split(' ');
}

/** The ornament that ends an ayah, with its leading no-break space. The font draws the digits inside it. */
export function ayahEndMark(ayah: number): string {
  return `\u00a0\u06dd${toArabicDigits(String(ayah))}`;
}

export function displayAyah(stored: string, ayah: number): string {
  return bindSigns(stored) + ayahEndMark(ayah);
}

/** Al-Fatiha counts the basmala as its first ayah, and At-Tawba has none. */
export function opensWithBasmala(surah: number): boolean {
  return surah !== 1 && surah !== 9;
}

export function basmalaOf(uthmani: QuranText): string {
  return ayahText(uthmani, { surah: 1, ayah: 1 });
}
