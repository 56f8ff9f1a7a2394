import { createGigStore } from './createGigStore';
import { createSetlistStore } from './createSetlistStore';
import { createSongDeletionStore } from './createSongDeletionStore';

export function createStageStores(dependencies, stores) {
  const setlists = createSetlistStore({ ...dependencies, planStore: stores.plan });
  return {
    setlists,
    gig: createGigStore(dependencies),
    songDeletion: createSongDeletionStore({ setlistStore: setlists }),
  };
}
