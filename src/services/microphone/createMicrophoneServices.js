export function createMicrophoneServices() {
  return {};
}
