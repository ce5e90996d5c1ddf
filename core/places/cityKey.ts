// Folds a city's name, or what is typed for it, so that its common spellings are equal.
const SAME_LETTERS: Record<string, string> = {
  ٱ: 'ا',
  ى: 'ي',
  ی: 'ي',
  ة: 'ه',
  ہ: 'ه',
  ک: 'ك',
  ı: 'i',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ß: 'ss',
  æ: 'ae',
};

export function cityKey(text: string): string {
  return (
    text
      // Splitting letters from their marks also takes the hamza off its seat.
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\u0300-\u036f\u064b-\u0655\u0670\u0640\u200b-\u200f\u202a-\u202e'`‘’ʻʼʿʾ]/g, '')
      .replace(/[ٱىیةہکıøłđßæ]/g, (letter) => SAME_LETTERS[letter] ?? letter)
      .replace(/[^a-z0-9ء-ي]+/g, ' ')
      // People type a name with or without its article.
      .replace(/(^| )(?:ال|[ae]l (?=\S))/g, '$1')
      .trim()
  );
}

/** The consonants that stay the same in Riyadh and Riad, or in Jeddah and Jidda. */
export function skeletonOf(key: string): string {
  return key
    .replace(/[aeiouyhw اويه]/g, '')
    .replace(/[cq]/g, 'k')
    .replace(/[غق]/g, 'ج')
    .replace(/ط/g, 'ت')
    .replace(/(.)\1+/g, '$1');
}

/** The letters of a skeleton that stand for themselves alone, so that every name which has it holds them. */
export function unmergedLetters(skeleton: string): string[] {
  return [...new Set(skeleton.replace(/[kجت]/g, ''))];
}
