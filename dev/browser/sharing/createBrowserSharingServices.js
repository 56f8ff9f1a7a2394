export function createBrowserSharingServices() {
  return {};
}
