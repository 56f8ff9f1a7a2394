import { convertChordLine, mergeChords } from './mergeChords';

const createRow = (text, toggle = null) => ({ text, toggle });

const createToggle = ({ index, kind, isUncertain }) => ({ lineIndex: index, kind, isUncertain });

function convertChordRows(line, lyricLine) {
  const labelRows = line.label ? [createRow(line.label)] : [];
  if (!lyricLine)
    return [...labelRows, createRow(convertChordLine(line.words), createToggle(line))];
  const toggle = createToggle(lyricLine.isUncertain ? lyricLine : line);
  return [...labelRows, createRow(mergeChords(line.words, lyricLine.text), toggle)];
}

function convertTabRows(lines, index) {
  return [
    ...(lines[index - 1]?.kind === 'tab' ? [] : ['{start_of_tab}']),
    lines[index].text,
    ...(lines[index + 1]?.kind === 'tab' ? [] : ['{end_of_tab}']),
  ].map((text) => createRow(text));
}

function trimBlankRows(rows) {
  const firstIndex = rows.findIndex(({ text }) => text);
  return firstIndex < 0 ? [] : rows.slice(firstIndex, rows.findLastIndex(({ text }) => text) + 1);
}

/**
 * Converts classified lines to ChordPro rows of `{ text, toggle }`. `toggle` is null, or names the
 * source line that the user can switch between chords and lyrics: `{ lineIndex, kind, isUncertain }`.
 */
export function convertLines(lines) {
  const rows = [];
  for (let index = 0; index < lines.length; index += 1) {
    const line = lines[index];
    if (line.kind === 'chords') {
      const hasLyric = lines[index + 1]?.kind === 'lyrics';
      if (hasLyric) index += 1;
      rows.push(...convertChordRows(line, hasLyric ? lines[index] : null));
    } else if (line.kind === 'tab') {
      rows.push(...convertTabRows(lines, index));
    } else if (line.kind === 'converted') {
      rows.push(...line.outputLines.map((text) => createRow(text)));
    } else if (line.kind === 'lyrics') {
      rows.push(createRow(line.text, createToggle(line)));
    } else {
      rows.push(createRow(line.kind === 'rule' ? '' : line.text));
    }
  }
  return trimBlankRows(rows);
}
