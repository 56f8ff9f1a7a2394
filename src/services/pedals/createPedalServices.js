export function createPedalServices() {
  return {};
}
