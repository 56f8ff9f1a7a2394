import { createTestSong } from '../../../tests/support/songFixtures';
import { findDuplicates, findSongsForTrack, listNewItemIds } from './importReview';

const SONG = createTestSong({ title: 'Danny Boy', artist: 'Traditional' });
const createItems = (...changes) =>
  changes.map((fields, id) => ({ id, draft: { ...SONG, ...fields } }));

it.each([
  ['identical', { title: 'danny boy!', chordPro: `${SONG.chordPro}\n` }],
  ['sameTitle', { chordPro: '[D]Other words' }],
  ['sameTitle', { writtenCapo: 2 }],
  [undefined, { artist: 'Someone else' }],
  [undefined, { title: 'Other' }],
])('returns %s for a library song changed by %j', (expectedKind, fields) => {
  expect(findDuplicates(createItems(fields), [SONG]).get(0)).toBe(expectedKind);
});

it('marks only the later copy within one import', () => {
  expect([...findDuplicates(createItems({}, {}), [])]).toEqual([[1, 'repeated']]);
});

it('marks the later version of a title within one import', () => {
  const items = createItems({}, { chordPro: '[D]Other words' });
  expect([...findDuplicates(items, [])]).toEqual([[1, 'repeatedTitle']]);
});

it('does not mark one title by two artists within one import', () => {
  const items = createItems({}, { artist: 'Someone else', chordPro: '[D]Other words' });
  expect(findDuplicates(items, []).size).toBe(0);
});

it('lists another version as new, but not an exact copy', () => {
  const items = createItems({}, { chordPro: '[D]Other words' });
  expect(listNewItemIds(items, findDuplicates(items, [SONG]))).toEqual([1]);
});

it('finds the song whose title occurs in a track’s file name', () => {
  expect(findSongsForTrack([createTestSong(), SONG], ['02_danny_boy (live).mp3', null])).toEqual([
    SONG,
  ]);
});
