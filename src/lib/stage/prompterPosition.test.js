import { buildGigChart, WIDE_CHORDS_CHART } from '../../../tests/support/gigFixtures';
import { createChartLayout } from '../chart/layout/createChartLayout';
import { findBarIndexAtY, getBarTravel } from './prompterPosition';

const LAYOUT_OPTIONS = { width: 360, fontSize: 28, isBold: true, formatChord: (symbol) => symbol };
const TAB = `{start_of_tab}\n${'e|--0--|\n'.repeat(12)}{end_of_tab}`;

function layOutChart(fields) {
  const chart = buildGigChart(fields);
  const layout = createChartLayout(chart, LAYOUT_OPTIONS);
  return {
    layout,
    getRowTop: (barIndex) => layout.getBarRows(chart.bars[barIndex]).at(-1).top,
    getTravels: (maxDrift) =>
      chart.bars.map((_, index) => getBarTravel(chart, layout, index, maxDrift)),
    findBarIndex: (y, nearBarIndex = 0) => findBarIndexAtY(chart, layout, y, nearBarIndex),
  };
}

describe('getBarTravel', () => {
  it('ends each bar where the next one starts', () => {
    const travels = layOutChart().getTravels(200);
    expect(travels.slice(0, -1).map(({ endY }) => endY)).toEqual(
      travels.slice(1).map(({ startY }) => startY),
    );
  });

  it.each([20, 200])('keeps the row of the bar within a maxDrift of %i', (maxDrift) => {
    const { getTravels, getRowTop } = layOutChart({
      chordPro: `${WIDE_CHORDS_CHART}\n${TAB}\n[G]End`,
    });
    const drifts = getTravels(maxDrift).map(({ endY }, index) => endY - getRowTop(index));
    expect(Math.max(...drifts)).toBeLessThanOrEqual(maxDrift);
  });

  it('never moves upwards within a bar before a repeat', () => {
    const travels = layOutChart({ chordPro: '[G]One [C]two x2\n[D]Three' }).getTravels(200);
    expect(travels.filter(({ startY, endY }) => endY < startY)).toEqual([]);
  });
});

describe('findBarIndexAtY', () => {
  it('returns the first bar of the row', () => {
    const { findBarIndex, getRowTop } = layOutChart();
    expect(findBarIndex(getRowTop(3) + 10)).toBe(2);
  });

  it('returns the bar after a section label', () => {
    const { findBarIndex, layout } = layOutChart();
    expect(findBarIndex(layout.getBlock(3).top)).toBe(4);
  });

  it('returns the nearest pass of a repeated line', () => {
    expect(layOutChart({ chordPro: '[G]One [C]two x2' }).findBarIndex(10, 3)).toBe(2);
  });

  it('returns null inside tablature', () => {
    const { findBarIndex, layout } = layOutChart({ chordPro: `[G]One\n${TAB}\n[C]Two` });
    expect(findBarIndex(layout.getBlock(1).top + 100)).toBeNull();
  });
});
