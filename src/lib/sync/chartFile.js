import { z } from 'zod';
import { isSongTextWithinLimit } from '../chart/chartLimits';
import { importCharts } from '../chart/importCharts';
import { formatSongFile, parseSongFile } from '../chart/songFile';
import { captureUserError } from '../errors';
import { chartFieldsSchema } from '../library/songSchema';
import { FORMAT_VERSION, getDocumentKey } from './documents';
import { hashText, hashValue } from './hashText';
import { parseJson } from './parseJson';
import { createPart, getPartVersion, partVersionSchema } from './parts';

// A ChordPro comment, which other apps ignore.
const STAMP_PREFIX = '# strumcue-sync ';
const REPLACEMENT_CHARACTER = '\ufffd';

const stampSchema = partVersionSchema.extend({ id: z.string(), checksum: z.string() });

/** Returns a standard `.cho` file, then a stamp line with its version and its checksum. */
export function formatChartFile(songId, part) {
  const body = formatSongFile(part.value);
  const stamp = {
    formatVersion: FORMAT_VERSION,
    id: songId,
    ...getPartVersion(part),
    checksum: hashText(body),
  };
  return `${body}${STAMP_PREFIX}${JSON.stringify(stamp)}\n`;
}

function splitStamp(text) {
  const lines = text.split('\n');
  const stampIndex = lines.map((line) => line.startsWith(STAMP_PREFIX)).lastIndexOf(true);
  if (stampIndex < 0) return { body: text, stampJson: null };
  const [stampLine] = lines.splice(stampIndex, 1);
  return { body: lines.join('\n'), stampJson: parseJson(stampLine.slice(STAMP_PREFIX.length)) };
}

// Saving a file with a byte order mark or Windows line endings is not an edit.
function findUneditedBody(body, checksum) {
  const candidates = [body, body.replace(/^\ufeff/, '').replaceAll('\r\n', '\n')];
  return candidates.find((candidate) => hashText(candidate) === checksum);
}

function importEditedChart(body) {
  if (body.includes(REPLACEMENT_CHARACTER)) return null;
  const { value: drafts } = captureUserError(() => importCharts(body));
  if (drafts?.length !== 1 || !isSongTextWithinLimit(drafts[0].chordPro)) return null;
  return chartFieldsSchema.safeParse(drafts[0]).data ?? null;
}

// Every device derives the same part from the same file. Saves of one file from one base share
// an author and are ordered by the drive's clock, so that the later save replaces the earlier one.
function createEditedPart(value, stamp, file) {
  // Without a stamp the base is unknown: a time of 0 makes the edit the conflict copy.
  if (!stamp)
    return createPart(undefined, { value, author: `file-${hashValue(value)}`, editedAt: 0 });
  const author = `file-${hashValue([file.id, stamp.author, stamp.counter])}`;
  return createPart(stamp, { value, author, editedAt: file.modifiedAt, counter: file.modifiedAt });
}

/**
 * Returns `{ kind, recordId, parts, isEdited }` for the `.cho` `file`, or `{ problem }`. `isEdited`
 * is true if another program changed it. `knownSongId` is the song of `file.key`, or null.
 */
export function parseChartFile(text, file, knownSongId) {
  const { body, stampJson } = splitStamp(text);
  if (stampJson?.formatVersion > FORMAT_VERSION) return { problem: 'newer-format' };
  const { data } = stampSchema.safeParse(stampJson);
  const stamp = data && getDocumentKey('song', data.id) === file.key ? data : undefined;
  const recordId = stamp?.id ?? knownSongId;
  if (recordId === null || getDocumentKey('song', recordId) !== file.key)
    return { problem: 'foreign-file' };

  const uneditedBody = stamp && findUneditedBody(body, stamp.checksum);
  if (uneditedBody) {
    const value = parseSongFile(uneditedBody);
    if (!value) return { problem: 'unreadable-chart' };
    const content = { ...getPartVersion(stamp), hash: hashValue(value), value };
    return { kind: 'song', recordId, parts: { content }, isEdited: false };
  }
  const value = importEditedChart(body);
  if (!value) return { problem: 'unreadable-chart' };
  return {
    kind: 'song',
    recordId,
    parts: { content: createEditedPart(value, stamp, file) },
    isEdited: true,
  };
}
