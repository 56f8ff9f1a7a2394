export function createTestDriveServices() {
  return {};
}
