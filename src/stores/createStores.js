import { createAccountStores } from './account/createAccountStores';
import { createArchiveStores } from './archive/createArchiveStores';
import { createArrangementStores } from './arrangements/createArrangementStores';
import { createAudioStores } from './audio/createAudioStores';
import { createDatabase } from './createDatabase';
import { createPlanStore } from './createPlanStore';
import { createPracticeStore } from './createPracticeStore';
import { createSettingsStore } from './createSettingsStore';
import { createSongStore } from './createSongStore';
import { createStartupStore } from './createStartupStore';
import { createToastStore } from './createToastStore';
import { createLearningStores } from './learning/createLearningStores';
import { createMemberStores } from './members/createMemberStores';
import { createRemoteStores } from './remote/createRemoteStores';
import { createStageStores } from './stage/createStageStores';
import { createStudentStores } from './student/createStudentStores';
import { createSyncStores } from './sync/createSyncStores';
import { createTeachingStores } from './teaching/createTeachingStores';

/** Creates every store from `services`. Nothing is read until `startup.loadApp` is called. */
export function createStores(services) {
  const database = createDatabase(services);
  const dependencies = { ...services, database };

  const stores = {
    settings: createSettingsStore(dependencies),
    plan: createPlanStore(dependencies),
    toasts: createToastStore(),
  };
  stores.songs = createSongStore({ ...dependencies, planStore: stores.plan });
  stores.practice = createPracticeStore({ ...dependencies, songStore: stores.songs });
  // Each area receives the stores that were created before it.
  for (const createAreaStores of [
    createAudioStores,
    createStageStores,
    createLearningStores,
    createArchiveStores,
    createAccountStores,
    createSyncStores,
    createRemoteStores,
    createTeachingStores,
    createStudentStores,
    createMemberStores,
    createArrangementStores,
  ]) {
    Object.assign(stores, createAreaStores(dependencies, stores));
  }
  return { ...stores, startup: createStartupStore({ database, stores: Object.values(stores) }) };
}
