export function createAudioStores() {
  return {};
}
