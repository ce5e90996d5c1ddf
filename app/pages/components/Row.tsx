// Lays its children side by side, in reading order.
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE } from '../../theme/metrics';

export function Row({ wrap, style, ...props }: ViewProps & { wrap?: boolean }) {
  return <View {...props} style={[styles.row, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  wrap: { flexWrap: 'wrap', gap: SPACE.sm },
});
