// Words of the coverage grid.
import { defineStrings } from '@deaf-quran/core/text/language';

import { arabic } from '../../state/language';

export const coverageStrings = defineStrings({
  ar: {
    title: 'فيديوهات السور',
    lead: 'اختر سورة لترفع فيديوها وتحدد آياته وتنشره.',
    add: 'أضف فيديوهات',
    covered: (count: number, all: number) => `السور المنشورة: ${arabic(count)} من ${arabic(all)}`,
    allLanguages: 'كل لغات الإشارة',
    show: 'اعرض',
    all: 'الكل',
    published: 'منشور',
    draft: 'مسودة',
    missing: 'بلا فيديو',
    noneMatch: 'لا سورة في هذه الحالة.',
  },
  en: {
    title: 'Surah videos',
    lead: 'Choose a surah to upload its video, mark its ayahs and publish it.',
    add: 'Add videos',
    covered: (count, all) => `${count} of ${all} surahs published`,
    allLanguages: 'All sign languages',
    show: 'Show',
    all: 'All',
    published: 'Published',
    draft: 'Draft',
    missing: 'No video',
    noneMatch: 'No surah is in this state.',
  },
});
