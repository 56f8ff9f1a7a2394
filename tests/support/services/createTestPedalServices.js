export function createTestPedalServices() {
  return {};
}
