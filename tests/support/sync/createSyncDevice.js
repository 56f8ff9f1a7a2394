import { createStore } from 'zustand/vanilla';
import { BLANK_DRAFT } from '../../../src/lib/library/songs';
import { createDriveError } from '../../../src/lib/sync/driveErrors';
import { createTrackStore } from '../../../src/stores/audio/createTrackStore';
import { createDatabase } from '../../../src/stores/createDatabase';
import { createPracticeStore } from '../../../src/stores/createPracticeStore';
import { createSongStore } from '../../../src/stores/createSongStore';
import { createStartupStore } from '../../../src/stores/createStartupStore';
import { createSetlistStore } from '../../../src/stores/stage/createSetlistStore';
import { createSyncStore } from '../../../src/stores/sync/createSyncStore';
import { createMemoryStorage } from '../createMemoryStorage';

function createAdapter(device, drive) {
  const createMethod = (method) => async (argument) => {
    device.requests.push(method);
    if (device.errorCode) throw createDriveError(device.errorCode);
    if (drive.isGoogleDrive && argument?.expectedRevision) drive.assertRevision(argument);
    return device.interceptRequest(() => drive[method](argument), method, argument);
  };
  return {
    isConfigured: true,
    connect: async () => true,
    disconnect: async () => {},
    list: createMethod('list'),
    upload: createMethod('upload'),
    remove: createMethod('remove'),
    download: createMethod('download'),
  };
}

function createLibraryStores(dependencies, plan) {
  const songs = createSongStore({ ...dependencies, planStore: plan });
  return {
    plan,
    songs,
    practice: createPracticeStore({ ...dependencies, songStore: songs }),
    tracks: createTrackStore({ ...dependencies, songStore: songs }),
    setlists: createSetlistStore({ ...dependencies, planStore: plan }),
  };
}

/**
 * Returns a device that runs the app's library and sync stores against `drives`, by provider. It
 * needs no Jest, so benchmarks use it too. Timers only run through `runScheduledTasks`. `errorCode`
 * fails every request, and `interceptRequest(sendRequest, method, argument)` wraps each one.
 */
export function createSyncDevice({ name, drives, tier = 'premium', getTimestampMs = Date.now }) {
  let idCount = 0;
  const device = {
    storage: createMemoryStorage(),
    audioIds: new Set(),
    requests: [],
    errorCode: null,
    interceptRequest: (sendRequest) => sendRequest(),

    /** Launches the app on the device's storage. Calling it again is a restart. */
    async launchApp() {
      const scheduledTasks = new Set();
      const services = {
        storage: device.storage,
        clock: { getTimestampMs },
        createId: () => `${name}-${(idCount += 1)}`,
        drives: Object.fromEntries(
          Object.entries(drives).map(([provider, drive]) => [
            provider,
            createAdapter(device, drive),
          ]),
        ),
        mediaStore: {
          get: async (id) => (device.audioIds.has(id) ? { uri: id } : null),
          listIds: async () => [...device.audioIds],
          delete: async (id) => device.audioIds.delete(id),
        },
        network: {
          observeConnection: (listener) => Object.assign(device, { emitConnection: listener }),
        },
        appState: {
          observeForeground: (listener) => Object.assign(device, { emitForeground: listener }),
        },
        scheduleTask(runTask) {
          scheduledTasks.add(runTask);
          return () => scheduledTasks.delete(runTask);
        },
      };
      const dependencies = { ...services, database: createDatabase(services) };
      const stores = createLibraryStores(
        dependencies,
        createStore(() => ({ tier })),
      );
      stores.sync = createSyncStore({ ...dependencies, stores });
      device.stores = stores;
      device.runScheduledTasks = () => Promise.all([...scheduledTasks].map((runTask) => runTask()));
      const startup = createStartupStore({ ...dependencies, stores: Object.values(stores) });
      await startup.getState().loadApp();
      if (startup.getState().error) throw startup.getState().error;
    },

    getState: (storeName) => device.stores[storeName].getState(),
    getSong: (songId) => device.getState('songs').songsById.get(songId),
    editSong: (songId, changes) => device.getState('songs').updateSong(songId, changes),
    syncNow: () => device.getState('sync').syncNow(),

    async addSong(fields) {
      const [song] = await device
        .getState('songs')
        .addSongs([{ ...BLANK_DRAFT, title: 'Harbour', chordPro: '[C]First', ...fields }]);
      return song.id;
    },

    async connectDrive(provider = 'dropbox') {
      await device.getState('sync').connectDrive(provider);
      await device.syncNow();
    },
  };
  return device;
}
