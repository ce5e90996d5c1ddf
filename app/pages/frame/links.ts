// Turns an address into a screen, in the browser and under the app's scheme on phones.
import type { LinkingOptions } from '@react-navigation/native';

import { STACK_PATHS, TAB_PATHS } from '@deaf-quran/core/links/paths';
import { toLatinDigits } from '@deaf-quran/core/text/digits';

import type { StackRoutes } from '../routes';

const toNumber = (text: string) => Number(toLatinDigits(text));
const parse = { surah: toNumber, ayah: toNumber };

export const links: LinkingOptions<StackRoutes> = {
  prefixes: ['deafquran://'],
  config: {
    // Puts the tabs under a linked screen, so that Back has somewhere to go.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: TAB_PATHS },
      ...STACK_PATHS,
      Reader: { path: STACK_PATHS.Reader, parse },
      Player: { path: STACK_PATHS.Player, parse },
      NotFound: '*',
    },
  },
};
