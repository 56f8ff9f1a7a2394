import { CONTROL_DEFAULTS } from '../../dev/standIns/createDeveloperControls';
import { createFakeBilling } from '../../dev/standIns/createFakeBilling';
import { createStore } from 'zustand/vanilla';
import { createMemoryStorage } from './createMemoryStorage';
import { createTestAccountServices } from './services/createTestAccountServices';
import { createTestAudioServices } from './services/createTestAudioServices';
import { createTestDriveServices } from './services/createTestDriveServices';
import { createTestImportServices } from './services/createTestImportServices';
import { createTestLinkServices } from './services/createTestLinkServices';
import { createTestMicrophoneServices } from './services/createTestMicrophoneServices';
import { createTestPedalServices } from './services/createTestPedalServices';
import { createTestSharingServices } from './services/createTestSharingServices';

/** Returns in-memory services for Jest. `controls` sets the fake Billing's developer controls. */
export function createTestServices({ controls, ...overrides } = {}) {
  let idCount = 0;
  return {
    appVersion: '1.0.0',
    storage: createMemoryStorage(),
    createId: () => `id-${(idCount += 1)}`,
    billing: createFakeBilling(createStore(() => ({ ...CONTROL_DEFAULTS, ...controls }))),
    clipboard: { readText: jest.fn(async () => ''), writeText: jest.fn() },
    // Both follow Jest's fake timers.
    clock: { getTimestampMs: () => Date.now(), getMonotonicMs: () => Date.now() },
    haptics: { playFeedback: jest.fn() },
    screenLock: { keepAwake: jest.fn(() => jest.fn()) },
    appState: { observeForeground: jest.fn(() => jest.fn()) },
    network: { observeConnection: jest.fn(() => jest.fn()) },
    ...createTestAccountServices(),
    ...createTestDriveServices(),
    ...createTestAudioServices(),
    ...createTestImportServices(),
    ...createTestLinkServices(),
    ...createTestMicrophoneServices(),
    ...createTestPedalServices(),
    ...createTestSharingServices(),
    ...overrides,
  };
}
