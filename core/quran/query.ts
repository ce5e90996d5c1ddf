// Reads what was typed or pasted into the search field.
import { toLatinDigits } from '../text/digits';

import { fold, usesRespelling } from './fold';

/** Room for the longest ayah twice over, with all its marks. */
export const MAX_QUERY_LENGTH = 3000;
const MIN_LETTERS = 2;

export type QueryProblem = 'tooShort' | 'notArabic' | 'tooLong';

export interface Query {
  folded: string;
  /** It carries signs that only Uthmani text has, so its spelling may be Uthmani too. */
  looksUthmani: boolean;
  looksRespelled: boolean;
}

const UTHMANI_SIGN = /[\u0653-\u065f\u0670\u0671\u06d6-\u06ed\u08ca-\u08ff]/;
/** Some Quran fonts keep their ayah numbers where Unicode has ligatures. */
const NUMBER_GLYPH = /\s[\ufc00-\ufd1d](?=\s|$)/g;
/** Such as [البقرة: 255]. */
const CITATION = /[[(﴿][^[\]()﴿﴾\d]{1,24}[:،,][^[\]()﴿﴾\d]{0,8}\d[\d\s–-]*[\])﴾]/g;
const AYAH_BOUNDARY = /[\d*۝﴿﴾{}()[\]\n]+/;
const BASMALA_LIGATURE = '\ufdfd';

/**
 * A paste may hold several ayahs with their numbers, a basmala or a citation. A match lies inside one ayah,
 * so the longest stretch between those is searched.
 */
function longestStretch(text: string, basmala: string): string {
  return toLatinDigits(text)
    .replace(CITATION, '\n')
    .split(AYAH_BOUNDARY)
    .map(fold)
    .map((stretch) =>
      stretch.length > basmala.length + MIN_LETTERS && stretch.startsWith(`${basmala} `)
        ? stretch.slice(basmala.length + 1)
        : stretch,
    )
    .reduce((longest, stretch) => (stretch.length > longest.length ? stretch : longest));
}

/** `basmala` is the folded text of 1:1. */
export function readQuery(typed: string, basmala: string): Query | QueryProblem {
  if (typed.length > MAX_QUERY_LENGTH) return 'tooLong';
  const text = typed
    .replace(NUMBER_GLYPH, '\n')
    .replaceAll(BASMALA_LIGATURE, `${basmala} `)
    .normalize('NFKC');
  // A common misspelling of هذا, too short for the loose steps to forgive.
  const folded = longestStretch(text, basmala).replaceAll('هاذا', 'هذا');
  if (folded.replaceAll(' ', '').length >= MIN_LETTERS) {
    return { folded, looksUthmani: UTHMANI_SIGN.test(text), looksRespelled: usesRespelling(text) };
  }
  return folded === '' && /[^\s\u0600-\u06ff]|[٠-٩۰-۹]/.test(text) ? 'notArabic' : 'tooShort';
}
