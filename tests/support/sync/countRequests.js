import { BLANK_DRAFT } from '../../../src/lib/library/songs';
import { createMemoryDrive } from './createMemoryDrive';
import { createSyncDevice } from './createSyncDevice';

/** Resolves to the DriveSync calls of an idle sync and of one edit, with `songCount` synced songs. */
export async function countRequests(songCount) {
  const device = createSyncDevice({ name: 'a', drives: { dropbox: createMemoryDrive() } });
  await device.launchApp();
  const drafts = Array.from({ length: songCount }, (_, index) => ({
    ...BLANK_DRAFT,
    title: `Song ${index}`,
  }));
  const [song] = await device.getState('songs').addSongs(drafts);
  await device.connectDrive();

  async function countSyncRequests() {
    device.requests.length = 0;
    await device.syncNow();
    return device.requests.length;
  }
  const idleCount = await countSyncRequests();
  await device.editSong(song.id, { chordPro: '[G]Edited' });
  return { idleCount, editCount: await countSyncRequests() };
}
