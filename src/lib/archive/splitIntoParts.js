import { BYTES_PER_MEGABYTE } from '../../constants/limits';
import { MAX_BUFFERED_BYTES, MAX_ZIP_ENTRY_COUNT, MAX_ZIP_FILE_BYTES } from './zip/zipLimits';

// Room for the two JSON files and for the zip headers of MAX_ZIP_ENTRY_COUNT entries.
const RESERVED_BYTES = 96 * BYTES_PER_MEGABYTE;
const JSON_ENTRY_COUNT = 2;

/** A part within these limits can be written by JSZip and read back by openZip. */
const PART_LIMITS = {
  byteCount: MAX_ZIP_FILE_BYTES - RESERVED_BYTES,
  textByteCount: MAX_BUFFERED_BYTES - RESERVED_BYTES,
  entryCount: MAX_ZIP_ENTRY_COUNT - JSON_ENTRY_COUNT,
};

const createPart = () => ({
  songFiles: [],
  audioFiles: new Set(),
  usage: { byteCount: 0, textByteCount: 0, entryCount: 0 },
});

function getUsageWith({ usage, audioFiles }, { size, audioFile }) {
  const addedAudio = audioFiles.has(audioFile) ? null : audioFile;
  return {
    byteCount: usage.byteCount + size + (addedAudio?.size ?? 0),
    textByteCount: usage.textByteCount + size,
    entryCount: usage.entryCount + (addedAudio ? 2 : 1),
  };
}

const isWithinLimits = (usage) =>
  Object.keys(PART_LIMITS).every((name) => usage[name] <= PART_LIMITS[name]);

/**
 * Distributes `songFiles` of `{ size, audioFile }` over one or more `{ songFiles, audioFiles }`. A
 * song is always in the same part as its audio, so that the parts can be restored in any order.
 */
export function splitIntoParts(songFiles) {
  const parts = [createPart()];
  for (const songFile of songFiles) {
    if (!isWithinLimits(getUsageWith(parts.at(-1), songFile))) parts.push(createPart());
    const part = parts.at(-1);
    part.usage = getUsageWith(part, songFile);
    part.songFiles.push(songFile);
    if (songFile.audioFile) part.audioFiles.add(songFile.audioFile);
  }
  return parts.map((part) => ({
    songFiles: part.songFiles,
    audioFiles: Array.from(part.audioFiles),
  }));
}
