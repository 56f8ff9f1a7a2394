export function createTestSharingServices() {
  return {};
}
