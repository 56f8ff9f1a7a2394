/**
 * Returns the app's directory on a fake drive, in memory. With `hasUniqueNames` a file's id is its
 * lowercase path, as on Dropbox; otherwise names can repeat, as on Google Drive.
 */
export function createFakeDirectory({ hasUniqueNames, createId }) {
  // Cursors and revisions from before a reload of the app must not match this instance's.
  const instanceId = createId();
  const entriesById = new Map();
  const changedIds = [];

  const createFileId = (name) => (hasUniqueNames ? `/${name.toLowerCase()}` : createId());
  const getFiles = (ids) => ids.map((id) => entriesById.get(id).file);

  function writeFile({ id, name, text }) {
    const fileId = id ?? createFileId(name);
    changedIds.push(fileId);
    const file = {
      id: fileId,
      name: entriesById.get(fileId)?.file.name ?? name,
      revision: `${instanceId}-${changedIds.length}`,
      size: new TextEncoder().encode(text).length,
      modifiedAt: Date.now(),
    };
    entriesById.set(fileId, { file, text });
    return file;
  }

  return {
    writeFile,
    hasFile: (id) => entriesById.has(id),
    /** Returns the revision that a write to `{ id, name }` would replace, or null. */
    getRevision: ({ id, name }) => entriesById.get(id ?? createFileId(name))?.file.revision ?? null,
    readText: (id) => entriesById.get(id).text,

    /** Returns every file as `{ id, name, text }`. */
    readFiles: () =>
      [...entriesById.values()].map(({ file, text }) => ({ id: file.id, name: file.name, text })),

    /** Saves as a computer does: replaces the file called `name`, or creates it. */
    saveFile(name, text) {
      const entry = [...entriesById.values()].find(({ file }) => file.name === name);
      return writeFile({ id: entry?.file.id, name, text });
    },

    removeFile(id) {
      entriesById.delete(id);
      changedIds.push(id);
    },

    listFiles(previousCursor) {
      const [cursorInstanceId, changeCount] = previousCursor?.split('@') ?? [];
      const isComplete = cursorInstanceId !== instanceId;
      const ids = [...new Set(changedIds.slice(isComplete ? 0 : Number(changeCount)))];
      return {
        files: getFiles(ids.filter((id) => entriesById.has(id))),
        removedIds: isComplete ? [] : ids.filter((id) => !entriesById.has(id)),
        isComplete,
        cursor: `${instanceId}@${changedIds.length}`,
      };
    },
  };
}
