import { getDefaultSelection } from '../../src/lib/archive/reviewArchive';
import { BYTES_PER_MEGABYTE } from '../../src/constants/limits';
import { createAudioBytes, FULL_LIBRARY, TRACK } from './archiveFixtures';
import { createMemoryFile } from './createMemoryFile';
import { loadTestStores } from './loadTestStores';

/** Longer than one chunk of a stream. */
export const AUDIO_BYTES = createAudioBytes(BYTES_PER_MEGABYTE + 100);

/** Returns `{ stores, services }` of an app that holds FULL_LIBRARY and its audio. */
export async function loadFullLibrary(options) {
  const app = await loadTestStores({ ...FULL_LIBRARY, ...options });
  await app.services.mediaStore.put(createMemoryFile(TRACK.fileName, AUDIO_BYTES), {
    id: TRACK.id,
    extension: 'mp3',
  });
  return app;
}

/** Resolves to the first zip of an export. */
export async function exportZip({ stores }, options, job = {}) {
  return (
    await stores.exporting.getState().writeExport({ includesAudio: true, ...options }, job)
  )[0];
}

/** Restores `file` with the choices that the screen starts with, unless `selection` changes them. */
export async function restoreZip({ stores }, file, { job = {}, ...selection } = {}) {
  const { openArchive, reviewArchive, restoreArchive } = stores.restoring.getState();
  const archive = await openArchive(file, {});
  const selectedKeys = getDefaultSelection(reviewArchive(archive, stores.plan.getState().tier));
  return restoreArchive(archive, { selectedKeys, includesLearning: true, ...selection }, job);
}

/** Returns everything that is stored: parsed records by key, and audio as base64 by track id. */
export async function readDeviceState({ services: { storage, mediaStore } }) {
  const audioPairs = Array.from(mediaStore.filesById, async ([id, file]) => [
    id,
    Buffer.from(await file.readBytes()).toString('base64'),
  ]);
  return {
    records: Object.fromEntries(
      Array.from(storage.values, ([key, json]) => [key, JSON.parse(json)]),
    ),
    audio: Object.fromEntries(await Promise.all(audioPairs)),
  };
}

/** Returns a job whose signal reports an abort after it was read `checkCount` times. */
export function createCancellingJob(checkCount) {
  let readCount = 0;
  return {
    signal: {
      get aborted() {
        return (readCount += 1) > checkCount;
      },
    },
  };
}
