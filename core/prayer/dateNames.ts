// Writes dates in words. The names are kept here, since phones' own differ and some are wrong.
import { localDigits } from '../text/format';
import { defineStrings, type Language } from '../text/language';

import type { LocalDate } from './dates';
import type { HijriDate } from './hijri';

const NAMES = defineStrings({
  ar: {
    weekdays: 'الأحد|الاثنين|الثلاثاء|الأربعاء|الخميس|الجمعة|السبت',
    months: 'يناير|فبراير|مارس|أبريل|مايو|يونيو|يوليو|أغسطس|سبتمبر|أكتوبر|نوفمبر|ديسمبر',
    hijriMonths:
      'محرم|صفر|ربيع الأول|ربيع الآخر|جمادى الأولى|جمادى الآخرة|رجب|شعبان|رمضان|شوال|ذو القعدة|ذو الحجة',
    hijriEra: 'هـ',
  },
  en: {
    weekdays: 'Sunday|Monday|Tuesday|Wednesday|Thursday|Friday|Saturday',
    months: 'January|February|March|April|May|June|July|August|September|October|November|December',
    hijriMonths:
      'Muharram|Safar|Rabi al-Awwal|Rabi al-Akhir|Jumada al-Ula|Jumada al-Akhirah|Rajab|Shaban|Ramadan|Shawwal|Dhu al-Qadah|Dhu al-Hijjah',
    hijriEra: 'AH',
  },
});

const pick = (names: string, index: number) => names.split('|')[index] ?? '';

function weekdayName(date: LocalDate, language: Language): string {
  return pick(NAMES[language].weekdays, new Date(date).getUTCDay());
}

/** "Monday 8 February" */
export function formatDay(date: LocalDate, language: Language): string {
  const utc = new Date(date);
  const month = pick(NAMES[language].months, utc.getUTCMonth());
  return localDigits(`${weekdayName(date, language)} ${utc.getUTCDate()} ${month}`, language);
}

/** "Monday 8 February 2027" */
export function formatDate(date: LocalDate, language: Language): string {
  return `${formatDay(date, language)} ${localDigits(date.slice(0, 4), language)}`;
}

/** "1 Ramadan 1448 AH" */
export function formatHijri({ year, month, day }: HijriDate, language: Language): string {
  const { hijriMonths, hijriEra } = NAMES[language];
  return localDigits(`${day} ${pick(hijriMonths, month - 1)} ${year} ${hijriEra}`, language);
}
