import fc from 'fast-check';
import { createUntimedSong, UNTIMED_CHART } from '../../../tests/support/timingFixtures';
import { MAX_SONG_TEXT_BYTES } from '../../constants/limits';
import { buildChart } from '../chart/buildChart';
import { resetBarCounts, setBarCounts } from './editTiming';

// The chart lines of UNTIMED_CHART's first verse, first chorus and second verse.
const VERSE_1 = [1, 2];
const CHORUS = [4, 5];
const VERSE_2 = [7, 8];
const DIRECTIVE_LINE_PATTERN = /^\{x_bars: \d+\}\r?\n/gm;

const setCounts = (chordPro, entries) => setBarCounts(createUntimedSong({ chordPro }), entries);
const listBarCounts = (chordPro) =>
  buildChart(createUntimedSong({ chordPro }))
    .lines.filter(({ type }) => type === 'lyric')
    .map(({ barCount }) => barCount);
const entriesArbitrary = fc.uniqueArray(
  fc.tuple(fc.constantFrom(...VERSE_1, ...CHORUS, ...VERSE_2), fc.integer({ min: 0, max: 8 })),
  { selector: ([lineIndex]) => lineIndex },
);

describe('setBarCounts', () => {
  it('writes a directive before the line', () => {
    expect(setCounts('[C]One\n[G]Two', [[1, 3]])).toBe('[C]One\n{x_bars: 3}\n[G]Two');
  });

  it('replaces a directive that stands before a comment', () => {
    expect(setCounts('{X_BARS 5}\n{c: Softly}\n[C]One', [[1, 3]])).toBe(
      '{c: Softly}\n{x_bars: 3}\n[C]One',
    );
  });

  it('uses the line ending of the line', () => {
    expect(setCounts('[C]One\r\n[G]Two\r\n', [[0, 3]])).toBe('{x_bars: 3}\r\n[C]One\r\n[G]Two\r\n');
  });

  it('times a row of a grid', () => {
    expect(listBarCounts(setCounts('{sog}\n| C . | G . |\n{eog}', [[0, 4]]))).toEqual([4]);
  });

  it('keeps tablature that looks like a directive', () => {
    const chordPro = '{sot}\n{x_bars: 9}\n{eot}\n[C]One';
    expect(setCounts(chordPro, [[1, 3]])).toContain('{sot}\n{x_bars: 9}\n{eot}');
  });

  it('propagates a bar count to the same line of later sections of its type', () => {
    expect(listBarCounts(setCounts(UNTIMED_CHART, [[VERSE_1[0], 5]]))).toEqual([
      5, 4, 2, 2, 5, 4, 2, 2,
    ]);
  });

  it('does not change earlier sections', () => {
    expect(listBarCounts(setCounts(UNTIMED_CHART, [[VERSE_2[0], 5]]))).toEqual([
      2, 4, 2, 2, 5, 4, 2, 2,
    ]);
  });

  it('keeps later sections inheriting after every line was set', () => {
    const uniformText = setCounts(
      UNTIMED_CHART,
      [...VERSE_1, ...CHORUS, ...VERSE_2].map((lineIndex) => [lineIndex, 4]),
    );
    expect(listBarCounts(setCounts(uniformText, [[VERSE_1[1], 6]]))).toEqual([
      4, 6, 4, 4, 4, 6, 4, 4,
    ]);
  });

  it('removes the directive when the count returns to that of the bar lines', () => {
    expect(setCounts('{x_bars: 3}\n| [C] | [G] |', [[0, 2]])).toBe('| [C] | [G] |');
  });

  it('keeps the timing of a line when another line is inserted before it', () => {
    const timedText = setCounts('[C]One\n[G]Two', [[1, 7]]);
    expect(listBarCounts(timedText.replace('[C]One', '[F]Zero\n[C]First'))).toEqual([2, 2, 7]);
  });

  it('gives each line its count after any earlier edit', () => {
    fc.assert(
      fc.property(entriesArbitrary, entriesArbitrary, (earlierEntries, entries) => {
        const chordPro = setCounts(setCounts(UNTIMED_CHART, earlierEntries), entries);
        const { lines } = buildChart(createUntimedSong({ chordPro }));
        expect(entries.map(([lineIndex]) => [lineIndex, lines[lineIndex].barCount])).toEqual(
          entries,
        );
      }),
    );
  });

  it('changes no other byte of the text', () => {
    const chordPro = `# remark \t\n${UNTIMED_CHART.replaceAll('\n', '  \r\n')}\n\n{x_unknown: 1}`;
    fc.assert(
      fc.property(entriesArbitrary, (entries) => {
        expect(setCounts(chordPro, entries).replace(DIRECTIVE_LINE_PATTERN, '')).toBe(chordPro);
      }),
    );
  });

  it('throws a RangeError for a count above 64', () => {
    expect(() => setCounts('[C]One', [[0, 65]])).toThrow(RangeError);
  });

  it('refuses timing that takes the text past its size limit', () => {
    const chordPro = '[C]One\n#'.padEnd(MAX_SONG_TEXT_BYTES, '-');
    expect(() => setCounts(chordPro, [[0, 3]])).toThrow('This song is too long');
  });
});

describe('resetBarCounts', () => {
  it('removes the directives of the given lines only', () => {
    const song = createUntimedSong({ chordPro: '{x_bars: 3}\n[C]One\n{x_bars: 5}\n[G]Two' });
    expect(resetBarCounts(song, [0])).toBe('[C]One\n{x_bars: 5}\n[G]Two');
  });
});
