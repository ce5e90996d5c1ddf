// A vibration drawn as bars, each as long as its pulse, so that it can be seen as well as felt.
import { StyleSheet, View } from 'react-native';

import { TIMINGS, type Vibration } from '@deaf-quran/core/alerts/patterns';

import { useInks } from './look';

/** The longest pattern's length, so that all are drawn to one scale. */
const FULL_MS = 2250;

interface PatternPictureProps {
  vibration: Vibration;
  width?: number;
  colour?: string;
}

export function PatternPicture({ vibration, width = 72, colour }: PatternPictureProps) {
  const { text } = useInks();
  const pulse = { height: width / 8, borderRadius: width / 24, backgroundColor: colour ?? text };
  return (
    <View aria-hidden style={styles.row}>
      {TIMINGS[vibration].slice(1).map((ms, index) => (
        <View key={index} style={[{ width: (ms / FULL_MS) * width }, index % 2 === 0 && pulse]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' } });
