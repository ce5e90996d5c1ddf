// An icon, a title with an optional hint beneath, and something at the far end: the head of cards and rows.
import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../theme/icons';
import { SPACE } from '../../theme/metrics';

import { Icon } from './Icon';
import { Label } from './Label';
import { Row } from './Row';
import { useCramped } from './useTextScale';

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
  const cramped = useCramped();
  const isIcon = typeof icon === 'string';
  const picture = isIcon ? <Icon name={icon} /> : icon;
  const words = (
    <>
      <Label bold={heading} level={heading ? 2 : undefined}>
        {title}
      </Label>
      {hint ? (
        <Label size="small" soft>
          {hint}
        </Label>
      ) : null}
    </>
  );
  // With large text, anything wider than an icon would leave too little room for a long word.
  if (cramped && (!isIcon || Children.toArray(children).length > 0)) {
    return (
      <View style={styles.stacked}>
        <View>{words}</View>
        <Row wrap style={styles.ends}>
          {picture}
          {children}
        </Row>
      </View>
    );
  }
  return (
    <Row>
      {picture}
      <View style={styles.words}>{words}</View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
  // The words come first for a screen reader, and are drawn under the picture.
  stacked: { flexDirection: 'column-reverse', gap: SPACE.xs },
  ends: { justifyContent: 'space-between' },
});
