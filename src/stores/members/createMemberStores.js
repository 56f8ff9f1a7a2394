export function createMemberStores() {
  return {};
}
