import { convertChordLine, mergeChords } from '../chart/import/mergeChords';

const PARAGRAPH_GAP_EM = 0.45;
const MAX_CHORD_PITCH_EM = 3;
const MAX_INDENT_EM = 6;
// Consonants that start a word belong to the syllable under the chord.
const ONSET_PATTERN = /(?:^| )([bcdfghjklmnpqrstvwxz]{1,2})$/i;
const COPYRIGHT_PATTERN = /^(?:©|\(c\) ?\d{4}|copyright\b|CCLI (?:song|licen[cs]e)\b)/i;

// The lower quartile ignores the larger distances between paragraphs.
function getUsualPitch(lines) {
  const pitches = lines
    .map(({ pitch }) => pitch)
    .filter((pitch) => pitch !== null)
    .sort((a, b) => a - b);
  return pitches[Math.floor(pitches.length / 4)] ?? Infinity;
}

function findNearestColumn({ text, offsets, endX, fontSize }, x) {
  if (x > endX + fontSize / 4) return text.length + 1;
  const boundaries = [...offsets, endX];
  const column = boundaries.reduce(
    (best, offset, index) => (Math.abs(offset - x) < Math.abs(boundaries[best] - x) ? index : best),
    0,
  );
  if (text[column] === ' ') return column + 1;
  return column - (ONSET_PATTERN.exec(text.slice(0, column))?.[1].length ?? 0);
}

function mergeLinesByPosition(chordLine, lyricLine) {
  // A column break can separate the chords from their lyric.
  const blockDistance = lyricLine.blockX - chordLine.blockX;
  const shiftX = Math.abs(blockDistance) > MAX_INDENT_EM * lyricLine.fontSize ? blockDistance : 0;
  const words = chordLine.words.map(({ text, column }) => ({
    text,
    column: findNearestColumn(lyricLine, chordLine.offsets[column] + shiftX),
  }));
  return mergeChords(words, lyricLine.text);
}

// Returns `{ line, lyricLine }` for each printed row; `lyricLine` is set below a chord line.
function pairLines(lines) {
  const isBelowChords = (line, index) =>
    line.kind === 'lyrics' && lines[index - 1]?.kind === 'chords';
  const usualPitch = getUsualPitch(lines.filter(isBelowChords));
  const pairs = [];
  lines.forEach((line, index) => {
    const maxPitch = Math.min(
      usualPitch + PARAGRAPH_GAP_EM * line.fontSize,
      MAX_CHORD_PITCH_EM * line.fontSize,
    );
    const isPaired =
      isBelowChords(line, index) &&
      (line.pitch ?? 0) <= maxPitch &&
      !COPYRIGHT_PATTERN.test(line.text);
    if (isPaired) pairs.at(-1).lyricLine = line;
    else pairs.push({ line, lyricLine: null });
  });
  return pairs;
}

function formatPair({ line, lyricLine }) {
  if (line.kind === 'chords')
    return lyricLine ? mergeLinesByPosition(line, lyricLine) : convertChordLine(line.words);
  if (COPYRIGHT_PATTERN.test(line.text)) return `{copyright: ${line.text}}`;
  // ChordPro reads "#" in the first column as a remark.
  return line.text.startsWith('#') ? ` ${line.text}` : line.text;
}

/** Converts the result of createLines to ChordPro lines, with each chord at its x position. */
export function formatLines(lines) {
  const pairs = pairLines(lines);
  const firstLines = pairs.map(({ line }) => line);
  const chordPitch = getUsualPitch(firstLines.filter(({ kind }) => kind === 'chords'));
  const textPitch = Math.min(
    getUsualPitch(firstLines.filter(({ kind }) => kind !== 'chords')),
    chordPitch,
  );
  return pairs.flatMap((pair, index) => {
    const { kind, pitch, fontSize, marginLabel, label } = pair.line;
    const usualPitch = kind === 'chords' ? chordPitch : textPitch;
    const startsParagraph =
      pitch > usualPitch + PARAGRAPH_GAP_EM * fontSize && firstLines[index - 1].kind !== 'heading';
    const labels = [marginLabel, kind === 'chords' && label, pair.lyricLine?.marginLabel].filter(
      Boolean,
    );
    return [...(startsParagraph ? [''] : []), ...labels, formatPair(pair)];
  });
}
