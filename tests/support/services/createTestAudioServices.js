export function createTestAudioServices() {
  return {};
}
