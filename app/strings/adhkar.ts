// Words for the adhkar.
import { countArabic, formatNumber } from '@deaf-quran/core/text/format';
import { defineStrings } from '@deaf-quran/core/text/language';

export const adhkarStrings = defineStrings({
  ar: {
    title: 'الأذكار',
    category: 'نوع الأذكار',
    categories: { morning: 'الصباح', evening: 'المساء', dua: 'الأدعية' },
    dhikr: 'ذكر',
    times: (count: number) =>
      countArabic(count, { one: 'مرة واحدة', two: 'مرتان', few: 'مرات', many: 'مرة' }),
    tapToCount: 'اضغط للعدّ',
    done: 'تم',
    progress: (count: number, repeat: number) =>
      `${formatNumber(count, 'ar')} من ${formatNumber(repeat, 'ar')}`,
    restart: (name: string) => `إعادة العدّ: ${name}`,
    restarted: 'بدأ العدّ من جديد',
    allDone: 'أتممت الأذكار. تقبّل الله منك.',
    none: 'لا توجد أذكار هنا الآن',
    noneHint: 'اختر نوعًا آخر من الأعلى.',
  },
  en: {
    title: 'Adhkar',
    category: 'Kind of adhkar',
    categories: { morning: 'Morning', evening: 'Evening', dua: 'Supplications' },
    dhikr: 'Dhikr',
    times: (count) => (count === 1 ? 'Once' : `${count} times`),
    tapToCount: 'Tap to count',
    done: 'Done',
    progress: (count, repeat) => `${count} of ${repeat}`,
    restart: (name) => `Count again: ${name}`,
    restarted: 'The count starts again',
    allDone: 'You finished them all. May Allah accept it.',
    none: 'No adhkar here now',
    noneHint: 'Choose another kind at the top.',
  },
});
