export function createBrowserMicrophoneServices() {
  return {};
}
