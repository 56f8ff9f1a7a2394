import { screen } from '@testing-library/react-native';
import { launchProductionApp } from './tests/support/launchProductionApp';
import { pressControl } from './tests/support/renderApp';

const BUILD_SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-strumcue',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app-id',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'ios-client',
  EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: 'android-client',
  EXPO_PUBLIC_DROPBOX_APP_KEY: 'dropbox-key',
  EXPO_PUBLIC_LINK_DOMAIN: 'links.example',
};

it('offers to sign in on the production services with build settings', async () => {
  await launchProductionApp(BUILD_SETTINGS);
  await pressControl('Settings');
  expect(await screen.findByText('Sign in')).toBeOnTheScreen();
});
