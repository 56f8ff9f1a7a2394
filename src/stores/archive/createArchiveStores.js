import { createSongSharingStore } from './createSongSharingStore';

export function createArchiveStores(dependencies) {
  return { songSharing: createSongSharingStore(dependencies) };
}
