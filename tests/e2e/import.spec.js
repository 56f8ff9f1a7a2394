import { truncateSync, writeFileSync } from 'node:fs';
import { expect, test } from '../support/AppPage';
import { createChartText, createPdfBytes, createTaggedWavBytes } from '../support/importFixtures';
import { createNumberedSongs, createTestSong } from '../support/songFixtures';
import { createZipBytes } from '../support/zipFixtures';
import { importCharts } from '../../src/lib/chart/importCharts';
import { MAX_AUDIO_FILE_BYTES } from '../../src/constants/audio';
import { MAX_CHART_FILE_BYTES } from '../../src/constants/limits';

const PDF_LINES = [
  'A[G]mazing grace, how [C]sweet the [G]sound',
  'That saved a [Em]wretch like [D]me',
  'I [G]once was lost, but [C]now am [G]found',
  'Was [Em]blind, but [D]now I [G]see',
];
const PDF_PAGE = { title: 'Amazing Grace', columns: [PDF_LINES.slice(0, 2), PDF_LINES.slice(2)] };

const createChartFile = (title) => ({ name: `${title}.cho`, content: createChartText(title) });
const readTitles = async (app) => (await app.readRecords('songs')).map(({ title }) => title).sort();

async function openImport(app, storedData) {
  await app.launch(storedData);
  await app.pressControl('Import');
}

async function previewText(app, text, storedData) {
  await openImport(app, storedData);
  await app.fillField('Chord sheet', text);
  await app.pressControl('Preview');
}

test('acceptance check 1: an imported ChordPro file appears in the library with its chords', async ({
  app,
}) => {
  await app.launch({ isFreshInstall: true });
  await app.pressControl('Import a song');
  await app.pickFiles('Choose a file', createChartFile('Shenandoah'));
  await app.pressControl('Save to library');
  await expect(app.getAll('song-title')).toHaveText(['Shenandoah']);
  await app.pressControl('Shenandoah');
  await app.expectChartToStartWith(['G', 'C', 'D']);
});

test('acceptance check 12: pasted chords over lyrics are previewed inline in brackets', async ({
  app,
}) => {
  await previewText(app, ' G                 C\nAmazing grace, how sweet the sound');
  await expect(app.getAll('preview-row')).toContainText([
    'A[G]mazing grace, how [C]sweet the sound',
  ]);
});

test('saves a line that the user flips to chords', async ({ app }) => {
  await previewText(app, 'Dm E7 Am slowly now');
  await app.pressControl('Read as chords', 'radio');
  await app.pressControl('Save to library');
  await expect
    .poll(() => app.readRecords('songs'))
    .toMatchObject([{ chordPro: '[Dm] [E7] [Am] slowly now' }]);
});

test('converts the text again after an edit', async ({ app }) => {
  await previewText(app, 'G\nHello there');
  await app.pressControl('Edit the text');
  await app.fillField('Chord sheet', '      Em\nHello there');
  await app.pressControl('Preview');
  await expect(app.getAll('preview-row')).toContainText(['Hello [Em]there']);
});

test('keeps the draft after a failed write, and saves it on retry', async ({ app }) => {
  await previewText(app, createChartText('Shenandoah'));
  await app.setControls({ storage: 'full' });
  await app.pressControl('Save to library');
  await expect(app.getText('This could not be saved')).toBeVisible();
  await app.setControls({ storage: 'working' });
  await app.pressControl('Dismiss');
  await app.pressControl('Save to library');
  await expect(app.getAll('song-title')).toHaveText(['Shenandoah']);
});

test('names the cause for each kind of bad file and stores nothing', async ({ app }) => {
  const pdfBytes = await createPdfBytes([PDF_PAGE]);
  const zipBytes = await createZipBytes({ 'a.cho': createChartText('A') });
  await openImport(app);
  for (const [name, content, expectedMessage] of [
    ['empty.txt', ' \n', 'This chord sheet is empty.'],
    [
      'binary.cho',
      Uint8Array.from({ length: 512 }, (_, index) => index % 256),
      'This is not a text file.',
    ],
    [
      'huge.cho',
      Buffer.alloc(MAX_CHART_FILE_BYTES + 1, 'a'),
      'This file is too large. A chord sheet can be up to 20 MB.',
    ],
    [
      'long.cho',
      '[G]la la la\n'.repeat(20000),
      'This song is too long. One song can hold up to 200 KB',
    ],
    ['book.cho', '[G]la\n{ns}\n'.repeat(2001), 'This file holds 2,001 songs.'],
    ['repeat.cho', 'Chorus x33\n[G]la', 'This song repeats a part 33 times.'],
    ['scan.pdf', await createPdfBytes([{}]), 'This PDF has no readable text'],
    ['cut.pdf', pdfBytes.slice(0, 200), 'This PDF is damaged'],
    [
      'locked.pdf',
      await createPdfBytes([PDF_PAGE], { isEncrypted: true }),
      'This PDF is protected by a password.',
    ],
    ['cut.zip', zipBytes.slice(0, -10), 'This zip'],
  ]) {
    await app.pickFiles('Choose a file', { name, content });
    await expect(app.getText(`${name}: ${expectedMessage}`)).toBeVisible();
  }
  expect(await app.readRecords('songs')).toEqual([]);
});

