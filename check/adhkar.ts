// Compares the letters and counts of the bundled adhkar with the transcription in adhkar.json.
import { z } from 'zod';

import { BUNDLED_ADHKAR } from '@deaf-quran/core/adhkar/bundled';
import { dhikrText } from '@deaf-quran/core/adhkar/passages';
import plain from '@deaf-quran/core/quran/data/plain.json';

import { readReference } from './readReference';
import type { Check } from './types';

const itemSchema = z.object({ category: z.string(), text: z.string(), repeat: z.number() });

/** Where the transcription is not followed. docs/texts.md gives the same list. */
const EXCEPTIONS = [
  // In 2:255 it seats the hamza on a waw. Quran passages are Tanzil's, which seats it on a ya.
  { theirs: 'يؤوده', ours: 'يئوده' },
];

const lettersOf = (text: string) => text.normalize('NFC').replace(/[^\u0621-\u063a\u0641-\u064a]/g, '');

function problemWith({ category, text, repeat }: z.infer<typeof itemSchema>): string | undefined {
  const letters = EXCEPTIONS.reduce((all, { theirs, ours }) => all.replaceAll(theirs, ours), lettersOf(text));
  // The transcription quotes the Quran in ordinary spelling, so references are filled from the plain text.
  const counts = BUNDLED_ADHKAR.filter(
    (dhikr) => dhikr.category === category && lettersOf(dhikrText(dhikr.text, plain)) === letters,
  ).map((dhikr) => dhikr.repeat);
  if (counts.length === 0) return `no ${category} dhikr has these letters`;
  return counts.includes(repeat) ? undefined : `repeat is ${counts.join(' or ')}, expected ${repeat}`;
}

export const check: Check = async (dir) => {
  const reference = await readReference(dir, 'adhkar.json', z.object({ items: z.array(itemSchema) }));
  return (reference?.items ?? []).map((item, index) => ({
    name: `item ${index + 1}, ${item.text.replace(/\s+/g, ' ').slice(0, 40)}`,
    problem: problemWith(item),
  }));
};
