import { buildChart } from '../chart/buildChart';
import { captureUserError } from '../errors';
import { hashText } from '../sync/hashText';

/** Returns the song draft that shows the chords, key and capo that the owner of `arrangement` saw. */
export const createSongDraft = ({ title, artist, chordPro, key, capo, bpm, timeSig }) => ({
  title,
  artist,
  chordPro,
  originalKey: key,
  bpm,
  timeSig,
  capo,
  writtenCapo: capo,
  transpose: 0,
});

/** Returns `{ value, error }`: the chart of `arrangement`, or the limit that it exceeds. */
export const buildArrangementChart = (arrangement) =>
  captureUserError(() => buildChart(createSongDraft(arrangement)));

/** Returns the song with the title and the text of `arrangement`, or undefined. */
export const findLibraryCopy = (songs, { title, chordPro }) =>
  songs.find((song) => song.title === title && song.chordPro === chordPro);

/** Returns an id in UUID form that is the same whenever, and from whichever device, the song is shared. */
export function getArrangementId(ownerId, songId) {
  const digits = hashText(`${ownerId}/${songId}`) + hashText(`${songId}/${ownerId}`);
  return digits.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}