test('imports a two-column PDF with each chord over its syllable', async ({ app }) => {
  await openImport(app);
  await app.pickFiles('Choose a file', {
    name: 'scan 01.PDF',
    content: await createPdfBytes([PDF_PAGE]),
  });
  await app.pressControl('Save to library');
  await expect
    .poll(() => app.readRecords('songs'))
    .toMatchObject([{ title: 'Amazing Grace', chordPro: PDF_LINES.join('\n') }]);
});

test('cancels a PDF that is being read, and reads the next one', async ({ app, page }) => {
  const file = { name: 'grace.pdf', content: await createPdfBytes([PDF_PAGE]) };
  // Holding back the PDF page keeps the import in progress until Cancel is pressed.
  const heldRoutes = [];
  await page.route(/pdf-page.*\.html/, (route) => heldRoutes.push(route), { times: 1 });
  await openImport(app);
  await app.pickFiles('Choose a file', file);
  await expect(page.getByRole('progressbar', { name: 'Import progress' })).toBeVisible();
  await expect.poll(() => heldRoutes.length).toBe(1);
  await app.pressControl('Cancel');
  await heldRoutes[0].continue();
  await app.pickFiles('Choose a file', { ...file, name: 'next.pdf' });
  await expect(app.getText('Check your import')).toBeVisible();
  await expect(app.getText('next.pdf')).toBeVisible();
});

test('saves the new songs of a zip, and reports its duplicate and its bad entries', async ({
  app,
}) => {
  const content = await createZipBytes({
    'songs/old.cho': createChartText('Old'),
    'songs/empty.txt': '',
    '../unsafe.cho': createChartText('Unsafe'),
    'songs/book.cho': `${createChartText('First')}\n{new_song}\n${createChartText('Second')}`,
    'songs/grace.pdf': await createPdfBytes([PDF_PAGE]),
    'songs/Open': '<song><title>Open</title><lyrics>[V]\n.G\n Hello</lyrics></song>',
  });
  await openImport(app, { songs: [createTestSong(importCharts(createChartText('Old'))[0])] });
  await app.pickFiles('Choose a file', { name: 'songbook.zip', content });
  await expect(app.getAll('review-row').first()).toContainText('Already in your library');
  await app.pressControl('See why');
  await expect(app.getAll('refusal-row')).toContainText([
    'This chord sheet is empty.',
    'unsafe.cho',
  ]);
  await app.pressControl('Save 4 songs');
  await expect
    .poll(() => readTitles(app))
    .toEqual(['Amazing Grace', 'First', 'Old', 'Open', 'Second']);
});

test('saves a correction made to one of several songs', async ({ app }) => {
  await openImport(app);
  await app.pickFiles('Choose a file', ...['A', 'B'].map(createChartFile));
  await app.pressControl('Preview B');
  await app.pressControl('Edit the details');
  await app.fillField('Title', 'Better');
  await app.pressInSheet('Done');
  await app.pressControl('Back to the list');
  await app.pressControl('Save 2 songs');
  await expect.poll(() => readTitles(app)).toEqual(['A', 'Better']);
});

test('over the cap, keeps the list across a visit to Plans and saves the chosen songs', async ({
  app,
}) => {
  await openImport(app, { songs: createNumberedSongs(3) });
  await app.pickFiles('Choose a file', ...['A', 'B', 'C'].map(createChartFile));
  await app.pressControl('See plans');
  await expect(app.getText('Room for more songs')).toBeVisible();
  await app.pressControl('Close');
  await app.pressControl('A', 'checkbox');
  await app.pressControl('Save 2 songs');
  await expect.poll(() => readTitles(app)).toEqual(['B', 'C', 'Song 1', 'Song 2', 'Song 3']);
});

test('previews a file that another app sends', async ({ app, page }) => {
  await app.launch();
  await page.evaluate(({ name, content }) => {
    const dataTransfer = new globalThis.DataTransfer();
    dataTransfer.items.add(new File([content], name));
    globalThis.dispatchEvent(new globalThis.DragEvent('drop', { dataTransfer }));
  }, createChartFile('Shenandoah'));
  await app.pressControl('Save to library');
  await expect(app.getAll('song-title')).toHaveText(['Shenandoah']);
});

test('pairs a track with a song, whose editor then finds the title and artist in its tags', async ({
  app,
}) => {
  const tags = { title: 'Scarborough Fair', artist: 'The Minstrels' };
  await openImport(app, { songs: [createTestSong({ title: 'Untitled' })] });
  await app.pickFiles('Add a backing track', {
    name: 'take 3.wav',
    content: createTaggedWavBytes(tags),
  });
  await app.pressControl('Untitled');
  await expect(app.getText('Added the track to “Untitled”')).toBeVisible();
  await app.restart();
  await app.pressControl('Options for Untitled');
  await app.pressInSheet('Edit');
  await app.pressControl('Details', 'radio');
  await app.pressControl('Look up title and artist');
  await expect(app.getText('Filled in from the track’s tags.')).toBeVisible();
  await app.pressControl('Save');
  await expect.poll(() => app.readRecords('songs')).toMatchObject([tags]);
});

test('refuses an audio file over 200 MB before asking for its song', async ({ app, page }) => {
  const filePath = test.info().outputPath('concert.wav');
  writeFileSync(filePath, createTaggedWavBytes({ title: 'Concert', artist: 'The Minstrels' }));
  truncateSync(filePath, MAX_AUDIO_FILE_BYTES + 1);
  await openImport(app);
  const chooserPromise = page.waitForEvent('filechooser');
  await app.pressControl('Choose a file');
  await (await chooserPromise).setFiles(filePath);
  await expect(app.getText('A track can be up to 200 MB')).toBeVisible();
});
