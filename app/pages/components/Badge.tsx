// A small gold tag that draws the eye: "Pro", "New reply".
import { StyleSheet } from 'react-native';

import type { IconName } from '../../theme/icons';
import { RADIUS, SPACE } from '../../theme/metrics';

import { Card } from './Card';
import { Icon } from './Icon';
import { Label } from './Label';

export function Badge({ text, icon }: { text: string; icon?: IconName }) {
  return (
    <Card tone="gold" style={styles.badge}>
      {icon && <Icon name={icon} size={16} />}
      <Label size="small" bold>
        {text}
      </Label>
    </Card>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: 2,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.pill,
  },
});
