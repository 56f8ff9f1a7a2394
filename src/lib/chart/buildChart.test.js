import { buildTestChart, getLyricLines } from '../../../tests/support/chartHelpers';
import { SAMPLE_SONGS } from '../../constants/sampleSongs';
import { buildChart } from './buildChart';
import { listChordSymbols } from './chartChords';
import { importCharts } from './importCharts';

const getBarCounts = (lines) => getLyricLines(buildTestChart(lines)).map((line) => line.barCount);
const getLyrics = (lines) => getLyricLines(buildTestChart(lines)).map((line) => line.text.trim());
const getPlayedCells = (lines) =>
  buildTestChart(lines)
    .bars.map((bar) => `${bar.lineIndex}.${bar.cellIndex}`)
    .join(' ');

describe('bars of a line', () => {
  it.each([
    [0, 2],
    [2, 2],
    [3, 4],
    [8, 4],
    [9, 6],
    [12, 6],
    [13, 8],
  ])('estimates %i chords as %i bars', (chordCount, expectedBarCount) => {
    expect(getBarCounts([`${'[G]la '.repeat(chordCount)}la`])).toEqual([expectedBarCount]);
  });

  it('counts written bar lines', () => {
    expect(getBarCounts(['| [G] | [C] [D] | % |'])).toEqual([3]);
  });

  it('does not count a pickup as a bar', () => {
    expect(getBarCounts(['A|[G]mazing |[C]grace'])).toEqual([2]);
  });

  it('prefers saved timing to written bar lines', () => {
    expect(getBarCounts(['{x_bars: 5}', '| [G] | [C] |'])).toEqual([5]);
  });

  it('inherits from the same line of an earlier section of the same type', () => {
    expect(
      getBarCounts([
        'Verse 1:',
        '{x_bars: 3}',
        '[G]One',
        '',
        'Chorus:',
        '[C]Two',
        '',
        'Verse 2:',
        'Three',
      ]),
    ).toEqual([3, 2, 3]);
  });

  it('does not pass the timing of an unlabelled intro to a sung paragraph', () => {
    expect(getBarCounts(['| [G] |', '', '[G]La [C]la [D]la'])).toEqual([1, 4]);
  });

  it('gives no time to labels, comments and tablature', () => {
    expect(buildTestChart(['Intro:', '{c: Softly}', '{sot}', 'e|--3--|', '{eot}']).bars).toEqual(
      [],
    );
  });

  it('reports estimated timing', () => {
    expect(buildTestChart(['[G]La']).isTimingEstimated).toBe(true);
  });
});

describe('played order', () => {
  it('recalls a section under an empty repeated heading', () => {
    expect(
      getLyrics(['[Verse 1]', 'One', '[Chorus]', 'Two', '[Verse 2]', 'Three', '[Chorus]']),
    ).toEqual(['One', 'Two', 'Three', 'Two']);
  });

  it('ends a chorus at a blank line if verses are unlabelled', () => {
    expect(getLyrics(['Chorus:', 'One', 'Two', '', 'Three', '', 'Chorus'])).toEqual([
      'One',
      'Two',
      'Three',
      'One',
      'Two',
    ]);
  });

  it('treats a comment before a chorus as its label, not as a recall', () => {
    expect(getLyrics(['{soc}', 'One', '{eoc}', '{c: Chorus}', '{soc}', 'Two', '{eoc}'])).toEqual([
      'One',
      'Two',
    ]);
  });

  it('expands the repeat count of a section', () => {
    expect(getLyrics(['[Chorus] x2', 'One'])).toEqual(['One', 'One']);
  });

  it('follows a flow', () => {
    expect(
      getLyrics(['{flow: V1 C V2 C}', 'Verse 1:', 'One', 'Verse 2:', 'Two', 'Chorus:', 'Three']),
    ).toEqual(['One', 'Three', 'Two', 'Three']);
  });

  it('ignores a flow that names a missing section', () => {
    expect(getLyrics(['{flow: Bridge, Verse}', 'Verse:', 'One', 'Chorus:', 'Two'])).toEqual([
      'One',
      'Two',
    ]);
  });

  it('shows a line with x2 once and plays it twice', () => {
    expect(getPlayedCells(['[G]La (x2)'])).toBe('0.0 0.1 0.0 0.1');
  });

  it('repeats only the bars between repeat signs', () => {
    expect(getPlayedCells(['| [C] |: [G] | [D] :| [C] |'])).toBe('0.0 0.1 0.2 0.1 0.2 0.3');
  });

  it('repeats across lines', () => {
    expect(getPlayedCells(['|: [G] |', '| [D] :| x3'])).toBe('0.0 1.0 0.0 1.0 0.0 1.0');
  });

  it('skips the first ending on the last pass', () => {
    expect(getPlayedCells(['{sog}', '|: G | C |1 D :|2 Em |', '{eog}'])).toBe(
      '0.0 0.1 0.2 0.0 0.1 0.3',
    );
  });

  it('transposes a recalled chorus by the directive in effect at the recall', () => {
    expect(
      listChordSymbols(buildTestChart(['{soc}', '[C]La', '{eoc}', '{transpose: 2}', '{chorus}'])),
    ).toEqual(['C', 'D']);
  });
});

