// An icon, a title with an optional hint beneath, and something at the far end: the head of cards and rows.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../theme/icons';

import { Icon } from './Icon';
import { Label } from './Label';
import { Row } from './Row';

export interface TitledProps {
  /** An icon's name, or a picture of your own. */
  icon: IconName | ReactElement;
  title: string;
  hint?: string;
}

export function Titled({
  icon,
  title,
  hint,
  heading,
  children,
}: TitledProps & { heading?: boolean; children?: ReactNode }) {
  return (
    <Row>
      {typeof icon === 'string' ? <Icon name={icon} /> : icon}
      <View style={styles.words}>
        <Label bold={heading} level={heading ? 2 : undefined}>
          {title}
        </Label>
        {hint ? (
          <Label size="small" soft>
            {hint}
          </Label>
        ) : null}
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
