import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { ToastHost } from '../components/ui/ToastHost';
import { useAppearance } from '../contexts/AppearanceContext';
import { useAppStore } from '../contexts/StoresContext';
import { InviteLinkListener } from '../screens/join/InviteLinkListener';
import { ResumeGigSheet } from '../screens/stage/ResumeGigSheet';
import { SongDeletionSheet } from '../screens/stage/SongDeletionSheet';
import { STACK_ROUTES } from './stackRoutes';
import { TabBar } from './TabBar';
import { TABS } from './tabs';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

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
      {TABS.map(({ name, getComponent }) => (
        <Tabs.Screen key={name} name={name} getComponent={getComponent} />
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
