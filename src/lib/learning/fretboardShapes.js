import { getMidiNote, listPositions } from './fretboard';

const MAX_SAME_STRING_SEMITONES = 2;
const MAX_ADJACENT_STRING_SEMITONES = 7;

function getStringDistance(semitoneCount) {
  if (semitoneCount <= MAX_SAME_STRING_SEMITONES) return 0;
  return semitoneCount <= MAX_ADJACENT_STRING_SEMITONES ? 1 : 2;
}

/**
 * Returns each `{ start, end }` of the usual shape of an ascending interval that starts on one of
 * `strings` and fits in frets 0 to `maxFret`.
 */
export function listIntervalShapes(semitoneCount, strings, maxFret) {
  const stringDistance = getStringDistance(semitoneCount);
  return listPositions(strings, maxFret)
    .filter(({ string }) => string > stringDistance)
    .map((start) => {
      const string = start.string - stringDistance;
      const fret = getMidiNote(start) + semitoneCount - getMidiNote({ string, fret: 0 });
      return { start, end: { string, fret } };
    })
    .filter(({ end }) => end.fret >= 0 && end.fret <= maxFret);
}

/** Returns a fretboard figure with the labels 1 and 2 on the positions of `shape`. */
export const createShapeFigure = ({ start, end }) => ({
  kind: 'fretboard',
  markers: [
    { ...start, label: '1', isRoot: true },
    { ...end, label: '2' },
  ],
});
