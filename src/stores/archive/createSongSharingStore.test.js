import { loadTestStores } from '../../../tests/support/loadTestStores';
import { createTestSong } from '../../../tests/support/songFixtures';
import { parseSongFile } from '../../lib/chart/songFile';

const SONG = createTestSong({ title: '../AC/DC', originalKey: 'C', transpose: 2 });

it('shares a safely named .cho file that keeps the key shift', async () => {
  const { stores, services } = await loadTestStores();
  await stores.songSharing.getState().shareSongFile(SONG);
  const [[file]] = services.exportFiles.shareFile.mock.calls;
  expect(file.name).toBe('AC DC.cho');
  expect(parseSongFile(Buffer.from(await file.readBytes()).toString())).toMatchObject({
    title: SONG.title,
    transpose: 2,
  });
});

it('saves a PDF in the displayed key', async () => {
  const { stores, services } = await loadTestStores();
  await stores.songSharing.getState().shareSongPdf(SONG);
  expect(services.printer.sharePdf).toHaveBeenCalledWith(
    expect.stringContaining('Sounds in D'),
    'AC DC.pdf',
  );
});
