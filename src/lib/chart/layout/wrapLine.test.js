import fc from 'fast-check';
import { buildTestChart, chartTextArbitrary } from '../../../../tests/support/chartHelpers';
import { captureUserError } from '../../errors';
import { createChartLayout } from './createChartLayout';
import { wrapLine } from './wrapLine';

const OPTIONS = { isBold: false, formatChord: (symbol) => symbol };

const wrapText = (lines, maxWidth = 100) =>
  wrapLine(buildTestChart(lines).lines[0], maxWidth, OPTIONS);
const formatCell = ({ chunks }) =>
  chunks
    .map(({ label, text }) => (label ? `[${label}]${text}` : text))
    .join('')
    .trim();
const formatRows = (rows) => rows.map(({ cells }) => cells.map(formatCell));
const removeSpaces = (text) => text.replace(/\s/g, '');

it('gives each chord a bar if their numbers are equal', () => {
  expect(formatRows(wrapText(['A[G]mazing [C]grace']))).toEqual([['A', '[G]mazing', '[C]grace']]);
});

it('divides the longest chord between words if there are more bars than chords', () => {
  expect(formatRows(wrapText(['[G]One two three four [C]five [D]six']))).toEqual([
    ['[G]One two', 'three four', '[C]five', '[D]six'],
  ]);
});

it('groups chords if there are more chords than bars', () => {
  expect(formatRows(wrapText(['{x_bars: 2}', '[G] [C] [D] [Em]']))).toEqual([
    ['[G][C]', '[D][Em]'],
  ]);
});

it('wraps at a bar line rather than at the last word that fits', () => {
  expect(formatRows(wrapText(['[G]One two three [C]a very long bar'], 10))).toEqual([
    ['[G]One two three'],
    ['[C]a very long bar'],
  ]);
});

it('moves a bar down rather than leave one chord on the last row', () => {
  const rows = wrapText(['My |[Am]mother |[C]was a |[D]tailor |[F]'], 11.5);
  expect(formatRows(rows)[1]).toEqual(['[D]tailor', '[F]']);
});

it('does not wrap at a bar line inside a word', () => {
  expect(formatRows(wrapText(['[G]One two three a[C]mazingly'], 9))[1]).toEqual([
    'a',
    '[C]mazingly',
  ]);
});

it('adds a hyphen to a syllable that is narrower than its chord', () => {
  expect(wrapText(['[Cmaj7]a[G]way'])[0].cells[0].chunks[0].hasHyphen).toBe(true);
});

it('adds a hyphen under a chord without a syllable inside a word', () => {
  const chunks = wrapText(['[G]Glo[C][D]ria'])[0].cells.flatMap((cell) => cell.chunks);
  expect(chunks.find(({ label }) => label === 'C').hasHyphen).toBe(true);
});

it('splits text without spaces to fit the row', () => {
  const widths = wrapText([`[G]${'歌'.repeat(30)}`], 8).map(({ cells }) =>
    cells.reduce((sum, cell) => sum + cell.width, 0),
  );
  expect(Math.max(...widths)).toBeLessThanOrEqual(8);
});

describe('for any chart, width and font size', () => {
  function assertForLayouts(checkLayout) {
    fc.assert(
      fc.property(
        chartTextArbitrary,
        fc.integer({ min: 200, max: 900 }),
        fc.constantFrom(15, 28, 48),
        (text, width, fontSize) => {
          const chart = captureUserError(() => buildTestChart([text])).value;
          fc.pre(chart !== null);
          checkLayout(chart, createChartLayout(chart, { ...OPTIONS, width, fontSize }));
        },
      ),
      { numRuns: 600 },
    );
  }

  it('shows every bar', () => {
    assertForLayouts((chart, layout) =>
      expect(chart.bars.filter((bar) => layout.getBarRows(bar).length === 0)).toEqual([]),
    );
  });

  it('keeps all text, and each chord at its offset in the text', () => {
    assertForLayouts((chart, layout) =>
      chart.lines.forEach((line, lineIndex) => {
        if (line.type !== 'lyric') return;
        const chunks = layout
          .getBlock(lineIndex)
          .rows.flatMap(({ cells }) => cells.flatMap((cell) => cell.chunks));
        const chordColumns = line.marks
          .filter(({ token }) => token.symbol)
          .map(({ column }) => column);
        const expectedParts = [0, ...chordColumns].map((column, index) =>
          line.text.slice(column, chordColumns[index]),
        );
        expect(
          removeSpaces(chunks.map(({ isChord, text }) => (isChord ? `\0${text}` : text)).join('')),
        ).toBe(removeSpaces(expectedParts.join('\0')));
      }),
    );
  });
});
