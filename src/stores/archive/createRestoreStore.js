import { createStore } from 'zustand/vanilla';
import { MAX_AUDIO_FILE_BYTES } from '../../constants/audio';
import { createSpaceError } from '../../lib/archive/archiveErrors';
import { createProgressTracker } from '../../lib/archive/createProgressTracker';
import { splitExtension } from '../../lib/archive/fileNames';
import { sumSizes } from '../../lib/archive/planExport';
import { planRestore } from '../../lib/archive/planRestore';
import { readArchive } from '../../lib/archive/readArchive';
import { reviewArchive } from '../../lib/archive/reviewArchive';
import { readLibrary, readMediaByTrackId } from './readLibrary';

export function createRestoreStore({ database, exportFiles, mediaStore, clock }, stores) {
  const reviewAgainstLibrary = (archive, tier) => reviewArchive(archive, readLibrary(stores), tier);

  async function findPresentTrackIds({ records }) {
    return new Set((await readMediaByTrackId(mediaStore, records.tracks)).keys());
  }

  function copyAudioFile({ track, entry }, advanceProgress) {
    const extension = splitExtension(entry.name).extension.slice(1);
    return mediaStore.putChunks({ id: track.id, extension }, (writeChunk) =>
      entry.readChunks(MAX_AUDIO_FILE_BYTES, async (bytes) => {
        await writeChunk(bytes);
        await advanceProgress(bytes.length);
      }),
    );
  }

  function commitRecords({ songs, setlists, records }) {
    const actions = Object.entries({ songs, setlists, ...records }).map(
      ([storeName, storeRecords]) =>
        () =>
          stores[storeName].getState().importRecords(storeRecords),
    );
    return database.runTransaction(actions);
  }

  // The audio goes first, under ids that have no file, so deleting it is a complete rollback.
  async function applyPlan(plan, advanceProgress) {
    try {
      for (const audioFile of plan.audioFiles) await copyAudioFile(audioFile, advanceProgress);
      await advanceProgress(0);
      await commitRecords(plan);
    } catch (error) {
      for (const { track } of plan.audioFiles) await mediaStore.delete(track.id);
      throw error;
    }
  }

  return createStore((setState) => ({
    /** The picked file that the Restore screen shows. It has methods, so it cannot be a route param. */
    file: null,
    selectFile: (file) => setState({ file }),

    /**
     * Reads and validates the export `file`, and writes nothing. Resolves to the archive
     * (readArchive) with `presentTrackIds`, its tracks whose audio is already on the device.
     */
    async openArchive(file, job) {
      const archive = await readArchive(file, (totalAmount) =>
        createProgressTracker({ ...job, clock, totalAmount }),
      );
      return { ...archive, presentTrackIds: await findPresentTrackIds(archive) };
    },

    reviewArchive: reviewAgainstLibrary,

    /**
     * Restores all or none of `selection`, which is `{ selectedKeys, includesLearning }`, and
     * resolves to what was written (planRestore). `job` is `{ signal, onProgress }`.
     */
    async restoreArchive(archive, selection, job) {
      const presentTrackIds = await findPresentTrackIds(archive);
      const review = reviewAgainstLibrary(archive, stores.plan.getState().tier);
      const plan = planRestore(archive, review, { ...selection, presentTrackIds });
      const totalAmount = sumSizes(plan.audioFiles);
      if (totalAmount > (await exportFiles.getAvailableBytes()))
        throw createSpaceError(totalAmount);
      const advanceProgress = createProgressTracker({ ...job, clock, totalAmount });
      const trackIds = plan.records.tracks.map(({ id }) => id);
      await stores.tracks
        .getState()
        .protectTracks(trackIds, () => applyPlan(plan, advanceProgress));
      return plan;
    },
  }));
}
