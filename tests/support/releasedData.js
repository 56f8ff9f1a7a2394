import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createMemoryFile } from './createMemoryFile';
import { createMemoryStorage } from './createMemoryStorage';
import { createTestServices } from './createTestServices';
import { loadStores } from './loadTestStores';
import { createMemoryDrive } from './sync/createMemoryDrive';

const readFixture = (name) =>
  readFileSync(path.join(__dirname, '../fixtures/formatVersion1', name));
const readPickedFile = (name) => createMemoryFile(name, new Uint8Array(readFixture(name)));

export const STORED_ENTRIES = ['storage.json', 'remoteStorage.json'].flatMap((name) =>
  Object.entries(JSON.parse(readFixture(name))),
);
export const EXPORT_FILE = readPickedFile('export.zip');
export const TRACK_FILE = readPickedFile('track.wav');
export const TRACK_ID = 'id-5';
// The day of the last write, so that the deleted song has not expired.
const NOW_MS = Date.UTC(2027, 0, 9, 13);

export const sortById = (records) => Array.from(records).sort((a, b) => a.id.localeCompare(b.id));

/** Returns the records of `collection` as they are stored, sorted by id. */
export const readStoredRecords = (collection) =>
  sortById(
    STORED_ENTRIES.filter(([key]) => key.startsWith(`strumcue/${collection}/`)).map(([, json]) =>
      JSON.parse(json),
    ),
  );

/** Returns a drive that holds the fixture's files, and has the cursor that the fixture stores. */
export function createReleasedDrive() {
  const files = JSON.parse(readFixture('drive.json'));
  return createMemoryDrive({
    filesById: new Map(files.map((file) => [file.id, file])),
    changedIds: Array(Number(readStoredRecords('syncConnection')[0].value.cursor)),
  });
}

/** Returns a `serverLoader` whose requests are never answered. */
export function createSilentServerLoader() {
  const createMethod = (name) =>
    name.startsWith('observe') ? () => () => {} : () => new Promise(() => {});
  const server = new Proxy({}, { get: (_, name) => createMethod(name) });
  return { isConfigured: true, getServer: () => server };
}

/** Launches the app on the fixture. Resolves to `{ stores, services, drive, getState }`. */
export async function loadReleasedData(serviceOverrides) {
  const drive = createReleasedDrive();
  const services = createTestServices({
    storage: createMemoryStorage(STORED_ENTRIES),
    billing: { getEntitlement: () => Promise.reject(new Error('The store is unreachable')) },
    clock: { getTimestampMs: () => NOW_MS, getMonotonicMs: () => NOW_MS },
    createId: () => 'new-id',
    drives: { dropbox: drive },
    scheduleTask: () => () => {},
    ...serviceOverrides,
  });
  await services.mediaStore.put(TRACK_FILE, { id: TRACK_ID, extension: 'wav' });
  const stores = await loadStores(services);
  await stores.sync.getState().syncNow();
  return { stores, services, drive, getState: (name) => stores[name].getState() };
}
