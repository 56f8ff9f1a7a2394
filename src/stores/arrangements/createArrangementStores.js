export function createArrangementStores() {
  return {};
}
