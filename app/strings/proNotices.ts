// The captions shown above every screen when Pro comes on.
import { defineStrings } from '@deaf-quran/core/text/language';

export const proNoticeStrings = defineStrings({
  ar: {
    subscribed: 'تم تفعيل برو. شكرًا لك.',
    favoriteSaved: 'تم تفعيل برو. تم الحفظ في المفضلة.',
    downloadQueued: 'تم تفعيل برو. أُضيف إلى التنزيلات.',
  },
  en: {
    subscribed: 'Pro is on. Thank you.',
    favoriteSaved: 'Pro is on. Saved to favorites.',
    downloadQueued: 'Pro is on. Added to downloads.',
  },
});
