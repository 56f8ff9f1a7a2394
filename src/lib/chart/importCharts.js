import { importSong } from './import/importSong';
import { splitSongTexts } from './import/normalizeText';

/**
 * Returns a song draft for each song in `text`: ChordPro, OnSong or chords over lyrics, detected
 * from the content. `fileTitle` titles a song that names none. Throws a UserFacingError for text
 * that is empty, binary or past a limit.
 */
export function importCharts(text, { fileTitle } = {}) {
  return splitSongTexts(text).map((songText) => importSong(songText, { fileTitle }).draft);
}
