import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createBilling } from '../billing/createBilling';
import { createAuthenticator } from './createAuthenticator';
import { createGoogleSignIn } from './createGoogleSignIn';
import { createServerLoader, loadNativePersistence } from './createServerLoader';

function getDeviceName() {
  if (Platform.OS === 'android') return Platform.constants.Model ?? 'Android';
  return Platform.isPad ? 'iPad' : 'iPhone';
}

/** `storeClient` is the binding to the app stores (docs/accounts.md). Without it nothing is sold. */
export function createAccountServices({ storage }, storeClient = null) {
  const serverLoader = createServerLoader({
    options: {
      apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    loadPersistence: () => loadNativePersistence(storage),
  });
  const googleClient = Platform.select({
    ios: {
      clientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
      applicationId: Constants.expoConfig.ios?.bundleIdentifier,
    },
    android: {
      clientId: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
      applicationId: Constants.expoConfig.android?.package,
    },
  });
  return {
    serverLoader,
    googleSignIn: createGoogleSignIn(googleClient),
    authenticator: createAuthenticator({ deviceName: getDeviceName() }),
    billing: createBilling({ storeClient, serverLoader }),
  };
}
