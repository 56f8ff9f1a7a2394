import { createDriveError } from '../../../src/lib/sync/driveErrors';

/**
 * Returns the DriveSync data methods on files in memory, and methods that act as the user's
 * computer. `isGoogleDrive` allows duplicate names and removes compare-and-swap: only
 * `assertRevision`, a request of its own before the write, then reads `expectedRevision`.
 */
export function createMemoryDrive({
  isGoogleDrive = false,
  getTimestampMs = Date.now,
  filesById = new Map(),
  changedIds = [],
} = {}) {
  const getDriveFile = ({ text, ...file }) => ({ ...file, size: text.length });

  function getFile(id) {
    if (!filesById.has(id)) throw createDriveError('drive-not-found');
    return filesById.get(id);
  }

  function writeFile({ id = null, name, text }) {
    if (id !== null) getFile(id);
    const revision = String(changedIds.length);
    const fileId = id ?? (isGoogleDrive ? `file-${revision}` : name.toLowerCase());
    const file = { id: fileId, name, text, revision, modifiedAt: getTimestampMs() };
    filesById.set(fileId, file);
    changedIds.push(fileId);
    return getDriveFile(file);
  }

  function removeFile({ id }) {
    getFile(id);
    filesById.delete(id);
    changedIds.push(id);
  }

  function assertRevision({ id, name, expectedRevision }) {
    if (expectedRevision === undefined) return;
    const revision = filesById.get(id ?? name.toLowerCase())?.revision ?? null;
    if (revision !== expectedRevision) throw createDriveError('drive-changed');
  }

  const withPrecondition = (applyWrite) => async (file) => {
    if (!isGoogleDrive) assertRevision(file);
    return applyWrite(file);
  };

  return {
    isGoogleDrive,
    assertRevision,
    async list(cursor) {
      const ids =
        cursor === null ? [...filesById.keys()] : [...new Set(changedIds.slice(Number(cursor)))];
      return {
        files: ids.filter((id) => filesById.has(id)).map((id) => getDriveFile(filesById.get(id))),
        removedIds: ids.filter((id) => !filesById.has(id)),
        isComplete: cursor === null,
        cursor: String(changedIds.length),
      };
    },
    upload: withPrecondition(writeFile),
    remove: withPrecondition(removeFile),
    download: async (id) => getFile(id).text,

    copyDrive: () =>
      createMemoryDrive({
        isGoogleDrive,
        getTimestampMs,
        filesById: new Map(filesById),
        changedIds: [...changedIds],
      }),
    writeFile,
    /** Returns `{ id, name, text }` of each file whose name ends with `suffix`. */
    findFiles: (suffix = '') => [...filesById.values()].filter(({ name }) => name.endsWith(suffix)),
    removeFile,
  };
}
