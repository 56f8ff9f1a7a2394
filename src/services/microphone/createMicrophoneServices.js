import { createMicrophone } from './createMicrophone';

export function createMicrophoneServices() {
  return { microphone: createMicrophone() };
}
