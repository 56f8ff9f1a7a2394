import {
  BYTES_PER_KILOBYTE,
  MAX_PLAYED_BAR_COUNT,
  MAX_PLAYED_LINE_COUNT,
  MAX_REPEAT_COUNT,
  MAX_SONG_TEXT_BYTES,
} from '../../constants/limits';
import { UserFacingError } from '../errors';
import { formatNumber } from '../format';

// UTF-8 needs one to three bytes for each UTF-16 code unit.
const MAX_BYTES_PER_CODE_UNIT = 3;

export function isSongTextWithinLimit(text) {
  if (text.length * MAX_BYTES_PER_CODE_UNIT <= MAX_SONG_TEXT_BYTES) return true;
  if (text.length > MAX_SONG_TEXT_BYTES) return false;
  return new TextEncoder().encode(text).length <= MAX_SONG_TEXT_BYTES;
}

export function assertSongTextSize(text) {
  if (isSongTextWithinLimit(text)) return;
  throw new UserFacingError(
    'song-too-large',
    `This song is too long. One song can hold up to ${MAX_SONG_TEXT_BYTES / BYTES_PER_KILOBYTE} KB of text.`,
  );
}

export function assertRepeatCount(repeatCount) {
  if (repeatCount <= MAX_REPEAT_COUNT) return;
  throw new UserFacingError(
    'repeat-count-too-large',
    `This song repeats a part ${formatNumber(repeatCount)} times. A part can repeat up to ${MAX_REPEAT_COUNT} times.`,
  );
}

export function assertPlayedLineCount(lineCount) {
  if (lineCount <= MAX_PLAYED_LINE_COUNT) return;
  throw new UserFacingError(
    'too-many-lines',
    `With its repeats, this song is longer than ${formatNumber(MAX_PLAYED_LINE_COUNT)} lines.`,
  );
}

export function assertPlayedBarCount(barCount) {
  if (barCount <= MAX_PLAYED_BAR_COUNT) return;
  throw new UserFacingError(
    'too-many-bars',
    `With its repeats, this song is longer than ${formatNumber(MAX_PLAYED_BAR_COUNT)} bars.`,
  );
}
