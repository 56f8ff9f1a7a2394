/** Returns the `incomingRecords` that are missing from `recordsById` or have a later `updatedAt`. */
export function selectNewerRecords(recordsById, incomingRecords) {
  return incomingRecords.filter(
    ({ id, updatedAt }) => updatedAt > (recordsById.get(id)?.updatedAt ?? -Infinity),
  );
}
