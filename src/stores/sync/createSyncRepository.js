import { getDocumentKey, refreshDocument } from '../../lib/sync/documents';
import { getIndexChanges } from '../../lib/sync/fileIndex';
import { reconcileDocument } from '../../lib/sync/reconcileDocument';
import {
  connectionSchema,
  documentStateSchema,
  indexedFileSchema,
  NO_CONNECTION,
} from '../../lib/sync/syncSchemas';
import { createCollection } from '../createCollection';
import { createSingleRecord } from '../createSingleRecord';

const LIBRARY_STORE_NAMES = ['songs', 'setlists', 'practice', 'tracks'];

/**
 * Stores what sync knows: the connection, the versions of each document and an index of the
 * drive. The upload queue is the difference between these and the library, so it is never stored.
 */
export function createSyncRepository({ database, stores, clock, createId }) {
  let connection = NO_CONNECTION;
  let statesByKey = new Map();
  let filesById = new Map();
  let versionsLoaded = null;
  const connectionRecord = createSingleRecord({
    database,
    name: 'syncConnection',
    schema: connectionSchema,
    defaultValue: NO_CONNECTION,
    onChange: (value) => {
      connection = value;
    },
  });
  const states = createCollection({
    database,
    name: 'syncStates',
    schema: documentStateSchema,
    onChange: (recordsById) => {
      statesByKey = recordsById;
    },
  });
  const fileIndex = createCollection({
    database,
    name: 'syncFiles',
    schema: indexedFileSchema,
    onChange: (recordsById) => {
      filesById = recordsById;
    },
  });

  const getSnapshot = () => ({
    library: {
      songs: stores.songs.getState().songsById,
      setlists: stores.setlists.getState().setlistsById,
      practice: stores.practice.getState().practiceBySongId,
      tracks: stores.tracks.getState().tracksById,
    },
    statesByKey,
    filesById,
  });

  const updateConnection = (changes) =>
    connectionRecord.saveValue((current) => ({ ...current, ...changes }));

  // Three records for each song would delay the first screen, so they load on first use.
  function loadVersions() {
    versionsLoaded ??= Promise.all([states.loadRecords(), fileIndex.loadRecords()]).catch(
      (error) => {
        versionsLoaded = null;
        throw error;
      },
    );
    return versionsLoaded;
  }

  return {
    getSnapshot,
    getConnection: () => connection,
    updateConnection,
    saveFile: (file) => fileIndex.saveRecords(() => [file]),
    removeFile: (fileId) => fileIndex.removeRecords([fileId]),
    loadConnection: connectionRecord.loadValue,
    loadVersions,

    /** The versions are kept, so that they still order the edits on any drive that follows. */
    async setProvider(provider) {
      await loadVersions();
      // A reconnect may select another account, so the next listing is always complete.
      await updateConnection({ cursor: null });
      if (provider === connection.provider) return;
      await fileIndex.removeRecords(Array.from(filesById.keys()));
      await updateConnection({
        provider,
        lastSyncAt: null,
        deviceId: connection.deviceId ?? createId(),
      });
    },

    /** Stores the cursor last, so that a kill in between repeats the listing. */
    async saveListing(listing) {
      const { files, removedIds } = getIndexChanges(filesById, listing);
      await fileIndex.saveRecords(() => files);
      await fileIndex.removeRecords(removedIds);
      if (listing.cursor !== connection.cursor) await updateConnection({ cursor: listing.cursor });
    },

    /** Keeps the deletion of `songs` past their erasure, in case it has not synced. */
    async saveErasures(songs) {
      await loadVersions();
      await states.saveRecords(() =>
        songs.flatMap((song) => {
          const state = statesByKey.get(getDocumentKey('song', song.id));
          return state && state.erasedAt !== song.updatedAt
            ? [{ ...state, erasedAt: song.updatedAt }]
            : [];
        }),
      );
    },

    /**
     * Stores and resolves to the result of reconcileDocument, and stores the index records `files`.
     * It is computed inside the transaction, so it includes every edit that was saved before.
     * `assertActive` may throw to cancel the write.
     */
    async saveDocument({ document, versions = [], files = [] }, assertActive) {
      let result = null;
      function getWrites() {
        if (!result) {
          assertActive();
          const snapshot = getSnapshot();
          const context = {
            ...snapshot,
            deviceId: connection.deviceId,
            nowMs: clock.getTimestampMs(),
          };
          result = reconcileDocument(refreshDocument(document, snapshot), versions, context);
        }
        return result.writes;
      }
      const getRecords = (storeName) =>
        getWrites().flatMap(({ records }) => records[storeName] ?? []);
      await database.runTransaction([
        ...LIBRARY_STORE_NAMES.map(
          (name) => () => stores[name].getState().saveSyncedRecords(() => getRecords(name)),
        ),
        () => states.saveRecords(() => getWrites().map(({ state }) => state)),
        () => fileIndex.saveRecords(() => files),
      ]);
      return result;
    },
  };
}
