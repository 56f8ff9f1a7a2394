import { MAX_SONGS_PER_FILE } from '../../../constants/limits';
import { createBinaryFileError, UserFacingError } from '../../errors';
import { formatNumber } from '../../format';

const LINE_BREAK_PATTERN = /\r\r\n|\r\n?|[\f\v\u0085\u2028\u2029]/g;
// U+001A is the end-of-file marker of DOS editors.
const INVISIBLE_PATTERN = /[\ufeff\u200b\u2060\u001a]/g;
const SPACE_PATTERN = /[\u00a0\u2000-\u200a\u202f]/g;
const CONTROL_CHARACTER_PATTERN = /[\0-\x08\x0e-\x19]/g;
const NEW_SONG_PATTERN = /^[ \t]*\{ *(?:new_song|ns)(?:[ :][^}\n]*)?\}[ \t]*$/im;

/** Converts line endings to "\n", removes invisible characters and composes accents (NFC). */
export function normalizeText(text) {
  return text
    .replace(LINE_BREAK_PATTERN, '\n')
    .replace(INVISIBLE_PATTERN, '')
    .replace(CONTROL_CHARACTER_PATTERN, '')
    .replace(SPACE_PATTERN, ' ')
    .normalize('NFC');
}

export const hasSongBoundary = (text) => NEW_SONG_PATTERN.test(text);

/**
 * Normalizes `text` and splits it at `{new_song}`. Throws a UserFacingError if it is empty, binary
 * or holds more than MAX_SONGS_PER_FILE songs.
 */
export function splitSongTexts(text) {
  if (text.search(CONTROL_CHARACTER_PATTERN) >= 0) throw createBinaryFileError();
  const songTexts = normalizeText(text)
    .split(NEW_SONG_PATTERN)
    .filter((songText) => songText.trim());
  if (songTexts.length === 0) {
    throw new UserFacingError('empty-chart', 'This chord sheet is empty.');
  }
  if (songTexts.length > MAX_SONGS_PER_FILE) {
    throw new UserFacingError(
      'too-many-songs',
      `This file holds ${formatNumber(songTexts.length)} songs. One file can hold up to ${formatNumber(MAX_SONGS_PER_FILE)}.`,
    );
  }
  return songTexts;
}
