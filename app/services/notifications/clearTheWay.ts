// Removes what would cover the banner: on a phone, the keyboard.
import { Keyboard } from 'react-native';

export const clearTheWay = (): void => Keyboard.dismiss();
