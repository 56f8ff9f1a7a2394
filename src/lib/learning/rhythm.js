import { createRange } from '../numbers';

const MS_PER_MINUTE = 60000;
const ACTIONS = { x: 'play', D: 'down', U: 'up', '-': 'hold', '.': 'rest' };

// A cell lasts one eighth note.
export const METERS = {
  '2/4': { cellsPerBar: 4, cellsPerBeat: 2 },
  '3/4': { cellsPerBar: 6, cellsPerBeat: 2 },
  '4/4': { cellsPerBar: 8, cellsPerBeat: 2 },
  '6/8': { cellsPerBar: 6, cellsPerBeat: 3 },
};

export const isCompoundMeter = (timeSignature) => METERS[timeSignature].cellsPerBeat === 3;

export const getCellDurationMs = ({ timeSignature, bpm }) =>
  MS_PER_MINUTE / bpm / METERS[timeSignature].cellsPerBeat;

export const isOnset = ({ action }) => action !== 'hold' && action !== 'rest';

const removeSpaces = (pattern) => pattern.replace(/\s/g, '');

/** Returns true if `pattern` fills whole bars with known characters and has at least one onset. */
export function isValidPattern(pattern, timeSignature) {
  const characters = removeSpaces(pattern);
  return (
    /^[xDU.-]+$/.test(characters) &&
    /[xDU]/.test(characters) &&
    characters.length % METERS[timeSignature].cellsPerBar === 0
  );
}

function getCount(cellIndex, timeSignature) {
  if (isCompoundMeter(timeSignature)) return String(cellIndex + 1);
  return cellIndex % 2 === 0 ? String(cellIndex / 2 + 1) : '&';
}

/** Returns an array of `{ count, action, isBeat, atMs }` for each bar of `rhythm`. */
export function listRhythmBars(rhythm) {
  const { cellsPerBar, cellsPerBeat } = METERS[rhythm.timeSignature];
  const characters = removeSpaces(rhythm.pattern);
  const cellDurationMs = getCellDurationMs(rhythm);
  return createRange(0, characters.length / cellsPerBar - 1).map((barIndex) =>
    createRange(0, cellsPerBar - 1).map((cellIndex) => {
      const index = barIndex * cellsPerBar + cellIndex;
      return {
        count: getCount(cellIndex, rhythm.timeSignature),
        action: ACTIONS[characters[index]],
        isBeat: cellIndex % cellsPerBeat === 0,
        atMs: Math.round(index * cellDurationMs),
      };
    }),
  );
}

/** Returns the counts of the onsets, with silent beats in brackets: "1 2 & (3) & 4 | 1 (2) 3 (4)". */
export const formatCounts = (rhythm) =>
  listRhythmBars(rhythm)
    .map((cells) =>
      cells
        .filter((cell) => cell.isBeat || isOnset(cell))
        .map((cell) => (isOnset(cell) ? cell.count : `(${cell.count})`))
        .join(' '),
    )
    .join(' | ');
