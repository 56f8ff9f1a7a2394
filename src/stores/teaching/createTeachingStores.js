export function createTeachingStores() {
  return {};
}
