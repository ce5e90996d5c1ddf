// Captions for trouble with the device's storage.
import { defineStrings } from '@deaf-quran/core/text/language';

export const storageStrings = defineStrings({
  ar: {
    writeFailed: 'لم نتمكن من الحفظ على هذا الجهاز. أفرغ بعض المساحة قبل إغلاق التطبيق.',
    damaged: 'بعض البيانات المحفوظة تالفة. راجع الإعدادات والتنبيهات.',
  },
  en: {
    writeFailed: 'Could not save on this device. Free some space before you close the app.',
    damaged: 'Some saved data was damaged. Check your settings and alerts.',
  },
});
