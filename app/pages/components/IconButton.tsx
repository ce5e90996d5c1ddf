// A control shown as an icon alone. Its label is what screen readers say.
import { StyleSheet } from 'react-native';

import type { IconName } from '../../theme/icons';
import { RADIUS } from '../../theme/metrics';

import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface IconButtonProps extends Omit<TappableProps, 'children'> {
  icon: IconName;
  label: string;
  colour?: string;
}

export function IconButton({ icon, label, colour, style, ...props }: IconButtonProps) {
  return (
    <Tappable {...props} aria-label={label} style={[styles.button, style]}>
      <Icon name={icon} colour={colour} />
    </Tappable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', borderRadius: RADIUS.pill } });
