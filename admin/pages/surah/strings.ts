// Words of one surah's page.
import { countArabic, countEnglish } from '@deaf-quran/core/text/format';
import { defineStrings } from '@deaf-quran/core/text/language';

export const surahStrings = defineStrings({
  ar: {
    back: 'كل السور',
    ayahs: (count: number) =>
      countArabic(count, { one: 'آية واحدة', two: 'آيتان', few: 'آيات', many: 'آية' }),
    add: 'أضف فيديو',
    accessHint: 'يسري فورًا على كل فيديوهات هذه السورة.',
    none: 'ليس لهذه السورة فيديو بعد. أضف واحدًا لتبدأ.',
  },
  en: {
    back: 'All surahs',
    ayahs: (count) => countEnglish(count, 'ayah'),
    add: 'Add a video',
    accessHint: 'Applies at once to all of this surah’s videos.',
    none: 'This surah has no video yet. Add one to begin.',
  },
});
