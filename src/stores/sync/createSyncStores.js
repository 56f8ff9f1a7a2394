import { createSyncStore } from './createSyncStore';

export function createSyncStores(dependencies, stores) {
  return { sync: createSyncStore({ ...dependencies, stores }) };
}
