// Compares each bundled ayah, with its page and juz, with Tanzil's own files in quran.json.
import { z } from 'zod';

import plain from '@deaf-quran/core/quran/data/plain.json';
import uthmani from '@deaf-quran/core/quran/data/uthmani.json';
import { basmalaOf, opensWithBasmala } from '@deaf-quran/core/quran/display';
import { ayahsOnPage, juzOf, pageOf } from '@deaf-quran/core/quran/divisions';
import {
  ayahText,
  formatAyahRef,
  parseAyahRef,
  type AyahRef,
  type QuranText,
} from '@deaf-quran/core/quran/surahs';

import { readReference } from './readReference';
import type { Check } from './types';

const ayahSchema = z
  .object({ uthmani: z.string(), simple: z.string(), page: z.number(), juz: z.number() })
  .partial()
  .extend({ ref: z.string() });

/** Tanzil's files put the basmala inside ayah 1, where the app draws it above the surah. */
function asTanzilWritesIt(text: QuranText, ref: AyahRef): string {
  const ayah = ayahText(text, ref).replace(/^\u06de /, ''); // Tanzil's files have no hizb sign.
  return ref.ayah === 1 && opensWithBasmala(ref.surah) ? `${basmalaOf(text)} ${ayah}` : ayah;
}

/** In 95:1 and 97:1 Tanzil puts a shadda on the basmala's first letter, for reading on from the surah before. */
function withoutJoiningShadda(expected: string | undefined, { surah, ayah }: AyahRef) {
  return ayah === 1 && (surah === 95 || surah === 97) ? expected?.replace(/^(\u0628)\u0651/, '$1') : expected;
}

function problemWith(expected: z.infer<typeof ayahSchema>): string | undefined {
  const ref = parseAyahRef(expected.ref);
  if (!ref) return 'no such ayah is bundled';
  const fields = [
    ['uthmani', asTanzilWritesIt(uthmani, ref), withoutJoiningShadda(expected.uthmani, ref)],
    ['simple', asTanzilWritesIt(plain, ref), expected.simple],
    ['page', pageOf(ref), expected.page],
    ['juz', juzOf(ref), expected.juz],
  ] as const;
  const problems = fields
    .filter(([, ours, theirs]) => theirs !== undefined && ours !== theirs)
    .map(([field, ours, theirs]) => `${field} is ${ours}, expected ${theirs}`);
  if (!ayahsOnPage(pageOf(ref)).map(formatAyahRef).includes(expected.ref)) problems.push('its page omits it');
  return problems.join('; ') || undefined;
}

export const check: Check = async (dir) => {
  const reference = await readReference(dir, 'quran.json', z.object({ ayahs: z.array(ayahSchema) }));
  return (reference?.ayahs ?? []).map((ayah) => ({ name: ayah.ref, problem: problemWith(ayah) }));
};
