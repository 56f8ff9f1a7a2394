import { MAX_TITLE_LENGTH } from '../../../constants/limits';
import { DEFAULT_KEY, DEFAULT_TIME_SIGNATURE } from '../../../constants/music';
import { buildChart } from '../buildChart';
import { listChordSymbols } from '../chartChords';
import { assertSongTextSize } from '../chartLimits';
import { parseSongFile } from '../songFile';
import { classifyLines } from './classifyLines';
import { convertLines } from './convertLines';
import { readHeader } from './readHeader';
import { resolveKey } from './resolveKey';

const EXPORTED_FIELD_NAMES = ['title', 'key', 'time', 'capo'];
const UNTITLED = 'Untitled';
const MAX_LYRIC_TITLE_WORD_COUNT = 6;

function getFallbackTitle(chart, fileTitle) {
  const firstLyric = chart.lines.find(({ type, text }) => type === 'lyric' && text.trim())?.text;
  const lyricTitle = firstLyric?.trim().split(/\s+/).slice(0, MAX_LYRIC_TITLE_WORD_COUNT).join(' ');
  const title = (fileTitle || lyricTitle || '').slice(0, MAX_TITLE_LENGTH);
  return title.replace(/[\s,;:.]+$/, '').trim() || UNTITLED;
}

function readSettings(fields, chart, areChordsSounding) {
  // x_capo and x_transpose mark a file written by Strumcue, whose {key} and {capo} are exact.
  if ('x_capo' in fields && 'x_transpose' in fields && fields.key) {
    return {
      originalKey: fields.key,
      writtenCapo: fields.capo ?? 0,
      capo: fields.x_capo,
      transpose: fields.x_transpose,
    };
  }
  const capo = fields.capo ?? 0;
  const symbols = listChordSymbols(chart);
  return {
    ...resolveKey({ symbols, statedKey: fields.key, capo, areChordsSounding }),
    capo,
    transpose: 0,
  };
}

/**
 * Converts the normalized text of one song. Returns its `draft`, the preview `rows` (see
 * convertLines) and `statedFields`, the names of the header fields that the text sets.
 * `fileTitle` is the title if the text has none. `lineOverrides` maps a source line
 * index to "chords" or "lyrics". Throws a UserFacingError if the song exceeds a limit.
 */
export function importSong(songText, { fileTitle = '', lineOverrides = {} } = {}) {
  const exportedDraft = parseSongFile(songText);
  if (exportedDraft) {
    buildChart(exportedDraft);
    const rows = exportedDraft.chordPro.split('\n').map((text) => ({ text, toggle: null }));
    return { draft: exportedDraft, rows, statedFields: EXPORTED_FIELD_NAMES };
  }

  assertSongTextSize(songText);
  const lines = classifyLines(songText, lineOverrides);
  const { fields, isOnSong } = readHeader(lines);
  const rows = convertLines(lines);
  const writtenDraft = {
    title: fields.title,
    artist: fields.artist ?? fields.subtitle ?? null,
    chordPro: rows.map((row) => row.text).join('\n'),
    originalKey: fields.key ?? DEFAULT_KEY,
    bpm: fields.tempo ?? null,
    timeSig: fields.time ?? DEFAULT_TIME_SIGNATURE,
    capo: 0,
    writtenCapo: 0,
    transpose: 0,
  };
  const chart = buildChart(writtenDraft);
  const title = fields.title ?? getFallbackTitle(chart, fileTitle);
  return {
    draft: { ...writtenDraft, ...readSettings(fields, chart, isOnSong), title },
    rows,
    statedFields: Object.keys(fields),
  };
}
