import { millisecondsInDay } from 'date-fns/constants';
import { FULL_LIBRARY, TRACK } from '../support/archiveFixtures';
import { ArchivePage } from '../support/ArchivePage';
import { defineScreenshots } from '../support/defineScreenshots';
import { createTestSetlist } from '../support/setlistFixtures';
import { createSampleSongs, createTestSong } from '../support/songFixtures';

const LONG_TITLE = 'The Wreck of the Old Ninety-Seven on the Road from Lynchburg to Danville';
const LARGE_TRACK_REPEAT_COUNT = 600;

function createLibrary() {
  const [firstSong, ...otherSongs] = createSampleSongs();
  const songs = [
    { ...firstSong, backingTrackId: TRACK.id, capo: 2 },
    ...otherSongs,
    ...[LONG_TITLE, 'Wayfaring Stranger', 'The Water Is Wide'].map((title) =>
      createTestSong({ title, artist: 'Traditional' }),
    ),
  ];
  const setlists = [
    createTestSetlist({
      name: 'Friday at The Anchor',
      entries: songs.slice(0, 3).map(({ id }) => id),
    }),
  ];
  return { songs, records: { ...FULL_LIBRARY.records, practice: [], setlists } };
}

defineScreenshots('export and restore', async ({ app, launch, capture }) => {
  const archive = new ArchivePage(app);
  await launch(createLibrary());
  await archive.storeTrackFile(12);
  await archive.openSettingsRow('Export all');
  await capture('export-options');
  await app.setControls({ storage: 'full' });
  await app.pressControl('Export zip');
  await capture('export-disk-full');
  await app.setControls({ storage: 'working' });
  const zip = await archive.receiveSharedFile('Export zip');
  await capture('export-ready');
  await app.restart();
  await archive.openRestore(zip);
  await app.getControl('Done').waitFor();
  await capture('restore-nothing-new');
  await archive.eraseData();
  await archive.openRestore({ ...zip, content: zip.content.subarray(0, 5000) });
  await capture('restore-damaged');
  await app.pickFiles('Choose another file', zip);
  await app.getControl('See plans').waitFor();
  await capture('restore-over-cap');
  await app.getControl('Auld Lang Syne', 'checkbox').click();
  await capture('restore-selection');
});

defineScreenshots('export progress', async ({ app, launch, capture }) => {
  const archive = new ArchivePage(app);
  await launch(createLibrary());
  await archive.storeTrackFile(LARGE_TRACK_REPEAT_COUNT);
  await archive.openSettingsRow('Export all');
  const session = await app.page.context().newCDPSession(app.page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: 8 });
  await app.pressControl('Export zip');
  await capture('export-progress');
  await app.pressControl('Cancel');
  await app.getText('This was cancelled').waitFor();
  await capture('export-cancelled');
});

defineScreenshots('share a song', async ({ app, launch, capture }) => {
  await launch(createLibrary());
  await new ArchivePage(app).openSongShare('Amazing Grace');
  await capture('share-song');
});

defineScreenshots('share a setlist', async ({ app, launch, capture }) => {
  await launch(createLibrary());
  await new ArchivePage(app).openSetlistShare('Friday at The Anchor');
  await capture('export-setlist');
});

defineScreenshots('recently deleted', async ({ app, launch, capture }) => {
  const songs = createLibrary()
    .songs.slice(0, 5)
    .map((song, index) => ({
      ...song,
      deleted: true,
      updatedAt: Date.now() - index * 7 * millisecondsInDay,
    }));
  await launch({ songs });
  await app.pressControl('Settings');
  await app.getControl('Recently deleted').scrollIntoViewIfNeeded();
  await capture('settings-data');
  await app.pressControl('Recently deleted');
  await capture('deleted-list');
  await app.pressControl('Erase all');
  await capture('deleted-confirm');
  await app.pressInSheet('Erase for good');
  await capture('deleted-empty');
});
