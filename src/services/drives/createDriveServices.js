export function createDriveServices() {
  return {};
}
