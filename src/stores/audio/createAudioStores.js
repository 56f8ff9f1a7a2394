import { createTrackStore } from './createTrackStore';

export function createAudioStores(dependencies, { songs }) {
  return { tracks: createTrackStore({ ...dependencies, songStore: songs }) };
}
