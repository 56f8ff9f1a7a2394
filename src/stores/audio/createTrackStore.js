import { createStore } from 'zustand/vanilla';
import { ANALYSIS_SAMPLE_RATE } from '../../constants/audio';
import { readAudioExtension } from '../../lib/audio/audioFile';
import { detectTempo } from '../../lib/audio/detectTempo';
import { trackSchema } from '../../lib/audio/trackSchema';
import { UserFacingError } from '../../lib/errors';
import { createCollection } from '../createCollection';
import { createTrackAnalyzer } from './createTrackAnalyzer';

const DEFAULT_ALIGNMENT = { trackOffsetMs: 0, trackKeyOffset: 0 };

/** Holds the backing tracks: a record for each, and its file in `mediaStore` under the same id. */
export function createTrackStore({ database, mediaStore, audioDecoder, createId, songStore }) {
  const analyzeFile = createTrackAnalyzer({ audioDecoder });
  // Tracks that are stored but not yet paired with their song.
  const pendingTrackIds = new Set();

  return createStore((setState, getState) => {
    const collection = createCollection({
      database,
      name: 'tracks',
      schema: trackSchema,
      onChange: (tracksById) => setState({ tracksById }),
    });

    async function getTrackUri(trackId) {
      const file = await mediaStore.get(trackId);
      const missingTrackIds = new Set(getState().missingTrackIds);
      missingTrackIds[file ? 'delete' : 'add'](trackId);
      if (missingTrackIds.size !== getState().missingTrackIds.size) setState({ missingTrackIds });
      return file?.uri ?? null;
    }

    async function findMissingTracks() {
      const trackIds = Array.from(getState().tracksById.keys());
      // mediaStore.listIds would also count the directory of an interrupted write.
      const files = await Promise.all(trackIds.map((id) => mediaStore.get(id)));
      setState({ missingTrackIds: new Set(trackIds.filter((_, index) => !files[index])) });
    }

    // A deleted song can be restored and a damaged one repaired, so both keep their track.
    async function deleteUnusedTracks() {
      const damagedText = (await database.readDamagedRecords()).join();
      const storedIds = await mediaStore.listIds();
      const songs = Array.from(songStore.getState().songsById.values());
      const usedIds = new Set([...songs.map((song) => song.backingTrackId), ...pendingTrackIds]);
      const unusedIds = [...new Set([...storedIds, ...getState().tracksById.keys()])].filter(
        (id) => !usedIds.has(id) && !damagedText.includes(`"backingTrackId":"${id}"`),
      );
      await collection.removeRecords(unusedIds);
      for (const id of unusedIds) await mediaStore.delete(id);
    }
    const deleteUnusedTracksOrWarn = () =>
      deleteUnusedTracks().catch((error) =>
        console.warn('deleteUnusedTracks failed and runs again at the next launch', error),
      );

    async function analyzeTrack(trackId) {
      const uri = await getTrackUri(trackId);
      if (!uri) throw new UserFacingError('track-not-found', 'Track not found');
      return analyzeFile(trackId, uri);
    }

    async function storeTrack(id, file) {
      const extension = await readAudioExtension(file);
      const localUri = await mediaStore.put(file, { id, extension });
      const { durationMs } = await analyzeTrack(id);
      await collection.saveRecords(() => [{ id, fileName: file.name, localUri, durationMs }]);
    }

    /** Keeps the files of `trackIds` from deleteUnusedTracks until `runTask()` has settled. */
    async function protectTracks(trackIds, runTask) {
      for (const id of trackIds) pendingTrackIds.add(id);
      try {
        return await runTask();
      } finally {
        for (const id of trackIds) pendingTrackIds.delete(id);
      }
    }

    // Picking a missing track again keeps its alignment. Another recording starts unaligned.
    function getAlignmentChanges({ backingTrackId }) {
      const { tracksById, missingTrackIds } = getState();
      const isMissing = !tracksById.has(backingTrackId) || missingTrackIds.has(backingTrackId);
      return isMissing ? {} : DEFAULT_ALIGNMENT;
    }

    return {
      tracksById: new Map(),
      /** The ids of the records whose file is gone. */
      missingTrackIds: new Set(),
      loadState: collection.loadRecords,
      getTrackUri,
      analyzeTrack,
      deleteUnusedTracks,
      protectTracks,

      async runMaintenance() {
        await deleteUnusedTracks();
        await findMissingTracks();
      },

      /** Pairs a picked `file` with the song. After a failure the song keeps its previous track. */
      async attachTrack(songId, file) {
        const id = createId();
        try {
          await protectTracks([id], async () => {
            await storeTrack(id, file);
            await songStore
              .getState()
              .updateSong(songId, (song) => ({ ...getAlignmentChanges(song), backingTrackId: id }));
          });
        } finally {
          await deleteUnusedTracksOrWarn();
        }
      },

      async removeTrack(songId) {
        await songStore
          .getState()
          .updateSong(songId, { ...DEFAULT_ALIGNMENT, backingTrackId: null });
        await deleteUnusedTracksOrWarn();
      },

      /** Resolves to the track's tempo, or null. The result is stored with the track. */
      async detectTrackTempo(trackId) {
        const storedBpm = getState().tracksById.get(trackId).detectedBpm;
        if (storedBpm !== null) return storedBpm;
        const { tempoExcerpt } = await analyzeTrack(trackId);
        const detectedBpm = tempoExcerpt && (await detectTempo(tempoExcerpt, ANALYSIS_SAMPLE_RATE));
        await collection
          .saveRecords((tracksById) =>
            tracksById.has(trackId) ? [{ ...tracksById.get(trackId), detectedBpm }] : [],
          )
          .catch((error) => console.warn(`detectedBpm of track ${trackId} was not stored`, error));
        return detectedBpm;
      },

      /** Stores the records that `getRecords()` returns, whose files are on another device. */
      async saveSyncedRecords(getRecords) {
        const records = await collection.saveRecords(getRecords);
        if (records.length > 0) await findMissingTracks();
      },

      exportRecords: () => Array.from(getState().tracksById.values()),

      /** Adds the `records` whose id is new. Write their files to `mediaStore` first. */
      async importRecords(records) {
        await collection.saveRecords((tracksById) =>
          records.filter(({ id }) => !tracksById.has(id)),
        );
        await findMissingTracks();
      },
    };
  });
}
