import { createExportStore } from './createExportStore';
import { createRestoreStore } from './createRestoreStore';
import { createSongSharingStore } from './createSongSharingStore';

export function createArchiveStores(dependencies, stores) {
  return {
    exporting: createExportStore(dependencies, stores),
    restoring: createRestoreStore(dependencies, stores),
    songSharing: createSongSharingStore(dependencies),
  };
}
