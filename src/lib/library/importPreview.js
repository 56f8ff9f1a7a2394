import { importSong } from '../chart/import/importSong';
import { splitSongTexts } from '../chart/import/normalizeText';
import { parseDirective } from '../chart/parse/directives';
import { parseHeadingLine } from '../chart/parse/headings';
import { captureUserError, UserFacingError } from '../errors';
import { getAmbiguousCodePage } from '../files/codePages';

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

function convertText({ text, fileTitle, lineOverrides }) {
  const songTexts = splitSongTexts(text);
  if (songTexts.length > 1) {
    throw new UserFacingError(
      'several-songs',
      'Remove the {new_song} line: this page holds one song.',
    );
  }
  return importSong(songTexts[0], { fileTitle, lineOverrides });
}

function addConversion(item, getConversion) {
  const { value, error } = captureUserError(getConversion);
  return {
    ...item,
    draft: value && { ...value.draft, ...item.details },
    rows: value?.rows ?? [],
    error,
  };
}

/**
 * Converts `{ id, sourceName, text, fileTitle }`, with the text of one song from listSongTexts, to
 * an item that also holds its `draft` and `rows`, or its `error`. `lineOverrides` and `details`
 * hold the user's corrections to the lines and to the draft.
 */
export function createImportItem(source) {
  const item = { ...source, lineOverrides: {}, details: {} };
  return addConversion(item, () => importSong(item.text, item));
}

/** Returns `item` converted again with `changes` to its `text`, `lineOverrides` or `details`. */
export function updateImportItem(item, changes) {
  const changedItem = { ...item, ...changes };
  return addConversion(changedItem, () => convertText(changedItem));
}

/** Returns `item` with the source `text`. A changed text drops `lineOverrides`, whose indexes no longer apply. */
export function replaceItemText(item, text) {
  if (text === item.text) return item;
  const codePage = getAmbiguousCodePage(text, item.codePage);
  return updateImportItem(item, { text, codePage, lineOverrides: {} });
}

/** Returns the rows of `item` to preview, as `{ kind, text, toggle }`. */
export const listPreviewRows = (item) => item.rows.map(describeRow).filter(Boolean);
