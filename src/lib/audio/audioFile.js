import { MAX_AUDIO_FILE_BYTES } from '../../constants/audio';
import { BYTES_PER_MEGABYTE } from '../../constants/limits';
import { UserFacingError } from '../errors';

const HEADER_LENGTH = 12;
const FORMAT_NAMES = 'MP3, M4A, WAV or FLAC';

// 11 sync bits, then layer III. AAC in ADTS has the same sync bits with layer 0.
const isMp3Frame = (header) => header[0] === 0xff && (header[1] & 0xe6) === 0xe2;

function detectExtension(header, fileName) {
  const text = String.fromCharCode(...header);
  if (text.startsWith('RIFF') && text.slice(8) === 'WAVE') return 'wav';
  if (text.startsWith('fLaC')) return 'flac';
  if (text.slice(4, 8) === 'ftyp') return 'm4a';
  // An ID3 tag can also precede a FLAC stream.
  if (text.startsWith('ID3')) return /\.flac$/i.test(fileName) ? 'flac' : 'mp3';
  return isMp3Frame(header) ? 'mp3' : null;
}

/**
 * Resolves to the extension that matches the content of `file`, because the native decoder is
 * selected by extension. Rejects with a UserFacingError if `file` is too large or not audio.
 */
export async function readAudioExtension(file) {
  if (file.size > MAX_AUDIO_FILE_BYTES)
    throw new UserFacingError(
      'audio-too-large',
      `This file is too large. A track can be up to ${MAX_AUDIO_FILE_BYTES / BYTES_PER_MEGABYTE} MB.`,
    );
  const extension = detectExtension(await file.readRange(0, HEADER_LENGTH), file.name);
  if (!extension)
    throw new UserFacingError(
      'not-audio',
      `This is not an audio file that Strumcue can play. Choose an ${FORMAT_NAMES} file.`,
    );
  return extension;
}

export const createCorruptAudioError = (cause) =>
  new UserFacingError(
    'corrupt-audio',
    'This audio file is damaged and can’t be played. Try another copy of it.',
    { cause },
  );

export const createTrackWriteError = (cause) =>
  new UserFacingError(
    'write-failed',
    'The track could not be saved. Your device may be out of storage space.',
    { cause },
  );
