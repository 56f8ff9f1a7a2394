export function createDevelopmentAccountServices() {
  return {};
}
