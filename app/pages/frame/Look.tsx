// Hands the chosen language, direction and colours to everything below, and to the system's bars.
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { paletteOf } from '@deaf-quran/core/theme/palette';

import { hostPage } from '../../services/page/page';
import { selectDevice, selectLanguage } from '../../store/device';
import { Directed } from '../components/Directed';
import { LanguageContext, PaletteContext } from '../components/look';
import { useAppSelector } from '../components/useStore';
import { TextScale } from '../components/useTextScale';

export function Look({ children }: { children: ReactNode }) {
  const language = useAppSelector(selectLanguage);
  const { theme, scheme } = useAppSelector(selectDevice);
  const systemIsDark = useColorScheme() === 'dark';
  const dark = scheme === 'system' ? systemIsDark : scheme === 'dark';
  const palette = useMemo(() => paletteOf(theme, dark ? 'dark' : 'light'), [theme, dark]);

  useEffect(() => hostPage.describe({ language, colour: palette.base }), [language, palette]);

  return (
    <LanguageContext value={language}>
      <PaletteContext value={palette}>
        <StatusBar style="light" />
        <Directed role="main" style={{ flex: 1, overflow: 'hidden', backgroundColor: palette.base }}>
          <TextScale>{children}</TextScale>
        </Directed>
      </PaletteContext>
    </LanguageContext>
  );
}
