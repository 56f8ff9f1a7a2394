import { createMemoryFile } from '../createMemoryFile';

const MAX_INLINE_LENGTH = 1024;

/** Returns what survives a kill: AsyncStorage's `manifest` and `valueFiles`, audio and export files. */
export const createDisk = () => ({
  manifest: new Map(),
  valueFiles: new Map(),
  audioFiles: new Map(),
  exportNames: new Set(),
});

// Follows multiSet and multiRemove in RNCAsyncStorage.mm. A manifest value of null refers to a file.
function createIosWrites(disk, runStep) {
  async function changeEntries(entries) {
    const manifest = new Map(disk.manifest);
    for (const [key, value] of entries) {
      const isFile = value?.length > MAX_INLINE_LENGTH;
      if (isFile) await runStep(() => disk.valueFiles.set(key, value));
      else if (manifest.get(key) === null) await runStep(() => disk.valueFiles.delete(key));
      if (value === undefined) manifest.delete(key);
      else manifest.set(key, isFile ? null : value);
    }
    await runStep(() => Object.assign(disk, { manifest }));
  }
  return {
    multiSet: changeEntries,
    multiRemove: (keys) => changeEntries(keys.map((key) => [key])),
  };
}

// On Android, each call is one SQLite transaction.
const createAndroidWrites = (disk, runStep) => ({
  multiSet: (entries) =>
    runStep(() => entries.forEach(([key, value]) => disk.manifest.set(key, value))),
  multiRemove: (keys) => runStep(() => keys.forEach((key) => disk.manifest.delete(key))),
});

function createStorage(disk, runStep, platform) {
  const readValue = (key) =>
    disk.manifest.has(key) ? (disk.manifest.get(key) ?? disk.valueFiles.get(key) ?? null) : null;
  const writes = (platform === 'ios' ? createIosWrites : createAndroidWrites)(disk, runStep);
  // Both native modules run one call at a time.
  let lastCall = Promise.resolve();
  const serializeCalls = (callMethod) => (argument) =>
    (lastCall = lastCall.then(() => callMethod(argument)));
  return {
    getItem: serializeCalls(readValue),
    getAllKeys: serializeCalls(() => Array.from(disk.manifest.keys())),
    multiGet: serializeCalls((keys) => keys.map((key) => [key, readValue(key)])),
    multiSet: serializeCalls(writes.multiSet),
    multiRemove: serializeCalls(writes.multiRemove),
  };
}

// Follows src/services/audio/mediaStore.js: a directory exists before its file is complete.
function createMediaStore({ audioFiles }, runStep) {
  async function putChunks({ id, extension }, produceChunks) {
    await runStep(() => audioFiles.set(id, audioFiles.get(id) ?? null));
    const chunks = [];
    await produceChunks((bytes) => runStep(() => chunks.push(Buffer.from(bytes))));
    await runStep(() =>
      audioFiles.set(id, { name: `audio.${extension}`, bytes: [...Buffer.concat(chunks)] }),
    );
    return `tracks/${id}/audio.${extension}`;
  }
  return {
    putChunks,
    put: (file, target) =>
      putChunks(target, async (writeChunk) => writeChunk(await file.readBytes())),
    async get(id) {
      const file = audioFiles.get(id);
      return file ? createMemoryFile(file.name, Uint8Array.from(file.bytes)) : null;
    },
    delete: (id) => runStep(() => audioFiles.delete(id)),
    listIds: async () => Array.from(audioFiles.keys()),
  };
}

const createExportFiles = ({ exportNames }, runStep) => ({
  getAvailableBytes: async () => Infinity,
  deleteAllFiles: () => runStep(() => exportNames.clear()),
  async createFile(name) {
    await runStep(() => exportNames.add(name));
    return { appendBytes: async () => {}, closeFile: () => runStep(() => ({ name })) };
  },
});

/** Returns the services that write to `disk`. Each atomic change is one `await runStep(applyChange)`. */
export const createDiskServices = (disk, runStep, platform) => ({
  storage: createStorage(disk, runStep, platform),
  mediaStore: createMediaStore(disk, runStep),
  exportFiles: createExportFiles(disk, runStep),
});
