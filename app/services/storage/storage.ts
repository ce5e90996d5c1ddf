// AsyncStorage on a phone.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { fitsAndroidEntry } from './androidLimit';
import type { DeviceStorage } from './types';

export const storage: DeviceStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  async setItem(key, value) {
    if (Platform.OS === 'android' && !fitsAndroidEntry(value)) throw new Error(`${key} is too large to save`);
    await AsyncStorage.setItem(key, value);
  },
};
