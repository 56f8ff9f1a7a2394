/** Converts the markers of a figure to those of Fretboard. */
export const toBoardMarkers = (markers) =>
  markers.map((marker) => ({ ...marker, tone: marker.isRoot ? 'root' : 'note' }));

export const isSamePosition = (a, b) => a.string === b.string && a.fret === b.fret;

export const listFrets = (positions) => positions.map(({ fret }) => fret);
