// The captions shown above every screen when Pro comes on.
import { defineStrings } from '@deaf-quran/core/text/language';

export const proNoticeStrings = defineStrings({
  ar: {
    subscribed: 'برو يعمل الآن. شكرًا لك.',
    favoriteSaved: 'برو يعمل الآن. تم الحفظ في المفضلة.',
    downloadQueued: 'برو يعمل الآن. أُضيف إلى التنزيلات.',
  },
  en: {
    subscribed: 'Pro is on. Thank you.',
    favoriteSaved: 'Pro is on. Saved to favorites.',
    downloadQueued: 'Pro is on. Added to downloads.',
  },
});
