import { buildChart } from '../chart/buildChart';
import { groupSections } from '../chart/parse/groupSections';
import { orderSections } from '../chart/parse/orderSections';
import { parseChordPro } from '../chart/parse/parseChordPro';

/** Returns the chart of `song`, in which every line but a label also has its `bpm` and `timeSig`. */
export function buildTimedChart(song) {
  const chart = buildChart(song);
  const { entries, flow } = parseChordPro(song);
  const playedEntries = orderSections(groupSections(entries), flow).flatMap(
    (section) => section.entries,
  );
  let entryIndex = 0;
  const lines = chart.lines.map((line) => {
    if (line.type === 'label') return line;
    const { bpm, timeSig } = playedEntries[entryIndex].state;
    entryIndex += 1;
    return { ...line, bpm, timeSig };
  });
  return { ...chart, lines };
}
