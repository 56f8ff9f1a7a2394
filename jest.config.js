const { transform, transformIgnorePatterns } = require('jest-expo/jest-preset');

// These packages publish ES modules or assets that Jest must transform.
const TRANSFORMED_PACKAGES = [
  '@exodus/bytes',
  'dejavu-fonts-ttf',
  'pitchy',
  'standard-navigation',
  'react-native-audio-api',
];
const LOGIC_DIRECTORIES = ['lib', 'stores', 'constants'];

const sharedConfig = {
  transform: { ...transform, '\\.mjs$': transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    transformIgnorePatterns[0].replace('(?!(', `(?!(${TRANSFORMED_PACKAGES.join('|')}|`),
    ...transformIgnorePatterns.slice(1),
  ],
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/dev/dist'],
};
const logicTestPatterns = LOGIC_DIRECTORIES.map((name) => `<rootDir>/src/${name}/`);

const createNativeProject = (platform) => ({
  ...sharedConfig,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/*.test.js', '<rootDir>/*.test.js'],
  testPathIgnorePatterns: logicTestPatterns,
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setUpNativeModules.js'],
  // Metro reads this library's source; its CommonJS build throws on a re-render.
  moduleNameMapper: {
    '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src/index.tsx',
  },
});

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: [
        ...logicTestPatterns.map((directory) => `${directory}**/*.test.js`),
        '<rootDir>/plugins/*.test.js',
        '<rootDir>/scripts/**/*.test.js',
      ],
      setupFiles: ['<rootDir>/tests/support/seedPropertyTests.js'],
    },
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
};
