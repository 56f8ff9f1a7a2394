export function createTestMicrophoneServices() {
  return {};
}
