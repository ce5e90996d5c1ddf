// Words of the Prayer screen.
import { countArabic, countEnglish } from '@deaf-quran/core/text/format';
import { defineStrings } from '@deaf-quran/core/text/language';

/** After another noun, two minutes take the genitive. */
export const minutesInArabic = (count: number, two = 'دقيقتان') =>
  countArabic(count, { one: 'دقيقة', two, few: 'دقائق', many: 'دقيقة' });
const hoursInArabic = (count: number) =>
  countArabic(count, { one: 'ساعة', two: 'ساعتان', few: 'ساعات', many: 'ساعة' });

export const prayerStrings = defineStrings({
  ar: {
    title: 'مواقيت الصلاة',
    noTimes: 'اتصل بالإنترنت مرة واحدة لتحميل مواقيت الصلاة',
    noTimesHint: 'أو اختر مدينتك الآن، بلا إنترنت.',
    prayerIn: (prayer: string) => `${prayer} بعد`,
    at: (clock: string) => `الساعة ${clock}`,
    tomorrowAt: (clock: string) => `غدًا الساعة ${clock}`,
    remaining: (prayer: string, hours: number, minutes: number) =>
      `الباقي على ${prayer}: ${hours > 0 ? `${hoursInArabic(hours)} و` : ''}${minutesInArabic(minutes)}`,
    dayBefore: 'اليوم السابق',
    dayAfter: 'اليوم التالي',
    today: 'العودة إلى اليوم',
    afterMidnight: 'بعد منتصف الليل',
    beforeMidnight: 'في الليلة السابقة',
    ramadanIsha: 'رمضان: بعد ٣٠ دقيقة إضافية',
    later: (minutes: number) => `تأخير ${minutesInArabic(minutes, 'دقيقتين')}`,
    earlier: (minutes: number) => `تقديم ${minutesInArabic(minutes, 'دقيقتين')}`,
    estimated: 'أوقات تقديرية',
    estimatedHint: 'الليل أو النهار طويل جدًا هنا. حسبنا الأوقات عند خط عرض ٦٢°. اسأل مسجدك.',
    clockWrong: 'ساعة جهازك غير صحيحة',
    clockWrongHint: (ahead: boolean) =>
      `${ahead ? 'ستأتي التنبيهات مبكرة' : 'ستأتي التنبيهات متأخرة'}. شغّل الوقت التلقائي في إعدادات الجهاز.`,
    newCountry: (country: string) => `أنت الآن في ${country}`,
    newCountryHint: (method: string) => `طريقة الحساب هنا: ${method}`,
    takeMethod: 'استخدم هذه الطريقة',
    keepMethod: 'أبقِ طريقتي',
    alertSettingsHint: 'الاهتزاز والتذكير',
  },
  en: {
    title: 'Prayer times',
    noTimes: 'Connect once to load prayer times',
    noTimesHint: 'Or choose your city now, with no internet.',
    prayerIn: (prayer) => `${prayer} in`,
    at: (clock) => `at ${clock}`,
    tomorrowAt: (clock) => `tomorrow at ${clock}`,
    remaining: (prayer, hours, minutes) =>
      `${prayer} in ${hours > 0 ? `${countEnglish(hours, 'hour')} ` : ''}${countEnglish(minutes, 'minute')}`,
    dayBefore: 'Previous day',
    dayAfter: 'Next day',
    today: 'Back to today',
    afterMidnight: 'After midnight',
    beforeMidnight: 'The night before',
    ramadanIsha: 'Ramadan: 30 minutes later',
    later: (minutes) => `${minutes} min later`,
    earlier: (minutes) => `${minutes} min earlier`,
    estimated: 'Estimated times',
    estimatedHint: 'The day or night is very long here. These times are for latitude 62°. Ask your mosque.',
    clockWrong: 'This device’s clock is wrong',
    clockWrongHint: (ahead) =>
      `Alerts will come ${ahead ? 'early' : 'late'}. Turn on automatic time in the device’s settings.`,
    newCountry: (country) => `You are now in ${country}`,
    newCountryHint: (method) => `The method used here: ${method}`,
    takeMethod: 'Use this method',
    keepMethod: 'Keep mine',
    alertSettingsHint: 'Vibrations and reminders',
  },
});
