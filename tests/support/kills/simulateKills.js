import { createDriveError } from '../../../src/lib/sync/driveErrors';
import { readLibrary, readMediaByTrackId } from '../../../src/stores/archive/readLibrary';
import { createTestServices } from '../createTestServices';
import { loadStores } from '../loadTestStores';
import { createMemoryDrive } from '../sync/createMemoryDrive';
import { createDisk, createDiskServices } from './createDisk';

const START_MS = Date.UTC(2027, 0, 10);

const OFFLINE_DRIVE = { list: () => Promise.reject(createDriveError('drive-offline')) };

const copyDisk = (disk) =>
  Object.fromEntries(
    Object.entries(disk).map(([name, items]) => [name, new items.constructor(items)]),
  );
const sortById = (records) => Array.from(records).sort((a, b) => a.id.localeCompare(b.id));

/** Launches the whole app on `disk`, and calls `onStep()` after each change to it. */
async function launchApp({ disk, platform, drive, nowMs, onStep }) {
  async function runStep(applyChange) {
    const result = applyChange();
    onStep?.();
    return result;
  }
  const clock = { nowMs, getTimestampMs: () => clock.nowMs, getMonotonicMs: () => clock.nowMs };
  const services = createTestServices({
    ...createDiskServices(disk, runStep, platform),
    controls: { tier: 'premium' },
    clock,
    drives: { dropbox: { ...drive, connect: async () => true } },
    scheduleTask: () => () => {},
  });
  const stores = await loadStores(services);
  return { disk, drive, clock, services, stores, getState: (name) => stores[name].getState() };
}

/** Resolves to what the user of `app` can see, and to the files that take up space. */
async function readUserData({ disk, services, stores, getState }) {
  const { setlists, records } = readLibrary(stores);
  const mediaByTrackId = await readMediaByTrackId(services.mediaStore, records.tracks);
  return {
    ...Object.fromEntries(
      Object.entries({ setlists, ...records }).map(([name, items]) => [name, sortById(items)]),
    ),
    status: getState('startup').status,
    damagedRecords: getState('startup').damagedRecords,
    songs: sortById(getState('songs').songsById.values()),
    playableTrackIds: [...mediaByTrackId.keys()].sort(),
    audioDirectoryIds: [...disk.audioFiles.keys()].sort(),
    exportNames: [...disk.exportNames],
  };
}

/**
 * Runs `prepare(app)` and then `write(app, preparedValue)`, and copies the disk and the drive after
 * every step of `write`: each copy is what a kill at that moment leaves. Resolves to the user data
 * that a launch on each copy shows, starting with the copy from before `write`. With `isOnline`, the
 * launch also completes a sync.
 */
export async function simulateKills({ prepare, write, isOnline = false }, platform) {
  const drive = createMemoryDrive({ getTimestampMs: () => START_MS });
  const disk = createDisk();
  let snapshots = null;
  const takeSnapshot = () => snapshots?.push({ disk: copyDisk(disk), drive: drive.copyDrive() });
  const app = await launchApp({ disk, platform, drive, nowMs: START_MS, onStep: takeSnapshot });
  const preparedValue = await prepare(app);
  snapshots = [];
  takeSnapshot();
  await write(app, preparedValue);

  const outcomes = [];
  for (const snapshot of snapshots) {
    const restartedApp = await launchApp({
      disk: snapshot.disk,
      platform,
      drive: isOnline ? snapshot.drive : OFFLINE_DRIVE,
      nowMs: START_MS,
    });
    if (isOnline) await restartedApp.getState('sync').syncNow();
    outcomes.push(await readUserData(restartedApp));
  }
  return outcomes;
}
