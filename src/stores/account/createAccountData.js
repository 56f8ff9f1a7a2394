import { createStore } from 'zustand/vanilla';
import { FREE_ENTITLEMENT } from '../../lib/plans/entitlements';
import { startEntitlementSync } from './startEntitlementSync';
import { startProgressSync } from './startProgressSync';

const INITIAL_SYNC_STATE = { status: 'syncing', queuedCount: 0 };
const ACCOUNT_COLLECTIONS = ['accountProgress', 'acknowledgedProgress', 'outbox'];

/** Selects, syncs and removes the data that this device holds for an account. */
export function createAccountData(dependencies, { plan, lessonProgress }) {
  const { database, serverLoader } = dependencies;
  /** `status` is "syncing", "synced" or "offline". */
  const progressSyncStore = createStore(() => INITIAL_SYNC_STATE);
  let stopFunctions = [];

  function stopSync() {
    for (const stop of stopFunctions) stop();
    stopFunctions = [];
    progressSyncStore.setState(INITIAL_SYNC_STATE);
  }

  return {
    progressSyncStore,

    /** Shows the stored data of `uid`, or signed-out data if it is null. It makes no request. */
    async selectAccount(uid) {
      stopSync();
      plan.getState().selectAccount(uid);
      await lessonProgress.getState().selectAccount(uid);
    },

    /** `uid` must be selected, and signed in on the server. */
    startSync(uid) {
      stopSync();
      const session = { ...dependencies, uid, server: serverLoader.getServer() };
      stopFunctions = [
        startEntitlementSync({ ...session, planStore: plan }),
        startProgressSync({
          ...session,
          progressStore: lessonProgress,
          onStatus: progressSyncStore.setState,
        }),
      ];
    },

    async removeStoredData(uid) {
      await plan.getState().saveAccountEntitlement(uid, FREE_ENTITLEMENT);
      for (const collection of ACCOUNT_COLLECTIONS)
        await database.removeCollection(`${collection}/${uid}`);
    },
  };
}
