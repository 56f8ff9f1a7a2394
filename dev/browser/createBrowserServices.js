import './preview.css';
import { createBrowserAudioServices } from './audio/createBrowserAudioServices';
import { createBrowserImportServices } from './importing/createBrowserImportServices';
import { browserLinks } from './links/browserLinks';
import { createBrowserMicrophoneServices } from './microphone/createBrowserMicrophoneServices';
import { createBrowserPedalServices } from './pedals/createBrowserPedalServices';
import { createBrowserSharingServices } from './sharing/createBrowserSharingServices';

/** Returns stand-ins for the services of createNativeServices, and exposes `controls` to tests. */
export function createBrowserServices(controls) {
  globalThis.developerControls = controls;
  return {
    ...createBrowserAudioServices(controls),
    ...createBrowserImportServices(controls),
    ...createBrowserMicrophoneServices(controls),
    ...createBrowserPedalServices(controls),
    ...createBrowserSharingServices(controls),
    links: browserLinks,
  };
}
