import { diffArrays } from 'diff';
import { formatSignedNumber } from '../format';

// Bounds the diff's quadratic cost. Beyond it, the two inputs count as one change.
const MAX_EDIT_LENGTH = 400;
const TOKEN_PATTERN = /\[[^[\]\n]*\]|\s+|[^\s[]+|\[/g;
const CONFLICT_SUFFIX_PATTERN = / \(conflict\)$/;

const formatCapo = (fret) => (fret === 0 ? 'None' : `Fret ${fret}`);

const FIELD_FORMATTERS = {
  Title: (song) => song.title.replace(CONFLICT_SUFFIX_PATTERN, ''),
  Artist: (song) => song.artist ?? 'None',
  Key: (song) => song.originalKey,
  Transpose: (song) => formatSignedNumber(song.transpose),
  Capo: (song) => formatCapo(song.capo),
  'Written for capo': (song) => formatCapo(song.writtenCapo),
  Tempo: (song) => (song.bpm === null ? 'None' : `${song.bpm} BPM`),
  Time: (song) => song.timeSig,
};

function diffItems(originalItems, copyItems) {
  return (
    diffArrays(originalItems, copyItems, { maxEditLength: MAX_EDIT_LENGTH }) ?? [
      { removed: true, value: originalItems },
      { added: true, value: copyItems },
    ]
  );
}

/** Returns each side as `[{ text, isChanged }]`, or null for a side without lines. A chord is one token. */
function compareWords(originalLines, copyLines) {
  const splitTokens = (lines) => lines.join('\n').match(TOKEN_PATTERN) ?? [];
  const parts = diffItems(splitTokens(originalLines), splitTokens(copyLines));
  const createSegments = (sideParts) =>
    sideParts.map((part) => ({
      text: part.value.join(''),
      isChanged: Boolean(part.added || part.removed),
    }));
  return {
    original: originalLines.length > 0 ? createSegments(parts.filter((part) => !part.added)) : null,
    copy: copyLines.length > 0 ? createSegments(parts.filter((part) => !part.removed)) : null,
  };
}

function compareLines(originalText, copyText) {
  const hunks = [];
  let lineNumber = 1;
  let openHunk = null;
  for (const { added, removed, value } of diffItems(
    originalText.split('\n'),
    copyText.split('\n'),
  )) {
    if (added || removed) {
      if (!openHunk) {
        openHunk = { lineNumber, originalLines: [], copyLines: [] };
        hunks.push(openHunk);
      }
      openHunk[added ? 'copyLines' : 'originalLines'] = value;
    } else {
      openHunk = null;
    }
    if (!added) lineNumber += value.length;
  }
  return hunks.map((hunk) => ({
    lineNumber: hunk.lineNumber,
    ...compareWords(hunk.originalLines, hunk.copyLines),
  }));
}

/**
 * Compares the two songs of a conflict. `fields` is `[{ label, original, copy }]` for the details that
 * differ, and `hunks` is `[{ lineNumber, original, copy }]` for each run of differing chart lines.
 */
export function compareVersions(original, copy) {
  const fields = Object.entries(FIELD_FORMATTERS)
    .map(([label, formatField]) => ({
      label,
      original: formatField(original),
      copy: formatField(copy),
    }))
    .filter((field) => field.original !== field.copy);
  return { fields, hunks: compareLines(original.chordPro, copy.chordPro) };
}
