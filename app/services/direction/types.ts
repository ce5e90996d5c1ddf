// The props that give a view or a text its writing direction.
import type { TextStyle, ViewStyle } from 'react-native';

export interface Direction {
  view(rtl: boolean): { dir?: 'rtl' | 'ltr'; style?: ViewStyle };
  text(rtl: boolean): { dir?: 'rtl' | 'ltr'; style?: TextStyle };
}
