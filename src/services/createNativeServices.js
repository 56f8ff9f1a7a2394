import { createAudioServices } from './audio/createAudioServices';
import { createImportServices } from './importing/createImportServices';
import { createMicrophoneServices } from './microphone/createMicrophoneServices';
import { createPedalServices } from './pedals/createPedalServices';
import { createSharingServices } from './sharing/createSharingServices';

/** Returns the services that need a native module of iOS or Android. */
export function createNativeServices() {
  return {
    ...createAudioServices(),
    ...createImportServices(),
    ...createMicrophoneServices(),
    ...createPedalServices(),
    ...createSharingServices(),
  };
}
