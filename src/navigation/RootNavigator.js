import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { ToastHost } from '../components/ui/ToastHost';
import { useAppearance } from '../contexts/AppearanceContext';
import { useAppStore } from '../contexts/StoresContext';
import { accountRoutes } from '../screens/account/routes';
import { archiveRoutes } from '../screens/archive/routes';
import { communityRoutes } from '../screens/community/routes';
import { InviteLinkListener } from '../screens/join/InviteLinkListener';
import { joinRoutes } from '../screens/join/routes';
import { learnRoutes } from '../screens/learn/routes';
import { libraryRoutes } from '../screens/library/routes';
import { plansRoutes } from '../screens/plans/routes';
import { settingsRoutes } from '../screens/settings/routes';
import { ResumeGigSheet } from '../screens/stage/ResumeGigSheet';
import { stageRoutes } from '../screens/stage/routes';
import { SongDeletionSheet } from '../screens/stage/SongDeletionSheet';
import { studioRoutes } from '../screens/studio/routes';
import { syncRoutes } from '../screens/sync/routes';
import { teachRoutes } from '../screens/teach/routes';
import { timingRoutes } from '../screens/timing/routes';
import { tunerRoutes } from '../screens/tuner/routes';
import { welcomeRoutes } from '../screens/welcome/routes';
import { TabBar } from './TabBar';
import { TABS } from './tabs';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

// Each area lists its pushed screens, as props of Stack.Screen, in its own routes.js.
const STACK_ROUTES = [
  ...accountRoutes,
  ...archiveRoutes,
  ...communityRoutes,
  ...joinRoutes,
  ...learnRoutes,
  ...libraryRoutes,
  ...plansRoutes,
  ...settingsRoutes,
  ...stageRoutes,
  ...studioRoutes,
  ...syncRoutes,
  ...teachRoutes,
  ...timingRoutes,
  ...tunerRoutes,
  ...welcomeRoutes,
];
const NO_HEADER = { headerShown: false };
// Since iOS 26 a swipe anywhere goes back by default, which takes drags from sliders and fretboards.
const STACK_OPTIONS = { ...NO_HEADER, fullScreenGestureEnabled: false };
const CROSS_FADE = { animation: 'fade' };
// The tabs are mounted beneath the welcome screen, so that they receive an opened file.
const FIRST_LAUNCH_STATE = { index: 1, routes: [{ name: 'Tabs' }, { name: 'Welcome' }] };

const renderTabBar = (props) => <TabBar {...props} />;

function TabNavigator() {
  return (
    <Tabs.Navigator
      initialRouteName="Library"
      backBehavior="initialRoute"
      screenOptions={NO_HEADER}
      tabBar={renderTabBar}
    >
      {TABS.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}

export function RootNavigator() {
  const { colors, isDark } = useAppearance();
  const isFirstLaunch = useAppStore('startup', (startup) => startup.isFirstLaunch);
  const isMotionReduced = useReducedMotion();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.background, card: colors.background },
  };
  return (
    <NavigationContainer
      theme={theme}
      initialState={isFirstLaunch ? FIRST_LAUNCH_STATE : undefined}
    >
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {STACK_ROUTES.map((route) => (
          <Stack.Screen
            key={route.name}
            {...route}
            options={{ ...route.options, ...(isMotionReduced && CROSS_FADE) }}
          />
        ))}
      </Stack.Navigator>
      <ToastHost />
      <SongDeletionSheet />
      <ResumeGigSheet />
      <InviteLinkListener />
    </NavigationContainer>
  );
}
