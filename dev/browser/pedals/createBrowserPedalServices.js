export function createBrowserPedalServices() {
  return {};
}
