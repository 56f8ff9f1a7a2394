import { getTokenText } from '../chart/chartChords';
import { parseHeadingLine } from '../chart/parse/headings';
import { createChangeFormatter, formatSection, getSectionType } from './chordProParts';

// What the parser would read as markup, a directive, a remark, a label attribute or a line break.
const SPECIAL_CHARACTER_PATTERN = /[<{\\\n\r]|^#|=(?=["'])/g;
// A bar line needs brackets only beside a character that would extend it, as in ":|" or "|1".
const UNAMBIGUOUS_BAR_LINE_PATTERN = /(^|[^:|])\[\|\](?![:|.\d]|\[\|)/g;

const escapeText = (text) =>
  text.replace(
    SPECIAL_CHARACTER_PATTERN,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

const formatMark = ({ token }) =>
  token.kind === 'word' ? `[*${token.text}]` : `[${getTokenText(token)}]`;

function formatInlineChords({ text, marks }) {
  const pieces = marks.map(
    (mark, index) => formatMark(mark) + text.slice(mark.column, marks[index + 1]?.column),
  );
  const source = text ? text.slice(0, marks[0]?.column) + pieces.join('') : pieces.join(' ');
  return escapeText(source.trim().replace(UNAMBIGUOUS_BAR_LINE_PATTERN, '$1|'));
}

function formatComment(line) {
  const isLiteral =
    line.marks.length === 0 && (/[[|]/.test(line.text) || parseHeadingLine(line.text)?.isKnownType);
  return isLiteral
    ? `{start_of_textblock}\n${escapeText(line.text)}\n{end_of_textblock}`
    : `{comment: ${formatInlineChords(line)}}`;
}

function formatTabLine(lines, index) {
  const isFirst = lines[index - 1]?.type !== 'tab';
  const isLast = lines[index + 1]?.type !== 'tab';
  return [isFirst && '{start_of_tab}', lines[index].text, isLast && '{end_of_tab}'].filter(Boolean);
}

/**
 * Returns ChordPro with the displayed lines of `chart` (buildTimedChart) and nothing else. A line
 * states its bar count if its `timingSource` is among `statedSources`.
 */
export function formatWithLyrics(chart, song, statedSources) {
  const formatChanges = createChangeFormatter(chart, song);

  function formatLine(line, index, lines) {
    if (line.type === 'label') return [];
    if (line.type === 'tab') return formatTabLine(lines, index);
    if (line.type === 'comment') return formatComment(line);
    const barDirectives = statedSources.includes(line.timingSource)
      ? [`{x_bars: ${line.barCount}}`]
      : [];
    return [...formatChanges(line), ...barDirectives, formatInlineChords(line)];
  }

  return chart.sections
    .map((section, index) =>
      formatSection({
        type: getSectionType(section),
        label: section.label && escapeText(section.label),
        rows: chart.lines
          .slice(section.firstLineIndex, chart.sections[index + 1]?.firstLineIndex)
          .flatMap(formatLine),
      }),
    )
    .join('\n\n');
}
