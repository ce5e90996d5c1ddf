// How much larger than usual text is drawn. A browser does not say, so one unseen line is measured.
import { useState } from 'react';
import { StyleSheet, Text, useWindowDimensions } from 'react-native';

const LINE = 20;

/** Put `ruler` anywhere in the page. */
export function useTextScale() {
  const { fontScale } = useWindowDimensions();
  const [measured, setMeasured] = useState(1);
  const ruler = (
    <Text
      aria-hidden
      // A page that is covered by another measures nothing.
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setMeasured(layout.height / LINE)}
      style={styles.ruler}
    >
      .
    </Text>
  );
  return { scale: Math.max(fontScale, measured), ruler };
}

const styles = StyleSheet.create({
  ruler: { position: 'absolute', opacity: 0, pointerEvents: 'none', fontSize: 14, lineHeight: LINE },
});
