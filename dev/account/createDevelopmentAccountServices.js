import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createAuthenticator } from '../../src/services/account/createAuthenticator';
import {
  createServerLoader,
  loadNativePersistence,
} from '../../src/services/account/createServerLoader';
import { BACKEND_PORTS, FIREBASE_OPTIONS, LOOPBACK_HOST } from '../backend/settings';
import { createDevelopmentBilling } from './createDevelopmentBilling';
import { createFakeGoogleSignIn } from './createFakeGoogleSignIn';

const IS_BROWSER = Platform.OS === 'web';

// A phone reaches the emulators on the computer that serves its bundle.
const getEmulatorHost = () =>
  (IS_BROWSER ? undefined : Constants.expoConfig.hostUri?.split(':')[0]) ?? LOOPBACK_HOST;

/** The production adapters, connected to the Firebase emulators. */
export function createDevelopmentAccountServices({ storage, createId }, controls) {
  const serverLoader = createServerLoader({
    options: FIREBASE_OPTIONS,
    emulator: { host: getEmulatorHost(), ports: BACKEND_PORTS },
    loadPersistence: () =>
      IS_BROWSER
        ? require('firebase/auth').browserLocalPersistence
        : loadNativePersistence(storage),
  });
  return {
    serverLoader,
    googleSignIn: createFakeGoogleSignIn(controls),
    authenticator: createAuthenticator({
      deviceName: IS_BROWSER ? 'Browser' : 'Development build',
    }),
    billing: createDevelopmentBilling({ controls, createId, serverLoader }),
  };
}
