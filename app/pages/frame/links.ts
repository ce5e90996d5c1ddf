// The address of each screen, in the browser and under the app's scheme on phones.
import type { LinkingOptions } from '@react-navigation/native';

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
      Tabs: {
        screens: {
          Quran: '',
          Prayer: 'prayer',
          Qibla: 'qibla',
          Adhkar: 'adhkar/:category?',
          Account: 'account',
        },
      },
      Reader: { path: 'quran/:surah/:ayah?', parse },
      Player: { path: 'watch/:surah', parse },
      Search: 'search',
      Favorites: 'favorites',
      Lessons: 'lessons',
      Lesson: 'lessons/:id',
      Downloads: 'downloads',
      Paywall: 'paywall',
      Welcome: 'welcome',
      PrayerSettings: 'prayer/settings',
      Place: 'prayer/place',
      AlertSettings: 'prayer/alerts',
      AlertCheck: 'prayer/alerts/check',
      SignIn: 'account/sign-in',
      SignUp: 'account/sign-up',
      ResetPassword: 'account/reset-password',
      Profile: 'account/profile',
      Password: 'account/password',
      Devices: 'account/devices',
      DeleteAccount: 'account/delete',
      SignLanguage: 'account/sign-language',
      Subscription: 'account/subscription',
      Support: 'account/support',
      Appearance: 'account/appearance',
      About: 'account/about',
      NotFound: '*',
    },
  },
};
