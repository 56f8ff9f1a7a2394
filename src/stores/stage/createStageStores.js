import { createSetlistStore } from './createSetlistStore';

export function createStageStores(dependencies, stores) {
  return { setlists: createSetlistStore({ ...dependencies, planStore: stores.plan }) };
}
