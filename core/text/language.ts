// The two written languages, and the shape of a table of words in both.
export type Language = 'ar' | 'en';

export type Strings<Words> = Record<Language, Words>;

/** Arabic sets the shape, so a word missing from English is a type error. */
export function defineStrings<Words>(table: { ar: Words; en: NoInfer<Words> }): Strings<Words> {
  return table;
}
