export function createArchiveStores() {
  return {};
}
