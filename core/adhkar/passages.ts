// Fills a dhikr's Quran references from the bundled text: {2:255}, {112:1-4}, or {21:87 words 15-23}.
import { basmalaOf, displayAyah, opensWithBasmala, wordsOf } from '../quran/display';
import { ayahExists, ayahText, type QuranText } from '../quran/surahs';
import wordCounts from '../quran/tables/wordCounts.json';
import { toLatinDigits } from '../text/digits';

interface Passage {
  surah: number;
  firstAyah: number;
  lastAyah: number;
  /** For a quotation that starts or ends inside an ayah: counted from 1, through the whole passage. */
  words?: { first: number; last: number };
}

/** A stretch of a dhikr, ready to draw. Quran is set apart from the words around it. */
export interface DhikrPart {
  kind: 'words' | 'quran';
  text: string;
}

const BRACED = /(\{[^{}]*\})/;
const REFERENCE = /^\{ *(\d+) *: *(\d+)(?: *[-–] *(\d+))?(?: +words +(\d+) *[-–] *(\d+))? *\}$/;

function parsePassage(braced: string): Passage | undefined {
  const match = REFERENCE.exec(toLatinDigits(braced));
  if (!match) return undefined;
  const surah = Number(match[1]);
  const firstAyah = Number(match[2]);
  const lastAyah = Number(match[3] ?? firstAyah);
  const words = match[4] ? { first: Number(match[4]), last: Number(match[5]) } : undefined;
  const inOrder = firstAyah <= lastAyah && (!words || (words.first >= 1 && words.first <= words.last));
  if (!inOrder || !ayahExists(surah, firstAyah) || !ayahExists(surah, lastAyah)) return undefined;
  const counts = wordCounts[surah - 1]?.slice(firstAyah - 1, lastAyah) ?? [];
  if (words && words.last > counts.reduce((sum, count) => sum + count, 0)) return undefined;
  return { surah, firstAyah, lastAyah, words };
}

/** The first thing in braces, or stray brace, that is not a reference to ayahs and words that exist. */
export function findBadReference(text: string): string | undefined {
  return text.split(BRACED).find((piece) => /[{}]/.test(piece) && !parsePassage(piece));
}

function drawPassage({ surah, firstAyah, lastAyah, words }: Passage, quran: QuranText): string {
  const drawn: string[] = [];
  let wordsBefore = 0;
  for (let ayah = firstAyah; ayah <= lastAyah; ayah++) {
    const all = wordsOf(ayahText(quran, { surah, ayah }));
    const start = Math.max((words?.first ?? 1) - 1 - wordsBefore, 0);
    const end = Math.max((words?.last ?? Infinity) - wordsBefore, 0);
    const quoted = all.slice(start, end).join(' ');
    if (quoted) drawn.push(end >= all.length ? displayAyah(quoted, ayah) : quoted);
    wordsBefore += all.length;
  }
  const opening = firstAyah === 1 && !words && opensWithBasmala(surah) ? `${basmalaOf(quran)}\n` : '';
  return opening + drawn.join(' ');
}

export function dhikrParts(text: string, quran: QuranText): DhikrPart[] {
  return text
    .split(BRACED)
    .filter((piece) => piece !== '')
    .map((piece) => {
      const passage = parsePassage(piece);
      return passage ? { kind: 'quran', text: drawPassage(passage, quran) } : { kind: 'words', text: piece };
    });
}

/** The whole dhikr as one string, for copying and for screen readers. */
export function dhikrText(text: string, quran: QuranText): string {
  return dhikrParts(text, quran)
    .map((part) => part.text)
    .join('');
}
