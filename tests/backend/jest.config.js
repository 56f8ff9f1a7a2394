const { projects, testTimeout } = require('../../jest.config');

const { transform, transformIgnorePatterns, modulePathIgnorePatterns } = projects.find(
  ({ displayName }) => displayName === 'logic',
);

// Separate from the root configuration because these tests need the emulators.
module.exports = {
  displayName: 'backend',
  rootDir: '../..',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/tests/backend/**/*.test.js'],
  setupFiles: ['<rootDir>/tests/backend/support/setUpEmulatorHosts.js'],
  setupFilesAfterEnv: ['<rootDir>/tests/backend/support/setUpRetries.js'],
  testTimeout,
  // The tests mostly wait for the emulators, so two workers help even on two cores.
  maxWorkers: 2,
  transform,
  transformIgnorePatterns,
  modulePathIgnorePatterns,
};
