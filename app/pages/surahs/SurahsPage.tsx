// The first screen: the 114 surahs or the 30 juz, under the masthead.
import { type ReactNode, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { JUZ_STARTS } from '@deaf-quran/core/quran/divisions';
import { SURAHS } from '@deaf-quran/core/quran/surahs';

import { selectSurahMarks } from '../../store/watchable';
import { quranStrings } from '../../strings/quran';
import { COLUMN } from '../../theme/metrics';
import { usePalette, useStrings } from '../components/look';
import { Pills } from '../components/Pills';
import { useAppSelector } from '../components/useStore';

import { JuzRow, SurahRow } from './IndexRows';
import { Masthead } from './Masthead';

type Listing = 'surahs' | 'juzs';

const NUMBERS: Record<Listing, number[]> = {
  surahs: SURAHS.map(({ number }) => number),
  juzs: JUZ_STARTS.map((_, index) => index + 1),
};

export function SurahsPage({ footer }: { footer?: ReactNode }) {
  const palette = usePalette();
  const words = useStrings(quranStrings);
  const marks = useAppSelector(selectSurahMarks);
  const [listing, setListing] = useState<Listing>('surahs');
  const { top, left, right } = useSafeAreaInsets();
  const options = (['surahs', 'juzs'] as const).map((value) => ({ value, label: words[value] }));

  const header = (
    <View style={{ backgroundColor: palette.base }}>
      <View style={COLUMN}>
        <Masthead />
        <Pills label={words.listBy} options={options} value={listing} onChange={setListing} />
      </View>
      <View style={[styles.sheetTop, { backgroundColor: palette.sheet }]} />
    </View>
  );

  return (
    <View
      style={[
        styles.fill,
        { backgroundColor: palette.base, paddingTop: top, paddingHorizontal: Math.max(left, right) },
      ]}
    >
      <View style={[styles.fill, { backgroundColor: palette.sheet }]}>
        <FlatList
          data={NUMBERS[listing]}
          keyExtractor={(number) => `${listing}${number}`}
          renderItem={({ item }) =>
            listing === 'surahs' ? <SurahRow number={item} {...marks.get(item)} /> : <JuzRow number={item} />
          }
          extraData={marks}
          ListHeaderComponent={header}
          initialNumToRender={8}
          // Wide enough to end up holding every row, so that a fast scroll never shows a gap.
          windowSize={41}
        />
        {footer}
      </View>
    </View>
  );
}

const SHEET_CURVE = 18;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheetTop: {
    height: SHEET_CURVE,
    borderTopStartRadius: SHEET_CURVE,
    borderTopEndRadius: SHEET_CURVE,
  },
});
