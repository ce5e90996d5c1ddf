// One of the mushaf's 604 pages, as flowing text in a frame. A tap on an ayah brings up its action bar.
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';

import { displayAyah } from '@deaf-quran/core/quran/display';
import { ayahsOnPage, pageOf } from '@deaf-quran/core/quran/divisions';
import { type AyahRef, ayahText, formatAyahRef } from '@deaf-quran/core/quran/surahs';

import { hostPage } from '../../services/page/page';
import { quranStrings } from '../../strings/quran';
import { COLUMN, RADIUS, SPACE } from '../../theme/metrics';
import { ActionBar } from '../components/ActionBar';
import { ArabicText } from '../components/ArabicText';
import { ayahTestId, useAyahBar } from '../components/AyahBlock';
import { usePalette } from '../components/look';
import { useFavoriteActions } from '../components/useFavorite';

import { Basmala } from './Basmala';
import { PageTurner, useSwipe } from './PageTurner';
import type { ReadingViewProps } from './types';

/** The page's ayahs as paragraphs: a new one for each surah, and for the ayah that the page opens at. */
function paragraphsOf(page: number, opening: AyahRef): AyahRef[][] {
  const paragraphs: AyahRef[][] = [];
  for (const ref of ayahsOnPage(page)) {
    const breaks = ref.ayah === 1 || formatAyahRef(ref) === formatAyahRef(opening);
    if (breaks || paragraphs.length === 0) paragraphs.push([]);
    paragraphs.at(-1)?.push(ref);
  }
  return paragraphs;
}

export function MushafPage({ text, size, at, onRead, onJump }: ReadingViewProps) {
  const palette = usePalette();
  const { save } = useFavoriteActions();
  const [opening] = useState(at);
  const scroller = useRef<ScrollView>(null);
  const page = pageOf(opening);
  const bar = useAyahBar({ ...at, text: ayahText(text, at) });

  function turn(by: number) {
    const [first] = ayahsOnPage(page + by);
    if (first) onJump(first);
  }
  const swipe = useSwipe(turn);

  const run = (ref: AyahRef) => (
    <Text
      key={ref.ayah}
      testID={ayahTestId(ref)}
      style={
        formatAyahRef(ref) === formatAyahRef(at) && { color: palette.accent, backgroundColor: palette.tint }
      }
      {...hostPage.pressableText(
        () => onRead(ref),
        () => save({ kind: 'ayah', ref: formatAyahRef(ref) }),
      )}
    >
      {`${displayAyah(ayahText(text, ref), ref.ayah)} `}
    </Text>
  );

  return (
    <View style={styles.column}>
      <View {...swipe} style={[styles.frame, { backgroundColor: palette.paper, borderColor: palette.frame }]}>
        <ScrollView ref={scroller} testID="reader" contentContainerStyle={styles.page}>
          {paragraphsOf(page, opening).map(([first = opening, ...rest], index) => (
            <View
              key={formatAyahRef(first)}
              // Only a paragraph can be measured on phones, which is why the opening ayah starts one.
              onLayout={({ nativeEvent }) => {
                if (index === 0 || formatAyahRef(first) !== formatAyahRef(opening)) return;
                scroller.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
              }}
            >
              {first.ayah === 1 && (
                <>
                  <View style={[styles.ribbon, { backgroundColor: palette.base }]}>
                    <ArabicText size={20} center colour={palette.onColour} role="heading" aria-level={2}>
                      {quranStrings.ar.surahTitle(first.surah)}
                    </ArabicText>
                  </View>
                  <Basmala text={text} surah={first.surah} size={size} />
                </>
              )}
              <ArabicText size={size} center>
                {[first, ...rest].map(run)}
              </ArabicText>
            </View>
          ))}
        </ScrollView>
      </View>
      <ActionBar {...bar} />
      <PageTurner page={page} at={at} onTurn={turn} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { ...COLUMN, flex: 1, gap: SPACE.xs, paddingHorizontal: SPACE.sm, paddingTop: SPACE.sm },
  frame: { flex: 1, borderWidth: 2, borderRadius: RADIUS.frame, overflow: 'hidden' },
  page: { padding: SPACE.sm },
  ribbon: { borderRadius: RADIUS.pill, marginVertical: SPACE.xs },
});
