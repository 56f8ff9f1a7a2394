import { importSong } from '../chart/import/importSong';
import { splitSongTexts } from '../chart/import/normalizeText';
import { parseDirective } from '../chart/parse/directives';
import { parseHeadingLine } from '../chart/parse/headings';
import { captureUserError, UserFacingError } from '../errors';

// Directives that change only how a chart is printed, or that close a block, are not previewed.
const PREVIEWED_DIRECTIVE_NAMES = ['comment', 'chorus', 'key', 'tempo', 'time', 'transpose'];

function describeRow({ text, toggle }) {
  const trimmedText = text.trim();
  if (toggle) return { kind: 'line', text, toggle };
  if (!trimmedText || text.startsWith('#')) return null;
  const directive = parseDirective(trimmedText);
  if (!directive) {
    const heading = parseHeadingLine(trimmedText);
    return heading ? { kind: 'heading', text: heading.label } : { kind: 'line', text, toggle };
  }
  const { name, value, opens } = directive;
  if (opens || name === 'chorus') return { kind: 'heading', text: value || opens || name };
  if (!PREVIEWED_DIRECTIVE_NAMES.includes(name)) return null;
  return { kind: 'note', text: name === 'comment' ? value : `${name} ${value}` };
}

/**
 * Returns one item for each song in `text`. `lineOverrides` and `details` hold the user's
 * corrections to the lines and to the draft. Throws a UserFacingError as splitSongTexts does.
 */
export function createImportItems(text, fileTitle = '') {
  const songTexts = splitSongTexts(text);
  // A single song past a limit is refused here, since there would be nothing to preview.
  if (songTexts.length === 1) convertItem({ text: songTexts[0] });
  return songTexts.map((songText) => ({
    text: songText,
    fileTitle: songTexts.length === 1 ? fileTitle : '',
    lineOverrides: {},
    details: {},
  }));
}

function convertItem({ text, fileTitle, lineOverrides }) {
  const songTexts = splitSongTexts(text);
  if (songTexts.length > 1)
    throw new UserFacingError(
      'several-songs',
      'Remove the {new_song} line: this page holds one song.',
    );
  return importSong(songTexts[0], { fileTitle, lineOverrides });
}

/** Converts an item of createImportItems to `{ draft, rows, error }`. */
export function createImportPreview(item) {
  const { value, error } = captureUserError(() => convertItem(item));
  if (error) return { draft: null, rows: [], error };
  return {
    draft: { ...value.draft, ...item.details },
    rows: value.rows.map(describeRow).filter(Boolean),
    error: null,
  };
}
