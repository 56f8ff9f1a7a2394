import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { ACCOUNT_CONTROL_OPTIONS } from '../account/accountControls';
import { DRIVE_CONTROL_OPTIONS } from '../drives/driveControls';

/** The switches that drive the stand-ins, with their allowed values. The first is the default. */
export const CONTROL_OPTIONS = {
  tier: ['free', 'pro', 'premium', 'lifetime'],
  purchaseOutcome: ['purchased', 'cancelled', 'pending', 'failed'],
  store: ['online', 'slow', 'unreachable'],
  storage: ['working', 'full'],
  microphone: ['allowed', 'refused'],
  network: ['online', 'offline'],
  ...ACCOUNT_CONTROL_OPTIONS,
  ...DRIVE_CONTROL_OPTIONS,
};

export const CONTROL_DEFAULTS = Object.fromEntries(
  Object.entries(CONTROL_OPTIONS).map(([name, values]) => [name, values[0]]),
);

/** Returns a store of CONTROL_OPTIONS values, kept in `storage` across restarts. */
export function createDeveloperControls(storage) {
  return createStore(
    persist(() => CONTROL_DEFAULTS, {
      name: 'developer-controls',
      storage: createJSONStorage(() => storage),
    }),
  );
}
