// Five tabs, the stack of screens above them, and what shows over every screen.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNavigationContainerRef, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';

import { late, latePage, LateView } from './LateView';
import { usePalette, useRtl, useStrings } from './pages/components/look';
import { Backstage } from './pages/frame/Backstage';
import { CrashBoundary } from './pages/frame/CrashBoundary';
import { links } from './pages/frame/links';
import { TabBar } from './pages/frame/TabBar';
import { ReaderPage } from './pages/reader/ReaderPage';
import type { StackRoutes, TabRoutes } from './pages/routes';
import { SurahsPage } from './pages/surahs/SurahsPage';
import { hostPage } from './services/page/page';
import { commonStrings } from './strings/common';

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createStackNavigator<StackRoutes>();
const container = createNavigationContainerRef<StackRoutes>();

const LATE_TABS = (['Prayer', 'Qibla', 'Adhkar', 'Account'] as const).map((name) => (
  <Tab.Screen key={name} name={name} component={latePage(name)} />
));

const LATE_SCREENS = (Object.keys(links.config?.screens ?? {}) as (keyof StackRoutes)[])
  .filter((name) => name !== 'Tabs' && name !== 'Reader')
  .map((name) => <Stack.Screen key={name} name={name} component={latePage(name)} />);

const QuranTab = () => <SurahsPage footer={<LateView part="WelcomeCard" />} />;

function Tabs() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <Backstage>{children}</Backstage>}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Quran" component={QuranTab} />
      {LATE_TABS}
    </Tab.Navigator>
  );
}

const reportCrash = (error: Error) =>
  void late.load().then((parts) => parts?.crashes.report(error, 'screen'));
const goHome = () => container.resetRoot({ routes: [{ name: 'Tabs' }] });

export function Navigation() {
  const { sheet } = usePalette();
  const { appName } = useStrings(commonStrings);
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: sheet } }),
    [sheet],
  );
  return (
    <NavigationContainer
      ref={container}
      linking={links}
      theme={theme}
      direction={useRtl() ? 'rtl' : 'ltr'}
      documentTitle={{ formatter: () => appName }}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: { flex: 1 },
          detachPreviousScreen: !hostPage.hiddenScreen,
        }}
        screenLayout={({ children }) => (
          <Backstage>
            <CrashBoundary onCrash={reportCrash} onLeave={goHome}>
              {children}
            </CrashBoundary>
          </Backstage>
        )}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Reader" component={ReaderPage} />
        {LATE_SCREENS}
      </Stack.Navigator>
      <LateView part="Overlays" />
    </NavigationContainer>
  );
}
