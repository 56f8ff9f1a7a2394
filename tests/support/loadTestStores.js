import { createStores } from '../../src/stores/createStores';
import { createMemoryStorage } from './createMemoryStorage';
import { createTestServices } from './createTestServices';
import { createStoredEntries } from './storedEntries';

/** Returns test services whose storage holds `storedData` (see createStoredEntries). */
export function createSeededServices({ services: overrides, ...storedData } = {}) {
  const storage = createMemoryStorage(createStoredEntries(storedData));
  return createTestServices({
    storage,
    controls: { tier: storedData.tier ?? 'free' },
    ...overrides,
  });
}

/** Starts the app's stores on `services`. Calling it again with the same services is a restart. */
export async function loadStores(services) {
  const stores = createStores(services);
  await stores.startup.getState().loadApp();
  return stores;
}

/** Returns `{ stores, services }` of a started app. `options` are those of createSeededServices. */
export async function loadTestStores(options) {
  const services = createSeededServices(options);
  return { services, stores: await loadStores(services) };
}
