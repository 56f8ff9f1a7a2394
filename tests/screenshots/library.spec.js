import { SAMPLE_SONGS } from '../../src/constants/sampleSongs';
import { defineScreenshots } from '../support/defineScreenshots';
import { createChartText, createPdfBytes, createTaggedWavBytes } from '../support/importFixtures';
import { createSampleSongs, createTestSong, PASTED_CHART } from '../support/songFixtures';

const LONG_TITLE = 'The Wreck of the Old Ninety-Seven on the Road from Lynchburg to Danville';

defineScreenshots('empty library', async ({ app, launch, capture }) => {
  await launch();
  await capture('library-empty');
  await app.pressControl('Try a sample');
  await app.pressControl('Add Amazing Grace');
  await capture('library-samples');
});

defineScreenshots('song list', async ({ app, launch, capture }) => {
  const practice = [
    { id: 'Amazing Grace', loop: { startBar: 9, endBar: 12 }, speed: 0.8, updatedAt: 1 },
  ];
  await launch({ songs: createSampleSongs(), records: { practice } });
  await capture('library-list');
  await app.pressControl('Sort by: Title');
  await capture('library-sort');
  await app.pressInSheet('Close');
  await app.pressControl('Options for Amazing Grace');
  await capture('library-menu');
  await app.pressInSheet('Delete');
  await capture('library-undo');
  await app.pressControl('Dismiss');
  await app.fillField('Search songs', 'zebra');
  await capture('library-no-results');
});

defineScreenshots('damaged record and long title', async ({ app, launch, capture }) => {
  const songs = [createTestSong({ title: LONG_TITLE, artist: LONG_TITLE, originalKey: 'Bbm' })];
  await launch({ songs, entries: { 'strumcue/songs/damaged': '{"title":' } });
  await capture('library-damaged');
  await app.pressControl('Details');
  await capture('settings-damaged');
});

defineScreenshots('newer data format', async ({ launch, capture }) => {
  await launch({ entries: { 'strumcue/formatVersion': '99' } });
  // The settings are not read, so the appearance is the default.
  await capture('startup-error', { schemeNames: ['dark'] });
});

defineScreenshots('import', async ({ app, launch, capture }) => {
  await launch();
  await app.pressControl('Import');
  await capture('import-source');
  await app.pickFiles('Choose a file', { name: 'notes.txt', content: ' ' });
  await capture('import-error');
  await app.fillField('Chord sheet', PASTED_CHART);
  await app.pressControl('Preview');
  await capture('import-preview');
  await app.pressControl('Edit the details');
  await capture('import-details');
  await app.pressInSheet('Done');
  await app.pressControl('Edit the text');
  await capture('import-text');
});

defineScreenshots('import of many files', async ({ app, launch, capture }) => {
  const charts = [
    SAMPLE_SONGS[0],
    ...['Scarborough Fair', 'Wild Mountain Thyme', LONG_TITLE, 'Danny Boy'].map(createChartText),
  ];
  await launch({ songs: createSampleSongs().slice(0, 3) });
  await app.pressControl('Import');
  await app.pickFiles(
    'Choose a file',
    ...charts.map((content, index) => ({ name: `song ${index + 1}.cho`, content })),
    { name: 'scan.pdf', content: await createPdfBytes([{}]) },
    { name: 'setlist.rtf', content: '{\\rtf1 Friday}' },
  );
  await app.getText('Choose your songs').waitFor();
  await capture('import-review');
  await app.pressControl('Keep first 2');
  await app.pressControl('Preview Amazing Grace');
  await capture('import-review-song');
  await app.pressControl('Back to the list');
  await app.pressControl('See why');
  await capture('import-review-refused');
});

defineScreenshots('import progress', async ({ app, launch, capture }) => {
  await launch();
  // The request is never answered, which keeps the second file in progress.
  await app.page.route(/pdf-page.*\.html/, () => {});
  await app.pressControl('Import');
  await app.pickFiles(
    'Choose a file',
    { name: 'a.cho', content: createChartText('A') },
    { name: 'Folk songbook.pdf', content: await createPdfBytes([{}]) },
  );
  await capture('import-progress');
});

defineScreenshots('import of a track', async ({ app, launch, capture }) => {
  const content = createTaggedWavBytes({ title: 'Scarborough Fair', artist: 'Traditional' });
  await launch({ songs: createSampleSongs() });
  await app.pressControl('Import');
  await app.pickFiles('Add a backing track', { name: 'take 3.wav', content });
  await capture('import-track');
});

defineScreenshots('editor', async ({ app, launch, capture }) => {
  await launch({ songs: createSampleSongs() });
  await app.pressControl('Options for Amazing Grace');
  await app.pressInSheet('Edit');
  await app.getControl('Chart text', 'textbox').click({ position: { x: 60, y: 42 } });
  await capture('editor-chart');
  await app.pressControl('Details', 'radio');
  await app.pressControl('Look up title and artist');
  await capture('editor-lookup');
  await app.fillField('Title', '');
  await app.pressControl('Save');
  await capture('editor-details-error');
  await app.pressControl('Back');
  await capture('editor-discard');
});
