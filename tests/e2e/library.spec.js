import { expect, test } from '../support/AppPage';
import { createSampleSongs, createTestSong } from '../support/songFixtures';

const SAMPLE_TITLES = [
  'Amazing Grace',
  'Auld Lang Syne',
  'House of the Rising Sun',
  'Scarborough Fair',
];

test('adds a sample from the empty state, and it survives a restart', async ({ app }) => {
  await app.launch();
  await expect(app.getText('No songs yet')).toBeVisible();
  await app.pressControl('Try a sample');
  await app.pressControl('Add Amazing Grace');
  await expect(app.getText('Added')).toBeVisible();
  await app.restart();
  await expect(app.getAll('song-title')).toHaveText(['Amazing Grace']);
});

test('searches lyrics regardless of case and accents', async ({ app }) => {
  await app.launch({ songs: createSampleSongs() });
  await app.fillField('Search songs', 'RÓSEMARY');
  await expect(app.getAll('song-title')).toHaveText(['Scarborough Fair']);
});

test('returns to all songs from a search without results', async ({ app }) => {
  await app.launch({ songs: createSampleSongs() });
  await app.fillField('Search songs', 'zebra');
  await app.pressControl('Show all songs');
  await expect(app.getAll('song-title')).toHaveCount(SAMPLE_TITLES.length);
});

test('keeps the sort order across a restart', async ({ app }) => {
  await app.launch({ songs: createSampleSongs() });
  await app.pressControl('Sort by: Title');
  await app.pressInSheet('Key');
  await expect(app.getControl('Sort by: Key')).toBeVisible();
  await app.restart();
  await expect(app.getAll('song-title')).toHaveText([
    'House of the Rising Sun',
    'Scarborough Fair',
    'Auld Lang Syne',
    'Amazing Grace',
  ]);
});

test('duplicates a song', async ({ app }) => {
  await app.launch({ songs: createSampleSongs() });
  await app.pressControl('Options for Auld Lang Syne');
  await app.pressInSheet('Duplicate');
  await expect(app.getControl('Auld Lang Syne (copy)')).toBeVisible();
});

test('undoes the deletion of the only song', async ({ app }) => {
  await app.launch({ songs: [createTestSong({ title: 'Gate' })] });
  await app.pressControl('Options for Gate');
  await app.pressInSheet('Delete');
  await expect(app.getText('No songs yet')).toBeVisible();
  await app.pressControl('Undo');
  await expect(app.getAll('song-title')).toHaveText(['Gate']);
});

test('reports a damaged record and opens the others', async ({ app }) => {
  await app.launch({
    songs: createSampleSongs(),
    entries: { 'strumcue/songs/damaged': '{"title":' },
  });
  await expect(app.getText('1 saved item could not be read')).toBeVisible();
  await expect(app.getAll('song-title')).toHaveText(SAMPLE_TITLES);
});

test('keeps the light appearance across a restart', async ({ app }) => {
  await app.launch();
  await app.pressControl('Settings');
  await app.pressControl('Light', 'radio');
  await expect(app.getControl('Light', 'radio')).toBeChecked();
  await app.restart();
  await expect(app.getControl('Library', 'heading')).toHaveCSS('color', 'rgb(22, 29, 41)');
});
