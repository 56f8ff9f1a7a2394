import { deleteApp, getApps } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { randomUUID } from 'node:crypto';
import { createStore } from 'zustand/vanilla';
import { createFakeGoogleSignIn } from '../../../dev/account/createFakeGoogleSignIn';
import { createFakeStoreClient } from '../../../dev/account/createFakeStoreClient';
import { BACKEND_PORTS, FIREBASE_OPTIONS, LOOPBACK_HOST } from '../../../dev/backend/settings';
import { CONTROL_DEFAULTS } from '../../../dev/standIns/createDeveloperControls';
import { createSwitchedNetwork } from '../../../dev/standIns/createSwitchedNetwork';
import { createServerLoader } from '../../../src/services/account/createServerLoader';
import { createBilling } from '../../../src/services/billing/createBilling';
import { loadTestStores } from '../../support/loadTestStores';

const POLL_INTERVAL_MS = 50;
const POLL_TIMEOUT_MS = 20000;

const runningDevices = [];

const getActions = (store) =>
  Object.fromEntries(
    Object.entries(store.getState()).filter(([, value]) => typeof value === 'function'),
  );

/** Starts the app's stores on the production adapters, connected to the emulators. */
export async function startDevice({ controls: initialControls, ...storedData } = {}) {
  const controls = createStore(() => ({ ...CONTROL_DEFAULTS, ...initialControls }));
  const serverLoader = createServerLoader({
    appName: randomUUID(),
    options: FIREBASE_OPTIONS,
    emulator: { host: LOOPBACK_HOST, ports: BACKEND_PORTS },
    loadPersistence: () => inMemoryPersistence,
  });
  const storeClient = createFakeStoreClient({ controls, createId: randomUUID });
  const { stores, services } = await loadTestStores({
    ...storedData,
    services: {
      serverLoader,
      googleSignIn: createFakeGoogleSignIn(controls),
      billing: createBilling({ storeClient, serverLoader }),
      network: createSwitchedNetwork({ observeConnection: () => () => {} }, controls),
    },
  });
  const device = {
    controls,
    stores,
    storage: services.storage,
    server: serverLoader.getServer(),
    ...getActions(stores.account),
    ...getActions(stores.plan),
    ...getActions(stores.lessonProgress),
    getAccount: () => stores.account.getState().account,
    getTier: () => stores.plan.getState().tier,
    getSync: () => stores.progressSync.getState(),
    getBestScore: (id) => stores.lessonProgress.getState().progressById.get(id)?.bestScore,
    getSongs: () => stores.songs.getState().songs,
    reconnect() {
      controls.setState({ network: 'offline' });
      controls.setState({ network: 'online' });
    },
  };
  runningDevices.push(device);
  return device;
}

export async function startSignedInDevice(login, options) {
  const device = await startDevice(options);
  await device.signInWithPassword(login);
  return device;
}

/**
 * Resolves to a device signed in as `login`, once its progress listener has its first snapshot.
 * The Firestore emulator can lose a write that commits while a listener starts (docs/server.md).
 */
export async function startListeningDevice(login) {
  const device = await startSignedInDevice(login);
  await waitUntilSynced(device);
  return device;
}

export const waitUntilSynced = (device) =>
  waitUntil(() => expect(device.getSync()).toEqual({ status: 'synced', queuedCount: 0 }));

/** Ends every listener and timer, which would otherwise keep Jest running. */
export async function stopDevices() {
  for (const device of runningDevices.splice(0)) {
    device.controls.setState({ storePurchases: [], store: 'online' });
    await device.signOut();
    await device.refreshEntitlement();
  }
  await Promise.all(getApps().map(deleteApp));
}

/** Repeats `assertCondition` until it passes, and rethrows its failure after POLL_TIMEOUT_MS. */
export async function waitUntil(assertCondition) {
  const deadlineMs = Date.now() + POLL_TIMEOUT_MS;
  for (;;) {
    try {
      return assertCondition();
    } catch (error) {
      if (Date.now() > deadlineMs) throw error;
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    }
  }
}
