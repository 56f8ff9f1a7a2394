export function createBrowserAudioServices() {
  return {};
}
