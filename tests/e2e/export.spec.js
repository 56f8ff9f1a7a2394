import { test as appTest, expect } from '../support/AppPage';
import { FULL_LIBRARY } from '../support/archiveFixtures';
import { ArchivePage, TRACK_BYTES } from '../support/ArchivePage';
import { createTestSetlist } from '../support/setlistFixtures';
import { createNumberedSongs, createTestSong } from '../support/songFixtures';
import { readZipContents, rewriteZip } from '../support/zipFixtures';

const test = appTest.extend({
  archive: ({ app }, provideFixture) => provideFixture(new ArchivePage(app)),
});

const sortById = (records) => [...records].sort((a, b) => a.id.localeCompare(b.id));
const listPaths = async (zip) => Object.keys(await readZipContents(zip.content));

async function exportAndErase({ app, archive }, storedData) {
  await app.launch(storedData);
  const zip = await archive.exportAll();
  await archive.eraseData();
  return zip;
}

test('acceptance check 11: Export all gives 5 .cho files and a setlists file', async ({
  app,
  archive,
}) => {
  await app.launch({ songs: createNumberedSongs(5) });
  await app.pressControl('Export all');
  const paths = await listPaths(await archive.receiveSharedFile('Export zip'));
  expect(paths.filter((path) => path.endsWith('.cho'))).toHaveLength(5);
  expect(paths).toContain('setlists.json');
});

test('export, erase and restore gives the same records and audio', async ({ app, archive }) => {
  await app.launch(FULL_LIBRARY);
  await archive.storeTrackFile();
  const zip = await archive.exportAll();
  await archive.eraseData();
  await expect(app.getText('No songs yet')).toBeVisible();

  await archive.openRestore(zip);
  await app.pressControl('Restore');
  await expect(app.getText('Restored 5 songs, 1 setlist and 1 track')).toBeVisible();
  await app.restart();
  for (const [collection, expectedRecords] of Object.entries({
    songs: FULL_LIBRARY.songs,
    ...FULL_LIBRARY.records,
  }))
    expect(sortById(await app.readRecords(collection))).toEqual(sortById(expectedRecords));
  const contents = await readZipContents((await archive.exportAll()).content);
  expect(Buffer.compare(contents['audio/Grace (live).mp3'], TRACK_BYTES)).toBe(0);
});

test('an export of the current library has nothing to restore', async ({ app, archive }) => {
  await app.launch(FULL_LIBRARY);
  const zip = await archive.exportAll();
  await app.restart();
  await archive.openRestore(zip);
  await expect(app.getText('There is nothing new in this export')).toBeVisible();
});

test('audio can be left out', async ({ app, archive }) => {
  await app.launch(FULL_LIBRARY);
  await archive.storeTrackFile();
  await archive.openSettingsRow('Export all');
  await app.pressControl('Include audio', 'switch');
  expect((await listPaths(await archive.receiveSharedFile('Export zip'))).join()).not.toContain(
    'audio/',
  );
});

test('Cancel stops an export without sharing a file, and a retry succeeds', async ({
  app,
  archive,
  page,
}) => {
  const downloads = [];
  page.on('download', (download) => downloads.push(download));
  await app.launch(FULL_LIBRARY);
  await archive.storeTrackFile();
  await archive.openSettingsRow('Export all');
  const resumeFileReads = await archive.suspendFileReads();
  await app.pressControl('Export zip');
  await app.pressControl('Cancel');
  await resumeFileReads();
  await expect(app.getText('This was cancelled')).toBeVisible();
  expect(downloads).toEqual([]);
  expect(await listPaths(await archive.receiveSharedFile('Export zip'))).toContain(
    'audio/Grace (live).mp3',
  );
});

test('a restore past the cap opens Plans, then restores the songs that were chosen', async ({
  app,
  archive,
}) => {
  await archive.openRestore(
    await exportAndErase({ app, archive }, { songs: createNumberedSongs(6) }),
  );
  await expect(app.getText('The Free plan has room for 5 more songs')).toBeVisible();
  await app.pressControl('Song 6', 'checkbox');
  await app.pressControl('Restore');
  await expect(app.getText('Room for more songs')).toBeVisible();
  await app.pressControl('Close');
  await app.pressControl('Song 2', 'checkbox');
  await app.pressControl('Restore');
  await expect(app.getAll('song-title')).toHaveText([
    'Song 1',
    'Song 3',
    'Song 4',
    'Song 5',
    'Song 6',
  ]);
});

