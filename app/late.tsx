// Everything that the first screen does not need. In the browser this is a second script.
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { QueryClientProvider } from '@tanstack/react-query';
import { type ComponentType, createElement } from 'react';

import { AboutPage } from './pages/about/AboutPage';
import { AccountPage } from './pages/account/AccountPage';
import { AdhkarPage } from './pages/adhkar/AdhkarPage';
import { AlertOverlay } from './pages/alertBanner/AlertOverlay';
import { AlertCheckPage } from './pages/alertCheck/AlertCheckPage';
import { AlertSettingsPage } from './pages/alertSettings/AlertSettingsPage';
import { AppearancePage } from './pages/appearance/AppearancePage';
import { DeleteAccountPage } from './pages/deleteAccount/DeleteAccountPage';
import { DevicesPage } from './pages/devices/DevicesPage';
import { DownloadsPage } from './pages/downloads/DownloadsPage';
import { FavoritesPage } from './pages/favorites/FavoritesPage';
import { Notices } from './pages/frame/Notices';
import { LessonPage } from './pages/lesson/LessonPage';
import { LessonsPage } from './pages/lessons/LessonsPage';
import { NotFoundPage } from './pages/notFound/NotFoundPage';
import { PasswordPage } from './pages/password/PasswordPage';
import { PaywallPage } from './pages/paywall/PaywallPage';
import { PlacePage } from './pages/place/PlacePage';
import { PlayerPage } from './pages/player/PlayerPage';
import { PrayerPage } from './pages/prayer/PrayerPage';
import { PrayerSettingsPage } from './pages/prayerSettings/PrayerSettingsPage';
import { ProfilePage } from './pages/profile/ProfilePage';
import { QiblaPage } from './pages/qibla/QiblaPage';
import { ResetPasswordPage } from './pages/resetPassword/ResetPasswordPage';
import type { StackRoutes, TabRoutes } from './pages/routes';
import { SearchPage } from './pages/search/SearchPage';
import { SignInPage } from './pages/signIn/SignInPage';
import { SignLanguagePage } from './pages/signLanguage/SignLanguagePage';
import { SignUpPage } from './pages/signUp/SignUpPage';
import { SubscriptionPage } from './pages/subscription/SubscriptionPage';
import { SupportPage } from './pages/support/SupportPage';
import { WelcomePage } from './pages/welcome/WelcomePage';
import { queryClient } from './services/api/live';
import { crashes } from './services/crashes/crashes';
import { hostPage } from './services/page/page';
import { startTasks } from './tasks/startTasks';

export { WelcomeCard } from './pages/welcome/WelcomeCard';
export { crashes };

export type LatePageName = Exclude<keyof StackRoutes | keyof TabRoutes, 'Tabs' | 'Quran' | 'Reader'>;

// Functions, so that a page's code first runs when the page is opened.
const PAGES: Record<LatePageName, () => unknown> = {
  Prayer: () => PrayerPage,
  Qibla: () => QiblaPage,
  Adhkar: () => AdhkarPage,
  Account: () => AccountPage,
  Search: () => SearchPage,
  Favorites: () => FavoritesPage,
  Player: () => PlayerPage,
  Lessons: () => LessonsPage,
  Lesson: () => LessonPage,
  Downloads: () => DownloadsPage,
  Paywall: () => PaywallPage,
  Subscription: () => SubscriptionPage,
  PrayerSettings: () => PrayerSettingsPage,
  Place: () => PlacePage,
  AlertSettings: () => AlertSettingsPage,
  AlertCheck: () => AlertCheckPage,
  Welcome: () => WelcomePage,
  SignIn: () => SignInPage,
  SignUp: () => SignUpPage,
  ResetPassword: () => ResetPasswordPage,
  Profile: () => ProfilePage,
  Password: () => PasswordPage,
  Devices: () => DevicesPage,
  DeleteAccount: () => DeleteAccountPage,
  SignLanguage: () => SignLanguagePage,
  Support: () => SupportPage,
  Appearance: () => AppearancePage,
  About: () => AboutPage,
  NotFound: () => NotFoundPage,
};

/** `props` are the navigator's, which match the page that it named. */
export function Page({ name, props }: { name: LatePageName; props: object }) {
  const page = createElement(PAGES[name]() as ComponentType<object>, props);
  return <QueryClientProvider client={queryClient}>{page}</QueryClientProvider>;
}

export function Overlays() {
  return (
    <>
      <Notices />
      <AlertOverlay />
    </>
  );
}

export function start(): void {
  crashes.start();
  startTasks();
  // Each icon loads the font for itself if this fails.
  MaterialCommunityIcons.loadFont().catch(() => undefined);
  hostPage.keepOffline();
}
