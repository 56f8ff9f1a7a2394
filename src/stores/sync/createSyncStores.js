export function createSyncStores() {
  return {};
}
