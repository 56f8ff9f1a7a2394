import { createServerLoader } from '../../../src/services/account/createServerLoader';

/** A build without a Firebase project. Tests that sign in use the emulators (tests/backend/). */
export function createTestAccountServices() {
  return {
    serverLoader: createServerLoader({ options: {} }),
    googleSignIn: { isAvailable: false },
    authenticator: { deviceName: 'Test phone', isSupported: () => false },
  };
}
