import { loadStores, createSeededServices } from './loadTestStores';

const ACCOUNT = {
  uid: 'ann',
  email: 'ann@strumcue.test',
  phoneNumber: null,
  isEmailVerified: true,
  hasPassword: true,
  hasGoogle: false,
};

const createObserverMock = () => jest.fn(() => jest.fn());

/**
 * Starts the stores signed in as uid "ann", on a mock of the server adapter. Use Jest's fake timers.
 * `restart` starts new stores on the same storage.
 */
export async function loadRemoteStores() {
  const server = {
    observeAccount: createObserverMock(),
    observeEntitlement: createObserverMock(),
    observeProgress: createObserverMock(),
    observeQuery: createObserverMock(),
    sendWrite: jest.fn(async () => {}),
    callFunction: jest.fn(async () => ({})),
    restartConnection: jest.fn(async () => {}),
    signOut: jest.fn(async () => {}),
  };
  const connectionListeners = new Set();
  const services = createSeededServices({
    records: { account: [{ id: 'current', value: ACCOUNT }] },
    services: {
      serverLoader: { isConfigured: true, getServer: () => server },
      network: {
        observeConnection(listener) {
          connectionListeners.add(listener);
          return () => connectionListeners.delete(listener);
        },
      },
    },
  });
  return {
    server,
    storage: services.storage,
    stores: await loadStores(services),
    restart: () => loadStores(services),
    reportConnection: () => Array.from(connectionListeners).forEach((listener) => listener(true)),
  };
}
