import { createStore } from 'zustand/vanilla';
import { mergeSongs } from '../lib/library/mergeSongs';
import { songSchema } from '../lib/library/songSchema';
import { createSong, getCopyTitle, isSongExpired } from '../lib/library/songs';
import { assertSongCapacity } from '../lib/plans/entitlements';
import { createCollection } from './createCollection';

export function createSongStore({ database, planStore, clock, createId }) {
  const erasureListeners = [];

  return createStore((setState, getState) => {
    const collection = createCollection({
      database,
      name: 'songs',
      schema: songSchema,
      onChange: (songsById) =>
        setState({
          songsById,
          songs: Array.from(songsById.values()).filter((song) => !song.deleted),
        }),
    });

    const assertCapacityFor = (addedCount) =>
      assertSongCapacity(planStore.getState().tier, getState().songs.length + addedCount);

    /** `changes` is an object, or a function of the song as it is when the write starts. */
    async function updateSong(songId, changes) {
      const [song] = await collection.saveRecords((songsById) => {
        const current = songsById.get(songId);
        if (!current) throw new Error(`No song has songId "${songId}"`);
        const fields = typeof changes === 'function' ? changes(current) : changes;
        return [{ ...current, ...fields, updatedAt: clock.getTimestampMs() }];
      });
      return song;
    }

    /** Adds all `drafts` or none, and resolves to the new songs. */
    function addSongs(drafts) {
      return collection.saveRecords(() => {
        assertCapacityFor(drafts.length);
        return drafts.map((draft) => createSong(draft, createId(), clock.getTimestampMs()));
      });
    }

    async function eraseSongs(songIds) {
      const listDeletedSongs = () =>
        songIds.map((songId) => getState().songsById.get(songId)).filter((song) => song?.deleted);
      if (listDeletedSongs().length === 0) return;
      for (const prepareErasure of erasureListeners) await prepareErasure(listDeletedSongs());
      // A song may have been restored while the listeners ran.
      await collection.removeRecords(listDeletedSongs().map(({ id }) => id));
    }

    return {
      /** Every stored song, including deleted ones. */
      songsById: new Map(),
      /** The songs that are not deleted, in no particular order. */
      songs: [],
      loadState: collection.loadRecords,
      addSongs,
      updateSong,
      deleteSong: (songId) => updateSong(songId, { deleted: true }),

      restoreSong: (songId) =>
        updateSong(songId, (song) => {
          if (song.deleted) assertCapacityFor(1);
          return { deleted: false };
        }),

      async duplicateSong(songId) {
        const song = getState().songsById.get(songId);
        const [copy] = await addSongs([{ ...song, title: getCopyTitle(song.title) }]);
        return copy;
      },

      /** Erases those of `songIds` that are deleted, before their retention ends. */
      eraseSongs,
      /** `prepareErasure(songs)` is awaited before `songs` are erased. */
      addErasureListener: (prepareErasure) => erasureListeners.push(prepareErasure),

      /** Stores the records that `getRecords()` returns as they are, past the plan's cap. */
      saveSyncedRecords: collection.saveRecords,

      exportRecords: () => getState().songs,
      /** Merges all `songs` or none (see mergeSongs). Throws a PlanLimitError past the cap. */
      importRecords: (songs) =>
        collection.saveRecords((songsById) => {
          const addedCount = songs.filter(({ id }) => songsById.get(id)?.deleted !== false).length;
          if (addedCount > 0) assertCapacityFor(addedCount);
          return mergeSongs(songsById, songs, { createId, nowMs: clock.getTimestampMs() });
        }),

      /** Erases the deleted songs that are past retention. */
      runMaintenance() {
        const nowMs = clock.getTimestampMs();
        const expiredSongs = Array.from(getState().songsById.values()).filter((song) =>
          isSongExpired(song, nowMs),
        );
        return eraseSongs(expiredSongs.map((song) => song.id));
      },
    };
  });
}
