/** Returns `{ label, firstBarIndex }` of each section of `chart` that has bars. */
export function listJumpSections({ sections }) {
  return sections
    .filter(({ barCount }) => barCount > 0)
    .map(({ label, firstBarIndex }, index) => ({
      label: label ?? (index === 0 ? 'Start' : `Part ${index + 1}`),
      firstBarIndex,
    }));
}

// A repeated line starts again when its cell index does not increase.
function isLineStart(bars, barIndex) {
  const [previous, bar] = [bars[barIndex - 1], bars[barIndex]];
  return !previous || previous.lineIndex !== bar.lineIndex || bar.cellIndex <= previous.cellIndex;
}

function findLineStart(bars, barIndex) {
  let index = barIndex;
  while (index > 0 && !isLineStart(bars, index)) index -= 1;
  return index;
}

function findNextLine({ bars }, barIndex) {
  for (let index = barIndex + 1; index < bars.length; index += 1)
    if (isLineStart(bars, index)) return index;
  return null;
}

function findPreviousLine({ bars }, barIndex) {
  if (barIndex === 0) return null;
  return findLineStart(bars, Math.max(findLineStart(bars, barIndex) - 1, 0));
}

// The last section is stepped through by lines, so that its end can be reached.
function findNextSection(chart, barIndex) {
  const section = listJumpSections(chart).find(({ firstBarIndex }) => firstBarIndex > barIndex);
  return section?.firstBarIndex ?? findNextLine(chart, barIndex);
}

// From a section's first line this is the section before; from a later line it is the same section.
function findPreviousSection(chart, barIndex) {
  if (barIndex === 0) return null;
  const lineStartIndex = findLineStart(chart.bars, barIndex);
  return (
    listJumpSections(chart).findLast(({ firstBarIndex }) => firstBarIndex < lineStartIndex)
      ?.firstBarIndex ?? 0
  );
}

const JUMPS = {
  nextLine: { findBarIndex: findNextLine, direction: 'next' },
  previousLine: { findBarIndex: findPreviousLine, direction: 'previous' },
  nextSection: { findBarIndex: findNextSection, direction: 'next' },
  previousSection: { findBarIndex: findPreviousSection, direction: 'previous' },
  nextSong: { findBarIndex: () => null, direction: 'next' },
  previousSong: { findBarIndex: () => null, direction: 'previous' },
};

/**
 * Returns the command for a key of PEDAL_ACTIONS: `{ type: 'togglePlayback' }`,
 * `{ type: 'seek', barIndex }`, or `{ type: 'changeSong', direction }` past an end of the chart.
 */
export function getPedalCommand(action, { chart, barIndex, hasEnded }) {
  if (action === 'togglePlayback')
    return hasEnded || chart.bars.length === 0
      ? { type: 'changeSong', direction: 'next' }
      : { type: action };
  const { findBarIndex, direction } = JUMPS[action];
  const targetIndex = findBarIndex(chart, barIndex);
  return targetIndex === null
    ? { type: 'changeSong', direction }
    : { type: 'seek', barIndex: targetIndex };
}
