// A dhikr, and how the administrator's changes lie over the bundled set.
import type { Language } from '../text/language';

export const ADHKAR_CATEGORIES = ['morning', 'evening', 'dua'] as const;
export type AdhkarCategory = (typeof ADHKAR_CATEGORIES)[number];

/** Phones keep every change under one storage key, which Android caps at about 2 MB. */
export const DHIKR_LIMITS = { text: 2500, label: 120, repeat: 1000, added: 200 };

export interface Dhikr {
  /** Never changes and is never reused, since favorites point at it. */
  id: string;
  category: AdhkarCategory;
  /** Vowelled Arabic. Quran passages are references such as `{2:255}`; see passages.ts. */
  text: string;
  repeat: number;
  /** Its name or its occasion. May be empty. */
  title: string;
  source: string;
  /** English for the title and the source. Where one is empty, the Arabic is shown. */
  titleEn: string;
  sourceEn: string;
  /** Left out of the lists, but still there for a favorite that points at it. */
  retired: boolean;
}

/** A change takes the place of the bundled dhikr with its id. Additions follow, in their own order. */
export function applyChanges(bundled: readonly Dhikr[], changes: readonly Dhikr[]): Dhikr[] {
  return [...new Map([...bundled, ...changes].map((dhikr) => [dhikr.id, dhikr])).values()];
}

export function labelsOf(dhikr: Dhikr, language: Language): { title: string; source: string } {
  const english = language === 'en';
  return {
    title: (english && dhikr.titleEn) || dhikr.title,
    source: (english && dhikr.sourceEn) || dhikr.source,
  };
}
