const { version } = require('./package.json');

const PASSKEY_DOMAIN = process.env.PASSKEY_DOMAIN;
const LINK_DOMAIN = process.env.EXPO_PUBLIC_LINK_DOMAIN;
const APPLICATION_ID = 'com.strumcue.app';
// colorSchemes.dark.background in src/constants/tokens.js.
const BACKGROUND_COLOR = '#171A21';
const MICROPHONE_PURPOSE =
  'Strumcue listens to your guitar to tune it and to check your answers. Nothing is recorded.';
const CHART_EXTENSIONS = ['cho', 'chopro', 'chordpro', 'pro', 'crd', 'chord', 'onsong'];
const CHART_TYPE_IDENTIFIER = `${APPLICATION_ID}.chord-sheet`;
// Chart extensions have no MIME type and arrive as application/octet-stream.
const OPENED_MIME_TYPES = [
  'text/plain',
  'text/xml',
  'application/xml',
  'application/pdf',
  'application/zip',
  'application/octet-stream',
  'audio/*',
];
const ANDROID_STORAGE_LIMIT_MB = 1024;

const ASSOCIATED_DOMAINS = [
  PASSKEY_DOMAIN && `webcredentials:${PASSKEY_DOMAIN}`,
  LINK_DOMAIN && `applinks:${LINK_DOMAIN}`,
].filter(Boolean);

module.exports = {
  name: 'Strumcue',
  slug: 'strumcue',
  // One string, because expo-sharing's plugin does not accept a list.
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
    // An empty list would still need the entitlement in the provisioning profile.
    associatedDomains: ASSOCIATED_DOMAINS.length > 0 ? ASSOCIATED_DOMAINS : undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // AsyncStorage is excluded from the iOS backup by default.
      RCTAsyncStorageExcludeFromBackup: false,
      // "Open with Strumcue": iOS copies the file into the app's Inbox and opens its file URL.
      LSSupportsOpeningDocumentsInPlace: false,
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'Chord sheet',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: [
            CHART_TYPE_IDENTIFIER,
            'public.text',
            'com.adobe.pdf',
            'public.zip-archive',
            'public.audio',
          ],
        },
      ],
      UTImportedTypeDeclarations: [
        {
          UTTypeIdentifier: CHART_TYPE_IDENTIFIER,
          UTTypeDescription: 'Chord sheet',
          UTTypeConformsTo: ['public.plain-text'],
          UTTypeTagSpecification: { 'public.filename-extension': CHART_EXTENSIONS },
        },
      ],
    },
  },
  android: {
    package: APPLICATION_ID,
    // OAuth redirects use the application id as their scheme. On iOS, Expo adds it by itself.
    scheme: APPLICATION_ID,
    // Expo's template asks for these. Files come from the system picker, which needs no permission.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: OPENED_MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
      },
      LINK_DOMAIN && {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host: LINK_DOMAIN, pathPrefix: '/join/' }],
      },
    ].filter(Boolean),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
  },
  plugins: [
    'expo-font',
    // withAndroidBackup replaces this plugin's rules, which back up nothing but preferences.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    'expo-web-browser',
    // Playback pauses in the background, so neither audio library gets a background mode or service.
    ['expo-audio', { microphonePermission: MICROPHONE_PURPOSE, enableBackgroundPlayback: false }],
    [
      'react-native-audio-api',
      {
        iosMicrophonePermission: MICROPHONE_PURPOSE,
        iosBackgroundMode: false,
        androidForegroundService: false,
        // This list replaces the plugin's defaults.
        androidPermissions: [
          'android.permission.RECORD_AUDIO',
          'android.permission.MODIFY_AUDIO_SETTINGS',
        ],
      },
    ],
    // The iOS share sheet offers the app through CFBundleDocumentTypes, without a share extension.
    ['expo-sharing', { android: { enabled: true, singleShareMimeTypes: OPENED_MIME_TYPES } }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: BACKGROUND_COLOR },
    ],
    './plugins/withAndroidBackup',
    './plugins/withPedalConfigChanges',
    ['./plugins/withAsyncStorageSize', { sizeInMegabytes: ANDROID_STORAGE_LIMIT_MB }],
  ],
};
