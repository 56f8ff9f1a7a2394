/** Converts the markers of a figure to those of Fretboard. */
export const createBoardMarkers = (markers) =>
  markers.map((marker) => ({ ...marker, tone: marker.isRoot ? 'root' : 'note' }));

export const isSamePosition = (a, b) => a.string === b.string && a.fret === b.fret;

/** Returns the frets of `positions` in ascending order. */
export const listFrets = (positions) => positions.map(({ fret }) => fret).sort((a, b) => a - b);
