// Wraps each screen, so that one hidden behind another costs the screen in front no time.
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { hostPage } from '../../services/page/page';
import { PaletteContext, usePalette } from '../components/look';

export function Backstage({ children }: { children: ReactNode }) {
  const inFront = useIsFocused();
  const palette = usePalette();
  const lagging = useDeferredValue(palette);
  return (
    <PaletteContext value={inFront ? palette : lagging}>
      <View style={[styles.fill, !inFront && hostPage.hiddenScreen]}>{children}</View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
