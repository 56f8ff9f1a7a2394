import { defineScreenshots } from '../support/defineScreenshots';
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
  await capture('startup-error');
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

defineScreenshots('editor', async ({ app, launch, capture }) => {
  await launch({ songs: createSampleSongs() });
  await app.pressControl('Options for Amazing Grace');
  await app.pressInSheet('Edit');
  await app.getControl('Chart text', 'textbox').click({ position: { x: 60, y: 42 } });
  await capture('editor-chart');
  await app.pressControl('Details', 'radio');
  await app.fillField('Title', '');
  await app.pressControl('Save');
  await capture('editor-details-error');
  await app.pressControl('Back');
  await capture('editor-discard');
});
