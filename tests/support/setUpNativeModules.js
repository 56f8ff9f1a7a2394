import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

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
