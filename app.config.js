const { version } = require('./package.json');

const APPLICATION_ID = 'com.strumcue.app';
// colorSchemes.dark.background in src/constants/tokens.js.
const BACKGROUND_COLOR = '#171A21';
const MICROPHONE_PURPOSE =
  'Strumcue listens to your guitar to tune it and to check your answers. Nothing is recorded.';
const ANDROID_STORAGE_LIMIT_MB = 1024;

module.exports = {
  name: 'Strumcue',
  slug: 'strumcue',
  scheme: 'strumcue',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // AsyncStorage is excluded from the iOS backup by default.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
  },
  plugins: [
    'expo-font',
    ['expo-audio', { microphonePermission: MICROPHONE_PURPOSE }],
    [
      'react-native-audio-api',
      {
        iosMicrophonePermission: MICROPHONE_PURPOSE,
        // This list replaces the plugin's defaults.
        androidPermissions: [
          'android.permission.RECORD_AUDIO',
          'android.permission.MODIFY_AUDIO_SETTINGS',
          'android.permission.FOREGROUND_SERVICE',
          'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
        ],
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: BACKGROUND_COLOR },
    ],
    ['./plugins/withAsyncStorageSize', { sizeInMegabytes: ANDROID_STORAGE_LIMIT_MB }],
  ],
};
