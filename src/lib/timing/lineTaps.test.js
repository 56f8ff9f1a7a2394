import fc from 'fast-check';
import { createUntimedSong } from '../../../tests/support/timingFixtures';
import { buildChart } from '../chart/buildChart';
import {
  appendLineTap,
  applyLineTaps,
  findSkipIndex,
  getStepStartMs,
  isSectionTypeTapped,
  listSteps,
  skipSteps,
  undoLineTap,
} from './lineTaps';

// One bar of 4/4 at 120 BPM.
const BAR_MS = 2000;

function createSession(fields) {
  const song = createUntimedSong(fields);
  const chart = buildChart(song);
  const steps = listSteps(chart);
  return {
    chart,
    steps,
    /** Taps at each of `positions`, in bars from the start of the song. */
    tapAt: (positions, taps = []) =>
      positions.reduce(
        (current, position) => appendLineTap(steps, current, position * BAR_MS),
        taps,
      ),
    buildTappedChart: (taps) => buildChart({ ...song, chordPro: applyLineTaps(song, steps, taps) }),
  };
}

const listTapCounts = (taps) => taps.map(({ barCount }) => barCount);
const listLineCounts = (chart) => listTapCounts(chart.lines.filter(({ type }) => type === 'lyric'));

describe('appendLineTap', () => {
  it('returns the expected bar counts for taps within 0.4 bars of each bar line', () => {
    const { tapAt } = createSession();
    const errorArbitrary = fc.double({ min: -0.4, max: 0.4, noNaN: true });
    fc.assert(
      fc.property(fc.array(errorArbitrary, { minLength: 4, maxLength: 4 }), (errors) => {
        const positions = [3, 8, 9, 15].map((position, index) => position + errors[index]);
        expect(listTapCounts(tapAt(positions))).toEqual([3, 5, 1, 6]);
      }),
    );
  });

  it('ignores a double tap', () => {
    expect(createSession().tapAt([3, 3.1])).toHaveLength(1);
  });

  it('ignores a tap during the count-in', () => {
    expect(createSession().tapAt([-0.8])).toEqual([]);
  });

  it('divides a line that is played twice', () => {
    expect(
      listTapCounts(createSession({ chordPro: '[C]One [G]two x2\n[F]Three' }).tapAt([6, 10])),
    ).toEqual([3, 4]);
  });

  it('measures each line in its own tempo', () => {
    expect(
      listTapCounts(createSession({ chordPro: '[C]One\n{tempo: 60}\n[F]Two' }).tapAt([2, 8])),
    ).toEqual([2, 3]);
  });

  it('limits a line to 64 bars', () => {
    expect(listTapCounts(createSession().tapAt([100]))).toEqual([64]);
  });
});

describe('applyLineTaps', () => {
  it('times the whole song from one verse and one chorus', () => {
    const { tapAt, buildTappedChart } = createSession();
    const chart = buildTappedChart(tapAt([3, 8, 9, 15]));
    expect(listLineCounts(chart)).toEqual([3, 5, 1, 6, 3, 5, 1, 6]);
    expect(chart.isTimingEstimated).toBe(false);
  });

  it('keeps a later verse that was tapped differently', () => {
    const { tapAt, buildTappedChart } = createSession();
    expect(listLineCounts(buildTappedChart(tapAt([3, 8, 9, 15, 18, 25])))).toEqual([
      3, 5, 1, 6, 3, 7, 1, 6,
    ]);
  });

  it('propagates the timing of a tapped verse to an earlier skipped verse', () => {
    const { chart, steps, tapAt, buildTappedChart } = createSession();
    const taps = tapAt([7, 8, 11, 16], skipSteps(chart, steps, [], 2));
    expect(listLineCounts(buildTappedChart(taps))).toEqual([3, 5, 1, 1, 3, 5, 1, 1]);
  });
});

describe('skipping', () => {
  const chordPro = 'Verse 1:\n[C]One\n\nVerse 2:\n[C]Two\n\nChorus:\n[F]Three';

  it('returns the first step of a section type without a tap', () => {
    const { chart, steps, tapAt } = createSession({ chordPro });
    expect(findSkipIndex(chart, steps, tapAt([5]))).toBe(2);
  });

  it('returns null once every section type has a tap', () => {
    const { chart, steps, tapAt } = createSession({ chordPro });
    expect(findSkipIndex(chart, steps, tapAt([5, 10]))).toBeNull();
  });

  it('moves past a skipped verse by the tapped length', () => {
    const { steps, tapAt, buildTappedChart } = createSession({ chordPro });
    const taps = tapAt([5]);
    expect(getStepStartMs(steps, skipSteps(buildTappedChart(taps), steps, taps, 2))).toBe(
      10 * BAR_MS,
    );
  });
});

describe('isSectionTypeTapped', () => {
  it.each([
    [[3], false],
    [[3, 8], false],
    [[3, 8, 9, 15], true],
  ])('after taps at bars %j returns %s', (positions, isExpectedTapped) => {
    const { chart, steps, tapAt } = createSession();
    expect(isSectionTypeTapped(chart, steps, tapAt(positions))).toBe(isExpectedTapped);
  });
});

describe('undoLineTap', () => {
  it('removes the last tap', () => {
    expect(listTapCounts(undoLineTap(createSession().tapAt([3, 8])))).toEqual([3]);
  });

  it('removes a whole skip', () => {
    const { chart, steps, tapAt } = createSession();
    const taps = tapAt([3]);
    expect(undoLineTap(skipSteps(chart, steps, taps, 4))).toEqual(taps);
  });
});
