export function createStageStores() {
  return {};
}