test('a full disk fails a restore with a message, and a retry succeeds', async ({
  app,
  archive,
}) => {
  await archive.openRestore(await exportAndErase({ app, archive }, FULL_LIBRARY));
  await app.setControls({ storage: 'full' });
  await app.pressControl('Restore');
  await expect(app.getText('out of storage space')).toBeVisible();
  expect(await app.readRecords('songs')).toEqual([]);
  await app.setControls({ storage: 'working' });
  await app.pressControl('Restore');
  await expect(app.getAll('song-title')).toHaveCount(5);
});

test('a truncated zip and a newer manifest are each refused with their cause', async ({
  app,
  archive,
}) => {
  const zip = await exportAndErase({ app, archive }, FULL_LIBRARY);
  await archive.openRestore({ ...zip, content: zip.content.subarray(0, -30) });
  await expect(app.getText('This zip is incomplete or damaged')).toBeVisible();
  const manifestText = JSON.stringify({ format: 'strumcue-export', formatVersion: 2 });
  const content = await rewriteZip(zip.content, (contents) => ({
    ...contents,
    'manifest.json': manifestText,
  }));
  await app.pickFiles('Choose another file', { ...zip, content });
  await expect(app.getText('made by a newer version of Strumcue')).toBeVisible();
});

test('a shared setlist opens through Import with only its songs', async ({ app, archive }) => {
  await app.launch({
    songs: createNumberedSongs(3),
    records: { setlists: [createTestSetlist({ entries: ['Song 3', 'Song 1'] })] },
  });
  await archive.openSetlistShare('Friday');
  const zip = await archive.receiveSharedFile('Share setlist');
  await archive.eraseData();
  await app.pressControl('Import');
  await app.pickFiles(/^Choose/, zip);
  await app.pressControl('Restore');
  await expect(app.getText('Restored 2 songs and 1 setlist')).toBeVisible();
  await expect(app.getText('Friday')).toBeVisible();
});

test.describe('one song', () => {
  test.beforeEach(async ({ app, archive }) => {
    await app.launch({
      songs: [
        createTestSong({
          title: 'Hello',
          originalKey: 'C',
          transpose: 2,
          chordPro: '[C]Hello <script> [G]there',
        }),
      ],
    });
    await archive.openSongShare('Hello');
  });

  test('is shared as a .cho file', async ({ archive }) => {
    const { name, content } = await archive.receiveSharedFile('Share ChordPro file');
    expect([name, content.toString()]).toEqual([
      'Hello.cho',
      expect.stringContaining('{x_transpose: 2}'),
    ]);
  });

  test('is printed as text in the displayed key', async ({ app, page }) => {
    await app.pressControl('Print');
    const printedPage = page.frameLocator('#print-frame');
    await expect(printedPage.locator('.chord')).toHaveText(['D', 'A']);
    await expect(printedPage.locator('body')).toContainText('<script>');
  });
});

test.describe('Recently deleted', () => {
  test.beforeEach(async ({ app, archive }) => {
    await app.launch({
      songs: [
        ...createNumberedSongs(1),
        createTestSong({ title: 'Gone', deleted: true, updatedAt: Date.now() }),
      ],
    });
    await archive.openSettingsRow('Recently deleted');
  });

  test('restores a song to the library', async ({ app }) => {
    await app.pressControl('Restore Gone');
    await expect(app.getText('No deleted songs')).toBeVisible();
    await app.restart();
    await expect(app.getAll('song-title')).toHaveText(['Gone', 'Song 1']);
  });

  test('erases only the deleted songs after a confirmation', async ({ app }) => {
    await app.pressControl('Erase all');
    await app.pressInSheet('Erase for good');
    await expect(app.getText('No deleted songs')).toBeVisible();
    expect(await app.readRecords('songs')).toMatchObject([{ title: 'Song 1' }]);
  });
});
