import { Platform } from 'react-native';
import { createTokenStore } from './createTokenStore';
import { DROPBOX_CONFIG, GOOGLE_DRIVE_CONFIG } from './driveConfigs';
import { createDropboxDrive } from './dropbox/createDropboxDrive';
import { createGoogleDrive } from './gdrive/createGoogleDrive';
import { requestAuthorization } from './requestAuthorization';

/** Returns `drives`: a DriveSync for each provider. See docs/sync-format.md. */
export function createDriveServices({ clock, createId }) {
  const googleClientId = Platform.select({
    ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
  });
  return {
    drives: {
      dropbox: createDropboxDrive({
        config: { ...DROPBOX_CONFIG, clientId: process.env.EXPO_PUBLIC_DROPBOX_APP_KEY },
        tokenStore: createTokenStore('dropbox'),
        requestAuthorization,
        clock,
      }),
      gdrive: createGoogleDrive({
        config: { ...GOOGLE_DRIVE_CONFIG, clientId: googleClientId },
        tokenStore: createTokenStore('gdrive'),
        requestAuthorization,
        clock,
        createId,
      }),
    },
  };
}
