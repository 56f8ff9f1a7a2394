export function createDevelopmentDriveServices() {
  return {};
}
