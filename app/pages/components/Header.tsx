// The coloured band at the top of a screen: the way back, the title, and a few actions.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { commonStrings } from '../../strings/common';
import { COLUMN, SPACE, TARGET } from '../../theme/metrics';

import { IconButton } from './IconButton';
import { Label } from './Label';
import { usePalette, useStrings } from './look';

export interface HeaderProps {
  title: string;
  /** True on the five tabs, which have no way back. */
  tab?: boolean;
  /** IconButtons at the far end. */
  actions?: ReactNode;
}

export function Header({ title, tab, actions }: HeaderProps) {
  const navigation = useNavigation();
  const { back } = useStrings(commonStrings);
  const { top } = useSafeAreaInsets();
  const goBack = () => (navigation.canGoBack() ? navigation.goBack() : navigation.navigate('Tabs'));
  return (
    <View style={{ backgroundColor: usePalette().base, paddingTop: top }}>
      <View style={styles.band}>
        <View style={styles.side}>
          {!tab && <IconButton icon="arrow-left" label={back} onPress={goBack} />}
        </View>
        <Label size="title" level={1} center fill maxFontSizeMultiplier={1.5}>
          {title}
        </Label>
        <View style={styles.side}>{actions}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { ...COLUMN, flexDirection: 'row', alignItems: 'center', minHeight: 60, padding: SPACE.xs },
  side: { flexDirection: 'row', minWidth: TARGET },
});
