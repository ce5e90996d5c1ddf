// How much larger than usual text is drawn. A browser does not say, so one unseen line is measured.
import { createContext, type ReactNode, use, useState } from 'react';
import { StyleSheet, Text, useWindowDimensions } from 'react-native';

const LINE = 20;
/** In a window narrower than this, counted at the usual text size, words beside a picture break in two. */
const NARROWEST_BESIDE = 250;

const ScaleContext = createContext(1);
const CrampedContext = createContext(false);

export const useTextScale = (): number => use(ScaleContext);

/** True when text is so large for the window that it needs a line's whole width. */
export const useCramped = (): boolean => use(CrampedContext);

export function TextScale({ children }: { children: ReactNode }) {
  const { fontScale, width } = useWindowDimensions();
  const [measured, setMeasured] = useState(1);
  const scale = Math.max(fontScale, measured);
  return (
    <ScaleContext value={scale}>
      <CrampedContext value={width / scale < NARROWEST_BESIDE}>{children}</CrampedContext>
      <Text
        aria-hidden
        onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setMeasured(layout.height / LINE)}
        style={styles.ruler}
      >
        .
      </Text>
    </ScaleContext>
  );
}

const styles = StyleSheet.create({
  ruler: { position: 'absolute', opacity: 0, pointerEvents: 'none', fontSize: 14, lineHeight: LINE },
});
