import { differenceInCalendarDays, format } from 'date-fns';
import { getMarkSymbols } from '../chart/chartChords';
import { parseChordPro } from '../chart/parse/parseChordPro';
import { formatCount, formatNumber, joinDetails } from '../format';
import { transposeKey } from '../music/keys';
import { formatAccidentals } from '../music/notes';
import { createSongDraft } from './arrangements';

// A card parses only the start of a chart, so its cost does not grow with the chart.
const MAX_PARSED_LENGTH = 6000;
const MAX_SEGMENT_COUNT = 16;
const WORD_PATTERN = /\S{1,24}\s*|\s+/g;
const MS_PER_MINUTE = 60 * 1000;
const MINUTES_PER_HOUR = 60;
const HOURS_PER_DAY = 24;
const DAYS_PER_WEEK = 7;

/** Splits the start of a parsed line at its chords and words into `{ symbol, text }`. */
function splitIntoSegments({ text, marks }) {
  const starts = marks
    .filter(({ token }) => token.kind === 'chord')
    .slice(0, MAX_SEGMENT_COUNT)
    .map(({ token, column }) => ({ symbol: formatAccidentals(token.symbol), column }));
  return [{ symbol: '', column: 0 }, ...starts]
    .flatMap(({ symbol, column }, index) => {
      const [firstWord = '', ...words] =
        text.slice(column, starts[index]?.column).match(WORD_PATTERN) ?? [];
      return [{ symbol, text: firstWord }, ...words.map((word) => ({ symbol: '', text: word }))];
    })
    .filter((segment) => segment.symbol || segment.text.trim())
    .slice(0, MAX_SEGMENT_COUNT);
}

/** Returns a card's `details`, such as "Key G · 4/4 · 3 chords", and the `segments` of one line. */
export function summarizeArrangement(arrangement) {
  const { chordPro, key, capo, timeSig } = arrangement;
  const lines = parseChordPro({
    ...createSongDraft(arrangement),
    chordPro: chordPro.slice(0, MAX_PARSED_LENGTH),
  })
    .entries.filter(({ type, content }) => type === 'lyric' && content.chordCount > 0)
    .map(({ content }) => content);
  const excerptLine = lines.find(({ text }) => text) ?? lines[0];
  const symbols = new Set(lines.flatMap(({ marks }) => getMarkSymbols(marks)));
  return {
    details: joinDetails(
      `Key ${formatAccidentals(transposeKey(key, capo))}`,
      capo > 0 && `Capo ${capo}`,
      timeSig,
      chordPro.length <= MAX_PARSED_LENGTH && formatCount(symbols.size, 'chord'),
    ),
    segments: excerptLine ? splitIntoSegments(excerptLine) : [],
  };
}

/** Returns "just now", "2 hours ago", "yesterday" or a date such as "3 Jan 2027". */
export function formatAge(timestampMs, nowMs) {
  const minuteCount = Math.floor((nowMs - timestampMs) / MS_PER_MINUTE);
  const hourCount = Math.floor(minuteCount / MINUTES_PER_HOUR);
  if (minuteCount < 1) return 'just now';
  if (hourCount < 1) return `${formatCount(minuteCount, 'minute')} ago`;
  if (hourCount < HOURS_PER_DAY) return `${formatCount(hourCount, 'hour')} ago`;
  const dayCount = differenceInCalendarDays(nowMs, timestampMs);
  if (dayCount <= 1) return 'yesterday';
  return dayCount < DAYS_PER_WEEK ? `${dayCount} days ago` : format(timestampMs, 'd MMM yyyy');
}

export const formatCopyCount = (copyCount) =>
  `${formatNumber(copyCount)} ${copyCount === 1 ? 'copy' : 'copies'}`;
