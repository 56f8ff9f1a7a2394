import { createStore } from 'zustand/vanilla';
import { PlanLimitError } from '../../lib/errors';
import { hasFeature } from '../../lib/plans/entitlements';
import { findConflicts, getResolvedSongs } from '../../lib/sync/conflicts';
import { createSyncRepository } from './createSyncRepository';
import { createSyncScheduler } from './createSyncScheduler';

function scheduleTimeout(runTask, delayMs) {
  const timeoutId = setTimeout(runTask, delayMs);
  return () => clearTimeout(timeoutId);
}

const findErasedSongs = (songsById, previousSongsById) =>
  Array.from(previousSongsById.values()).filter(({ id, deleted }) => deleted && !songsById.has(id));

/** See docs/sync-format.md for the state and the actions. */
export function createSyncStore(dependencies) {
  const { drives, stores, clock, network, appState, scheduleTask = scheduleTimeout } = dependencies;
  const repository = createSyncRepository(dependencies);
  let pauseCount = 0;
  let isStarted = false;

  return createStore((setState, getState) => {
    const isSyncInPlan = () => hasFeature(stores.plan.getState().tier, 'sync');
    const isSyncAllowed = () =>
      getState().provider !== 'none' && pauseCount === 0 && isSyncInPlan();
    const scheduler = createSyncScheduler({
      drives,
      repository,
      clock,
      scheduleTask,
      isSyncAllowed,
      setState,
    });

    function assertSyncInPlan() {
      if (!isSyncInPlan())
        throw new PlanLimitError('Sync needs the Pro plan or above.', { feature: 'sync' });
    }

    function publishConnection() {
      const { provider, lastSyncAt } = repository.getConnection();
      setState({ provider, lastSyncAt, status: 'idle', error: null });
    }

    /** No sync runs until the returned function is called. */
    function pauseSync() {
      pauseCount += 1;
      return () => {
        pauseCount -= 1;
        if (isStarted) scheduler.requestSync();
      };
    }

    async function changeProvider(provider) {
      const resumeSync = pauseSync();
      try {
        await scheduler.stopSync();
        await repository.setProvider(provider);
        publishConnection();
        scheduler.publishQueue();
      } finally {
        resumeSync();
      }
    }

    function handleConnectionChange(isConnected) {
      if (isConnected) scheduler.requestSync();
      else if (getState().provider !== 'none' && getState().status === 'idle')
        setState({ status: 'offline' });
    }

    const saveErasures = (songs) =>
      repository
        .saveErasures(songs)
        .catch((error) => console.warn(`saveErasures failed for ${songs.length} songs`, error));

    // Erasures are recorded from the start, because the song store purges before this store starts.
    stores.songs.getState().addErasureListener(saveErasures);
    stores.songs.subscribe(({ songsById }, previousState) => {
      const conflicts = findConflicts(songsById);
      if (conflicts.length + getState().conflicts.length > 0) setState({ conflicts });
      // A full disk refuses the listener's write, which is repeated once the erasure has freed space.
      if (songsById.size < previousState.songsById.size)
        saveErasures(findErasedSongs(songsById, previousState.songsById));
    });

    return {
      provider: 'none',
      status: 'idle',
      error: null,
      lastSyncAt: null,
      progress: null,
      queuedCount: 0,
      isQueueStale: false,
      problems: [],
      conflicts: [],
      pauseSync,
      isDriveConfigured: (provider) => drives[provider].isConfigured,

      async loadState() {
        await repository.loadConnection();
        publishConnection();
      },

      /** Starts the triggers and the first sync, without waiting for the network. */
      runMaintenance() {
        if (isStarted) return;
        isStarted = true;
        for (const name of ['songs', 'setlists', 'practice'])
          stores[name].subscribe(scheduler.handleLibraryChange);
        stores.plan.subscribe(({ tier }, previousState) => {
          if (tier !== previousState.tier) scheduler.requestSync();
        });
        network.observeConnection(handleConnectionChange);
        appState.observeForeground(scheduler.requestSync);
        scheduler.requestSync();
      },

      async connectDrive(provider) {
        assertSyncInPlan();
        if (!(await drives[provider].connect())) return false;
        const previousProvider = getState().provider;
        await changeProvider(provider);
        if (![provider, 'none'].includes(previousProvider))
          await drives[previousProvider].disconnect();
        return true;
      },

      async disconnectDrive() {
        const { provider } = getState();
        if (provider === 'none') return;
        await changeProvider('none');
        await drives[provider].disconnect();
      },

      async syncNow() {
        assertSyncInPlan();
        await scheduler.requestSync();
      },

      /** Does nothing if another device has resolved the conflict in the meantime. */
      async resolveConflict(conflictId, choice) {
        await stores.songs.getState().saveSyncedRecords((songsById) => {
          const conflict = findConflicts(songsById).find(({ id }) => id === conflictId);
          return conflict ? getResolvedSongs(conflict, choice, clock.getTimestampMs()) : [];
        });
      },
    };
  });
}
