// Choices that belong to this device and never sync: language, colour and reading mode.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Language } from '@deaf-quran/core/text/language';
import type { ThemeName } from '@deaf-quran/core/theme/palette';

export type ReadingMode = 'ayahs' | 'pages';
export type Scheme = 'system' | 'light' | 'dark';

interface DeviceState {
  /** The user's own choice. Null follows the phone. */
  language: Language | null;
  /** Kept so that a background task writes in the language that the app last showed. */
  phoneLanguage: Language;
  theme: ThemeName;
  scheme: Scheme;
  readingMode: ReadingMode;
}

const initialState: DeviceState = {
  language: null,
  phoneLanguage: 'ar',
  theme: 'teal',
  scheme: 'system',
  readingMode: 'ayahs',
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    deviceChanged: (state, { payload }: PayloadAction<Partial<DeviceState>>) => {
      Object.assign(state, payload);
    },
  },
  selectors: {
    selectDevice: (state) => state,
    selectLanguage: (state) => state.language ?? state.phoneLanguage,
  },
});

export const { deviceChanged } = deviceSlice.actions;
export const { selectDevice, selectLanguage } = deviceSlice.selectors;
