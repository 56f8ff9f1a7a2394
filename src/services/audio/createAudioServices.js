export function createAudioServices() {
  return {};
}
