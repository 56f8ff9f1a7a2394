/** Collects a listing's entries in order, so that the last entry for an id decides its state. */
export function createChangeSet() {
  const filesById = new Map();
  const removedIds = new Set();
  return {
    addFile(file) {
      filesById.set(file.id, file);
      removedIds.delete(file.id);
    },
    removeFile(id) {
      filesById.delete(id);
      removedIds.add(id);
    },
    /** Returns the result of DriveSync's `list`. */
    createListing: ({ cursor, isComplete }) => ({
      files: [...filesById.values()],
      removedIds: isComplete ? [] : [...removedIds],
      isComplete,
      cursor,
    }),
  };
}
