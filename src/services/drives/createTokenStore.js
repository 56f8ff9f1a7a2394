import * as SecureStore from 'expo-secure-store';
import { createDriveError } from '../../lib/sync/driveErrors';

// A sync can outlast the screen lock. A token restored onto a second device would be revoked for
// both by either one's Disconnect, so it is excluded from device transfers.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Keeps the refresh token of `provider` in the iOS Keychain or the Android Keystore. */
export function createTokenStore(provider) {
  const key = `strumcue.drive.${provider}`;
  return {
    async readToken() {
      try {
        return await SecureStore.getItemAsync(key, OPTIONS);
      } catch (error) {
        // Android cannot decrypt the value once its key is lost. Reconnecting overwrites it.
        throw createDriveError('drive-revoked', error);
      }
    },
    writeToken: (token) => SecureStore.setItemAsync(key, token, OPTIONS),
    deleteToken: () => SecureStore.deleteItemAsync(key, OPTIONS),
  };
}
