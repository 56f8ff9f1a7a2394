import { createTestSong } from '../../../tests/support/songFixtures';
import { compareVersions } from './compareVersions';

const compareCharts = (originalText, copyText) =>
  compareVersions(
    createTestSong({ chordPro: originalText }),
    createTestSong({ chordPro: copyText }),
  ).hunks;
const getChangedTexts = (segments) =>
  segments.filter(({ isChanged }) => isChanged).map(({ text }) => text);

it('ignores the "(conflict)" suffix of the title', () => {
  expect(
    compareVersions(
      createTestSong({ title: 'Gate' }),
      createTestSong({ title: 'Gate (conflict)' }),
    ),
  ).toEqual({ fields: [], hunks: [] });
});

it('lists only the fields that differ', () => {
  expect(compareVersions(createTestSong({ capo: 2 }), createTestSong({ capo: 0 })).fields).toEqual([
    { label: 'Capo', original: 'Fret 2', copy: 'None' },
  ]);
});

it('marks a changed chord without the syllable that follows it', () => {
  const [hunk] = compareCharts('[G]Open [C]up', '[G]Open [Am7]up');
  expect([getChangedTexts(hunk.original), getChangedTexts(hunk.copy)]).toEqual([
    ['[C]'],
    ['[Am7]'],
  ]);
});

it('numbers the hunks by the lines of the original', () => {
  const hunks = compareCharts('a\nb\nc\nd', 'a\nnew\nnewer\nb\nc\nD');
  expect(hunks.map(({ lineNumber }) => lineNumber)).toEqual([2, 4]);
});

it('returns null for the side that lacks the lines', () => {
  expect(compareCharts('a', 'a\nb')).toEqual([
    { lineNumber: 2, original: null, copy: [{ text: 'b', isChanged: true }] },
  ]);
});

it('returns both whole texts as one hunk when the edit distance exceeds the limit', () => {
  const createText = (word) =>
    Array.from({ length: 500 }, (_, index) => `${word}${index}`).join('\n');
  expect(compareCharts(createText('a'), createText('b'))).toEqual([
    {
      lineNumber: 1,
      original: [{ text: createText('a'), isChanged: true }],
      copy: [{ text: createText('b'), isChanged: true }],
    },
  ]);
});
