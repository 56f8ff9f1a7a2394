import { convertOpenSong, isXmlText } from '../opensong/convertOpenSong';
import { importSong } from './import/importSong';
import { splitSongTexts } from './import/normalizeText';

/** Returns the text of each song in `text`, in a format that importSong reads. */
export const listSongTexts = (text) =>
  splitSongTexts(isXmlText(text) ? convertOpenSong(text) : text);

/**
 * Returns a song draft for each song in `text`: ChordPro, OnSong, OpenSong or chords over lyrics,
 * detected from the content. `fileTitle` titles a song that names none. Throws a UserFacingError
 * for text that is empty, binary or past a limit.
 */
export function importCharts(text, { fileTitle } = {}) {
  return listSongTexts(text).map((songText) => importSong(songText, { fileTitle }).draft);
}
