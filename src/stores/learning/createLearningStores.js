export function createLearningStores() {
  return {};
}
