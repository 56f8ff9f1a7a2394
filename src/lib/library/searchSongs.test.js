import { createTestSong } from '../../../tests/support/songFixtures';
import { searchSongs } from './searchSongs';
import { sortSongs } from './sortSongs';

const SONGS = [
  createTestSong({
    title: 'Harbour',
    chordPro: '{comment: softly}\nThe ca[G]fé is |[Am]closed,\nI don’t mind',
  }),
  createTestSong({ title: 'Café Noir', artist: 'Søren Groß' }),
];
const findTitles = (query) => searchSongs(SONGS, query).map((song) => song.title);
const sortTitles = (fieldsList, sortOrder) =>
  sortSongs(fieldsList.map(createTestSong), sortOrder).map((song) => song.title);

it('ignores case and accents, and lists title matches before lyric matches', () => {
  expect(findTitles('CAFE')).toEqual(['Café Noir', 'Harbour']);
});

it('folds letters that have no decomposition', () => {
  expect(findTitles('soren gross')).toEqual(['Café Noir']);
});

it('matches words of the title and the artist in any order', () => {
  expect(findTitles('søren noir')).toEqual(['Café Noir']);
});

it('matches a lyric across chords, punctuation and line breaks', () => {
  expect(findTitles("is closed i don't")).toEqual(['Harbour']);
});

it.each(['softly', '[am]', '.*'])('does not match "%s"', (query) => {
  expect(findTitles(query)).toEqual([]);
});

describe('sortSongs', () => {
  it('sorts titles regardless of case and accents, and numbers by value', () => {
    const titles = ['Psalm 100', 'zebra', 'Psalm 23', 'Étude'];
    expect(
      sortTitles(
        titles.map((title) => ({ title })),
        'title',
      ),
    ).toEqual(['Étude', 'Psalm 23', 'Psalm 100', 'zebra']);
  });

  it('sorts a missing artist last', () => {
    expect(sortTitles([{ title: 'A' }, { title: 'B', artist: 'Zed' }], 'artist')).toEqual([
      'B',
      'A',
    ]);
  });

  it('sorts by the sounding key', () => {
    expect(
      sortTitles(
        [
          { title: 'A', originalKey: 'C' },
          { title: 'B', originalKey: 'G', transpose: 2 },
        ],
        'key',
      ),
    ).toEqual(['B', 'A']);
  });
});
