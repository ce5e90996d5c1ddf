// Carries a match in folded text over to whole words of the Uthmani text, and cuts long ayahs around it.
import { wordsOf } from './display';

/** A stretch of an ayah as it is drawn. */
export interface Stretch {
  text: string;
  matched: boolean;
}

export interface Excerpt {
  stretches: Stretch[];
  cutAtStart: boolean;
  cutAtEnd: boolean;
}

const WORDS_AROUND = 4;
const SHOWN_WHOLE = 30;
/** The marks at which a reader may stop. An excerpt cut anywhere else could change the meaning. */
const ENDS_AT_PAUSE = /\u00a0[\u06d6-\u06d8\u06da]$/;

/** Whether Uthmani writes this word of ordinary spelling as one with the next. */
function joinsNext(words: string[], index: number): boolean {
  const [before, word, after] = [words[index - 1], words[index], words[index + 1]];
  if (word === 'ابن') return before === 'يا' && after === 'ام';
  if (word === 'وان') return after === 'لو';
  return word === 'يا' || word === 'ويا' || word === 'ها';
}

/** The places, among an ayah's Uthmani words, of those that `pattern` touches in its folded text. */
export function matchedWords(folded: string, spelling: 'ordinary' | 'uthmani', pattern: RegExp): number[] {
  const words = folded.split(' ');
  const spans = Array.from(
    folded.matchAll(pattern),
    ({ index, 0: found }) => [index, index + found.length] as const,
  );
  const places: number[] = [];
  let start = 0;
  let place = 0;
  words.forEach((word, index) => {
    if (spans.some(([from, to]) => from < start + word.length && to > start)) places.push(place);
    start += word.length + 1;
    if (spelling === 'uthmani' || !joinsNext(words, index)) place++;
  });
  return places;
}

/** A short ayah whole, or the sentences around a long one's first match. */
export function excerptOf(uthmani: string, matched: ReadonlySet<number>): Excerpt {
  const words = wordsOf(uthmani);
  let from = 0;
  let to = words.length;
  if (words.length > SHOWN_WHOLE) {
    const first = Math.max(
      words.findIndex((_, place) => matched.has(place)),
      0,
    );
    let after = first;
    while (matched.has(after)) after++;
    from = Math.max(first - WORDS_AROUND, 0);
    to = Math.min(after + WORDS_AROUND, words.length);
    while (from > 0 && !ENDS_AT_PAUSE.test(words[from - 1] ?? '')) from--;
    while (to < words.length && !ENDS_AT_PAUSE.test(words[to - 1] ?? '')) to++;
  }

  const stretches: Stretch[] = [];
  const append = (text: string, isMatch: boolean) => {
    const last = stretches[stretches.length - 1];
    if (last?.matched === isMatch) last.text += text;
    else stretches.push({ text, matched: isMatch });
  };
  words.slice(from, to).forEach((word, offset) => {
    const place = from + offset;
    if (offset > 0) append(' ', matched.has(place - 1) && matched.has(place));
    append(word, matched.has(place));
  });
  return { stretches, cutAtStart: from > 0, cutAtEnd: to < words.length };
}
