import { parseDirective } from '../chart/parse/directives';
import { parseChordPro } from '../chart/parse/parseChordPro';

const isBarsDirective = (textLine) => parseDirective(textLine.trim())?.name === 'x_bars';

/**
 * Returns the text of `song` with the `{x_bars}` directives of some lyric lines replaced.
 * `barCountsBySourceIndex` maps a line's index in the text to its bar count, or to null to remove
 * its directive. Every other line is unchanged.
 */
export function writeBarDirectives(song, barCountsBySourceIndex) {
  const entries = parseChordPro(song).entries.filter(({ content }) => content);
  const typesBySourceIndex = new Map(entries.map(({ sourceIndex, type }) => [sourceIndex, type]));
  const textLines = song.chordPro.split('\n');
  const removedIndexes = new Set();
  // A directive applies to the next lyric line, even across labels, comments and blank lines.
  let directiveIndexes = [];

  const writtenLines = textLines.map((textLine, sourceIndex) => {
    const type = typesBySourceIndex.get(sourceIndex);
    if (!type && isBarsDirective(textLine)) directiveIndexes.push(sourceIndex);
    if (type !== 'lyric') return textLine;
    const barCount = barCountsBySourceIndex.get(sourceIndex);
    if (barCount !== undefined) directiveIndexes.forEach((index) => removedIndexes.add(index));
    directiveIndexes = [];
    if (barCount === undefined || barCount === null) return textLine;
    return `{x_bars: ${barCount}}${textLine.endsWith('\r') ? '\r\n' : '\n'}${textLine}`;
  });
  return writtenLines.filter((_, index) => !removedIndexes.has(index)).join('\n');
}
