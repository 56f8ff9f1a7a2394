import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

// The first render in a file also transforms React Native's lazily required modules.
const TEST_TIMEOUT_MS = 180000;

jest.setTimeout(TEST_TIMEOUT_MS);
setUpTests();
configure({ asyncUtilTimeout: 10000 });

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// Jest computes no layout, so FlashList would render no rows.
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));

// @exodus/bytes infers from Node's Buffer that the global TextDecoder is Node's. A phone has no
// native Buffer, but under Jest the global is Expo's UTF-8 decoder.
globalThis.TextDecoder = require('node:util').TextDecoder;

// These throw on import without their native module. Each adapter's test supplies a fuller mock.
jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn() }));
jest.mock('react-native-audio-api', () => ({
  AudioManager: { setAudioSessionOptions: jest.fn() },
}));
jest.mock('react-native-webview', () => ({ WebView: () => null }));
jest.mock('expo-key-event', () => ({ useKeyEventListener: jest.fn() }));
// Jest cannot load this ES module package; tests/e2e/import.spec.js runs the real one.
jest.mock('music-metadata', () => ({ parseBlob: jest.fn() }));

// The first comes from react-native-draggable-flatlist, the second from a chart that scrolls.
const LIBRARY_WARNINGS = [
  'InteractionManager has been deprecated',
  'scrollTo() is not supported with Jest',
];
const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (!LIBRARY_WARNINGS.some((text) => String(message).includes(text)))
    logWarning(message, ...details);
};
