import { BYTES_PER_MEGABYTE } from '../../constants/limits';
import { buildChart } from '../chart/buildChart';
import { importCharts } from '../chart/importCharts';
import { parseSongFile } from '../chart/songFile';
import { captureUserError, UserFacingError } from '../errors';
import { decodeText } from '../files/decodeText';
import { createDamagedExportError, createForeignZipError } from './archiveErrors';
import { findExportRoot } from './findExportRoot';
import { MANIFEST_PATH, parseManifest, parseSetlists, SETLISTS_PATH } from './manifest';
import { openZip } from './openZip';

const MAX_JSON_BYTES = 40 * BYTES_PER_MEGABYTE;
const REPLACEMENT_CHARACTER = '\ufffd';

const decodeUtf8 = (bytes) => new TextDecoder().decode(bytes);

function importEditedChart(bytes) {
  const drafts = importCharts(decodeText(bytes).text);
  if (drafts.length === 1) return drafts[0];
  throw new UserFacingError('several-songs', 'It holds more than one song. Add it through Import.');
}

// A file that is not as the app wrote it, in UTF-8 with the exact header, goes through the importer.
function parseChartFields(bytes) {
  const text = decodeUtf8(bytes);
  const fields =
    (!text.includes(REPLACEMENT_CHARACTER) && parseSongFile(text)) || importEditedChart(bytes);
  buildChart(fields);
  return fields;
}

async function readSong({ path, ...songFields }, entry) {
  const bytes = await entry.readBytes();
  const { value: chartFields, error } = captureUserError(() => parseChartFields(bytes));
  if (error)
    throw new UserFacingError(error.code, `“${path}” could not be read. ${error.message}`, {
      cause: error,
    });
  return { ...songFields, ...chartFields, deleted: false };
}

/**
 * Reads and validates an export, except for the data of its audio. Resolves to the manifest's
 * `{ exportedAt, scope, part, records }` with `{ songs, setlists, audioEntriesByTrackId }`.
 * `createTracker(totalAmount)` returns a function as createProgressTracker does.
 */
export async function readArchive(file, createTracker) {
  const entries = await openZip(file);
  const refusedEntry = entries.find(({ error }) => error);
  if (refusedEntry) throw refusedEntry.error;

  const rootPath = findExportRoot(entries) ?? '';
  const entriesByPath = new Map(entries.map((entry) => [entry.path, entry]));
  if (!entriesByPath.has(rootPath + MANIFEST_PATH)) throw createForeignZipError();
  function getEntry(path) {
    const entry = entriesByPath.get(rootPath + path);
    if (!entry) throw createDamagedExportError(path);
    return entry;
  }
  const readJsonText = async (path) => decodeUtf8(await getEntry(path).readBytes(MAX_JSON_BYTES));

  const { exportedAt, scope, part, records, ...manifest } = parseManifest(
    await readJsonText(MANIFEST_PATH),
  );
  const setlists = parseSetlists(await readJsonText(SETLISTS_PATH));
  const audioEntriesByTrackId = new Map(manifest.audio.map(({ id, path }) => [id, getEntry(path)]));
  const advanceProgress = createTracker(manifest.songs.length);
  const songs = [];
  for (const manifestSong of manifest.songs) {
    songs.push(await readSong(manifestSong, getEntry(manifestSong.path)));
    await advanceProgress(1);
  }
  return { exportedAt, scope, part, records, songs, setlists, audioEntriesByTrackId };
}
