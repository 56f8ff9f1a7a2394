// Records are compared with toMatchObject, since a later version may add fields with defaults.
import { restoreZip } from '../../tests/support/archiveHelpers';
import { loadTestStores } from '../../tests/support/loadTestStores';
import {
  createReleasedDrive,
  createSilentServerLoader,
  EXPORT_FILE,
  loadReleasedData,
  readStoredRecords,
  sortById,
  STORED_ENTRIES,
  TRACK_FILE,
  TRACK_ID,
} from '../../tests/support/releasedData';
import { createSyncDevice } from '../../tests/support/sync/createSyncDevice';
import { getOwnArrangementsQuery } from '../lib/arrangements/queries';
import {
  getBlocksQuery,
  getFollowsQuery,
  getLeaderboardQuery,
  getProfileQuery,
} from '../lib/members/queries';
import { getQueryKey } from '../lib/remote/queries';
import {
  getEnrollmentsQuery,
  getReceivedAssignmentsQuery,
  getReceivedLessonsQuery,
} from '../lib/student/queries';
import {
  getPublishedLessonsQuery,
  getRosterAssignmentsQuery,
  getRosterQuery,
} from '../lib/teaching/queries';

const UID = 'uid-ana';
const CACHED_QUERIES = [
  getBlocksQuery,
  getEnrollmentsQuery,
  getFollowsQuery,
  getLeaderboardQuery,
  getOwnArrangementsQuery,
  getProfileQuery,
  getPublishedLessonsQuery,
  getReceivedAssignmentsQuery,
  getReceivedLessonsQuery,
  getRosterAssignmentsQuery,
  getRosterQuery,
].map((getQuery) => getQuery(UID));

const asSingleRecord = (value) => [{ id: 'current', value }];

/** By collection: the store that holds it, and a function from that store's state to its records. */
const READERS = {
  songs: ['songs', ({ songsById }) => songsById.values()],
  practice: ['practice', ({ practiceBySongId }) => practiceBySongId.values()],
  tracks: ['tracks', ({ tracksById }) => tracksById.values()],
  setlists: ['setlists', ({ setlistsById }) => setlistsById.values()],
  lessonProgress: ['lessonProgress', ({ progressById }) => progressById.values()],
  ownLessons: ['ownLessons', ({ recordsById }) => recordsById.values()],
  lessonDrafts: ['lessonDrafts', ({ draftsById }) => draftsById.values()],
  reviewItems: ['review', ({ items }) => items],
  practiceDays: ['practiceDays', ({ dayIds }) => Array.from(dayIds, (id) => ({ id }))],
  gig: ['gig', ({ interruptedGig }) => asSingleRecord(interruptedGig)],
  pendingInvite: ['invite', ({ code }) => asSingleRecord(code)],
  settings: ['settings', asSingleRecord],
  entitlement: ['plan', ({ entitlement }) => asSingleRecord(entitlement)],
};

function readOpenedRecords(stores, collection) {
  const [storeName, getRecords] = READERS[collection];
  return sortById(getRecords(stores[storeName].getState()));
}

const readKeptRecords = (collection) =>
  readStoredRecords(collection).filter(({ deleted }) => !deleted);

beforeAll(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] }));

describe('stored data of format version 1', () => {
  let app;
  beforeAll(async () => {
    app = await loadReleasedData();
  });

  it.each(Object.keys(READERS))('opens every record of %s', (collection) => {
    expect(readOpenedRecords(app.stores, collection)).toMatchObject(readStoredRecords(collection));
  });

  it('opens without a damaged record', () => {
    expect(app.getState('startup')).toMatchObject({ status: 'ready', damagedRecords: [] });
  });

  it('keeps the audio', async () => {
    expect(await app.getState('tracks').getTrackUri(TRACK_ID)).not.toBeNull();
  });

  it('stays in sync without an upload', () => {
    const expectedFiles = createReleasedDrive()
      .findFiles()
      .filter(({ name }) => !/^Dropped Verse .*\.cho$/.test(name));
    expect(app.getState('sync')).toMatchObject({
      provider: 'dropbox',
      status: 'idle',
      queuedCount: 0,
      problems: [],
    });
    expect(app.drive.findFiles()).toEqual(expectedFiles);
  });

  it('keeps the versions of each synced record', () => {
    const stateEntries = STORED_ENTRIES.filter(([key]) => key.includes('/syncStates/'));
    expect(Object.fromEntries(app.services.storage.values)).toMatchObject(
      Object.fromEntries(stateEntries),
    );
  });
});

describe('a stored account of format version 1', () => {
  let app;
  beforeAll(async () => {
    app = await loadReleasedData({ serverLoader: createSilentServerLoader() });
  });

  it('stays signed in', () => {
    expect(asSingleRecord(app.getState('account').account)).toMatchObject(
      readStoredRecords('account'),
    );
  });

  it('keeps its outbox', () => {
    expect(app.getState('outbox').entries).toMatchObject(readStoredRecords('outbox'));
  });

  it.each(CACHED_QUERIES)('shows the stored document of $cacheName offline', async (query) => {
    const { id } = readStoredRecords(`queryCache/${UID}/${query.cacheName}`).find(
      (record) => record.id !== '__result__',
    );
    app.getState('queries').observeQuery(query);
    await new Promise(setImmediate);
    expect(app.getState('queries').resultsByKey.get(getQueryKey(query)).documents).toContainEqual(
      expect.objectContaining({ id }),
    );
  });

  it('keeps its plan', () => {
    expect(app.getState('plan').tier).toBe('lifetime');
  });

  it('keeps its progress, and adopts signed-out progress', () => {
    expect(readOpenedRecords(app.stores, 'lessonProgress')).toMatchObject([
      ...readStoredRecords('accountProgress'),
      ...readStoredRecords('lessonProgress'),
    ]);
  });

  it('queues the three lessons that the server has not acknowledged', () => {
    expect(app.getState('progressSync').queuedCount).toBe(3);
  });
});

describe('an export of format version 1', () => {
  let app;
  beforeAll(async () => {
    app = await loadTestStores();
    await restoreZip(app, EXPORT_FILE);
  });

  it.each([
    'songs',
    'practice',
    'tracks',
    'setlists',
    'lessonProgress',
    'ownLessons',
    'reviewItems',
    'practiceDays',
  ])('restores every record of %s', (collection) => {
    expect(readOpenedRecords(app.stores, collection)).toMatchObject(readKeptRecords(collection));
  });

  it('restores the audio', async () => {
    const file = await app.services.mediaStore.get(TRACK_ID);
    expect(await file.readBytes()).toEqual(await TRACK_FILE.readBytes());
  });
});

describe('drive files of format version 1', () => {
  it.each(['songs', 'practice', 'setlists'])(
    'give a new device every record of %s',
    async (collection) => {
      const device = createSyncDevice({ name: 'new', drives: { dropbox: createReleasedDrive() } });
      await device.launchApp();
      await device.connectDrive();
      expect(readOpenedRecords(device.stores, collection)).toMatchObject(
        readKeptRecords(collection),
      );
    },
  );
});
