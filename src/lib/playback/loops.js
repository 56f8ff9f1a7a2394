export const MIN_LOOP_BAR_COUNT = 2;
const SUGGESTED_BAR_COUNT = 4;

/** Returns why `loop` cannot be played in a chart of `barCount` bars, for the user, or null. */
export function findLoopError({ startBar, endBar }, barCount) {
  if (barCount < MIN_LOOP_BAR_COUNT)
    return `A loop needs a song with at least ${MIN_LOOP_BAR_COUNT} bars.`;
  const missingBar = [startBar, endBar].find(
    (bar) => !Number.isInteger(bar) || bar < 1 || bar > barCount,
  );
  if (missingBar !== undefined)
    return `Choose bars from 1 to ${barCount}, the last bar of this song.`;
  return endBar > startBar ? null : 'The last bar of a loop must come after its first bar.';
}

/** Returns the loop between two tapped bars, in either order. */
export function createLoopBetween(firstBarIndex, secondBarIndex) {
  return {
    startBar: Math.min(firstBarIndex, secondBarIndex) + 1,
    endBar: Math.max(firstBarIndex, secondBarIndex) + 1,
  };
}

/** Returns a loop of up to four bars from the line that contains `barIndex`. */
export function suggestLoop(chart, barIndex) {
  const barCount = chart.bars.length;
  const lineStartIndex = chart.lines[chart.bars[barIndex]?.lineIndex]?.firstBarIndex ?? 0;
  const startBar = Math.max(Math.min(lineStartIndex + 1, barCount - 1), 1);
  return { startBar, endBar: Math.min(startBar + SUGGESTED_BAR_COUNT - 1, barCount) };
}

export const formatLoop = ({ startBar, endBar }) => `Bars ${startBar}–${endBar}`;

/** Returns `{ label, loop }` for each section that is long enough to loop and is not the whole song. */
export function listSectionLoops({ sections, bars }) {
  return sections
    .filter(({ barCount }) => barCount >= MIN_LOOP_BAR_COUNT && barCount < bars.length)
    .map((section) => {
      const loop = getSectionLoop(section);
      return { label: section.label ?? formatLoop(loop), loop };
    });
}

export const getSectionLoop = ({ firstBarIndex, barCount }) => ({
  startBar: firstBarIndex + 1,
  endBar: firstBarIndex + barCount,
});

export const isSameLoop = (loop, otherLoop) =>
  loop?.startBar === otherLoop?.startBar && loop?.endBar === otherLoop?.endBar;