describe('timeline', () => {
  it.each([
    ['4/4', 2000],
    ['3/4', 1500],
    ['6/8', 1000],
    ['12/8', 2000],
    ['7/8', 3500],
  ])('gives a bar of %s at 120 BPM %i ms', (timeSig, expectedMs) => {
    expect(buildTestChart(['[G]La'], { timeSig, bpm: 120 }).bars[0].durationMs).toBe(expectedMs);
  });

  it('plays at 90 BPM if bpm is null', () => {
    expect(buildTestChart(['| [G] |'], { timeSig: '3/4' }).durationMs).toBeCloseTo(2000);
  });

  it('applies {tempo} and {time} from where they stand', () => {
    const chart = buildTestChart(['| [G] |', '{tempo: 60}', '{time: 3/4}', '| [G] |'], {
      bpm: 120,
    });
    expect(chart.bars.map((bar) => bar.durationMs)).toEqual([2000, 3000]);
  });
});

describe('text', () => {
  it('removes markup and decodes escapes', () => {
    expect(getLyrics(['<b>Caf\\u00e9</b> a < b'])).toEqual(['Café a < b']);
  });

  it('substitutes metadata', () => {
    expect(getLyrics(['{year: 1847}', 'In %{year}%{album| on %{}|, unreleased}'])).toEqual([
      'In 1847, unreleased',
    ]);
  });

  it('hides a section for another instrument', () => {
    expect(getLyrics(['{start_of_verse-ukulele}', 'One', '{end_of_verse}', 'Two'])).toEqual([
      'Two',
    ]);
  });

  it('hides a delegated environment', () => {
    expect(getLyrics(['{start_of_abc}', 'K: G', '{end_of_abc}', 'One'])).toEqual(['One']);
  });

  it('reads a chord definition', () => {
    const { definedFingerings } = buildTestChart(['{define: Gx base-fret 3 frets 1 x 0 2 0 3}']);
    expect(definedFingerings.get('Gx')).toMatchObject({ baseFret: 3, frets: [1, -1, 0, 2, 0, 3] });
  });
});

it('returns F shapes that sound in G for key G with capo 2', () => {
  expect(buildTestChart(['[G]La'], { originalKey: 'G', capo: 2 })).toMatchObject({
    soundingKey: 'G',
    shapeKey: 'F',
  });
});

it.each(SAMPLE_SONGS.map((text) => importCharts(text)[0]))(
  'has only written sections of 8 or 16 bars in the sample $title',
  (song) => {
    const { sections, isTimingEstimated } = buildChart(song);
    expect({
      isTimingEstimated,
      otherLengths: sections.filter(({ barCount }) => barCount !== 8 && barCount !== 16),
    }).toEqual({ isTimingEstimated: false, otherLengths: [] });
  },
);

it('gives each line the key of its displayed chords', () => {
  const chart = buildTestChart(['[C]La', '{key: D}', '[D]La'], { capo: 2 });
  expect(chart.lines.map((line) => line.shapeKey)).toEqual(['Bb', 'C']);
});
