// Words of the lessons page.
import { defineStrings } from '@deaf-quran/core/text/language';

export const lessonsStrings = defineStrings({
  ar: {
    title: 'الدروس',
    lead: 'يرى المستخدمون الدروس المنشورة بهذا الترتيب.',
    add: 'أضف دروسًا',
    none: 'لا دروس بعد. أضف فيديو لتبدأ.',
    earlier: 'قدّمه',
    later: 'أخّره',
    moved: 'تغيّر الترتيب.',
  },
  en: {
    title: 'Lessons',
    lead: 'Users see the published lessons in this order.',
    add: 'Add lessons',
    none: 'There are no lessons yet. Add a video to begin.',
    earlier: 'Move up',
    later: 'Move down',
    moved: 'The order is changed.',
  },
});
