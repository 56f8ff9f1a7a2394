import { createGigSong } from '../../../tests/support/gigFixtures';
import { createTestSetlist } from '../../../tests/support/setlistFixtures';
import { formatSetSheetHtml } from './formatSetSheetHtml';
import { formatProblems, getReadiness } from './readiness';
import { formatItemKey, resolveEntry } from './setlistItems';

const SONGS_BY_ID = new Map(
  [
    createGigSong('Raised', { transpose: 2, capo: 2 }),
    createGigSong('No tempo', { bpm: null }),
    createGigSong('With track', { backingTrackId: 'track' }),
    createGigSong('Deleted', { deleted: true }),
    createGigSong('Empty', { chordPro: '' }),
    createGigSong('Oversized', { chordPro: '[G]La x99' }),
    createGigSong('<b>Poem</b>', { chordPro: 'Only words here' }),
  ].map((song) => [song.id, song]),
);

const resolveEntries = (...entries) =>
  createTestSetlist({ entries }).entries.map((entry) => resolveEntry(entry, SONGS_BY_ID));

it.each([
  [{}, 'A · Capo 2 · G shapes'],
  [{ keyOverride: 0 }, 'G · Capo 2 · F shapes'],
  [{ capoOverride: 0 }, 'A'],
  [{ keyOverride: 3, capoOverride: 1 }, 'B♭ · Capo 1 · A shapes'],
])('formats the key of an entry with %j as %s', (overrides, expectedText) => {
  const [item] = resolveEntries({ songId: 'Raised', ...overrides });
  expect(formatItemKey(item, { includesShapes: true })).toBe(expectedText);
});

it.each([
  ['Deleted', 'deleted'],
  ['Unknown', 'erased'],
  ['Empty', 'empty'],
  ['Oversized', 'oversized'],
])('gives the song "%s" the status %s', (songId, expectedStatus) => {
  expect(resolveEntries(songId)[0].status).toBe(expectedStatus);
});

it('names no key for a song without chords', () => {
  expect(formatItemKey(resolveEntries('<b>Poem</b>')[0])).toBe('No chords');
});

describe('getReadiness', () => {
  it('reports each problem once for a song that is in the setlist twice', () => {
    const { problems } = getReadiness(
      resolveEntries('No tempo', 'With track', 'No tempo', 'Deleted'),
      () => false,
    );
    expect(formatProblems(problems)).toBe('1 deleted song · 1 track not found · 1 tempo missing');
  });

  it('reports no problem for an available track', () => {
    expect(getReadiness(resolveEntries('With track', 'Raised'), () => true)).toEqual({
      problems: [],
      trackCount: 1,
    });
  });
});

it('escapes the name, titles and notes in the set sheet', () => {
  const items = resolveEntries({ songId: '<b>Poem</b>', notes: '<b>Soft</b>' });
  expect(formatSetSheetHtml('<b>Friday</b>', items)).not.toContain('<b>');
});
