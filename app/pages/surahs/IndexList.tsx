// The rows of the index. The first screenful is drawn at once, and the rest in slices that a tap can interrupt.
import { startTransition, useEffect, useState } from 'react';

import { JUZ_STARTS } from '@deaf-quran/core/quran/divisions';
import { SURAHS } from '@deaf-quran/core/quran/surahs';

import { selectSurahMarks } from '../../store/watchable';
import { useAppSelector } from '../components/useStore';

import { JuzRow, SurahRow } from './IndexRows';

export type Listing = 'surahs' | 'juzs';

const FIRST_ROWS = 8;
const STEP = 16;
/** Lets each slice reach the screen before the next is drawn. */
const PAUSE_MS = 50;

// A virtualised list would measure every row again each time the index is hidden or shown.
export function IndexList({ listing }: { listing: Listing }) {
  const marks = useAppSelector(selectSurahMarks);
  const total = listing === 'surahs' ? SURAHS.length : JUZ_STARTS.length;
  const [drawn, setDrawn] = useState(FIRST_ROWS);

  useEffect(() => {
    if (drawn === total) return;
    const timer = setTimeout(() => startTransition(() => setDrawn(Math.min(total, drawn + STEP))), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [drawn, total]);

  return Array.from({ length: drawn }, (_, index) => index + 1).map((number) =>
    listing === 'surahs' ? (
      <SurahRow key={number} number={number} {...marks.get(number)} />
    ) : (
      <JuzRow key={number} number={number} />
    ),
  );
}
