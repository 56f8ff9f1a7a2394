import { buildChart } from '../chart/buildChart';
import { listChordSymbols } from '../chart/chartChords';
import { UserFacingError } from '../errors';
import { normalizeName } from '../remote/nameSchema';
import { createSongDraft } from './arrangements';
import { buildTimedChart } from './buildTimedChart';
import { formatChordsOnly } from './formatChordsOnly';
import { formatWithLyrics } from './formatWithLyrics';
import { createSearchTerms } from './searchTerms';

const hasSameBars = (a, b) =>
  a.bars.length === b.bars.length &&
  a.bars.every((bar, index) => bar.durationMs === b.bars[index].durationMs);

const hasSameLineLengths = (a, b) =>
  a.lines.length === b.lines.length &&
  a.lines.every((line, index) => line.barCount === b.lines[index].barCount);

function createShare(fields, chordPro) {
  return {
    fields: { ...fields, chordPro },
    chart: buildChart(createSongDraft({ ...fields, chordPro })),
  };
}

function createShareWithLyrics(fields, sourceChart) {
  // Estimates stay estimates, unless the played order makes them differ from the song's.
  for (const statedSources of [['saved'], ['saved', 'inherited', 'estimated']]) {
    const share = createShare(fields, formatWithLyrics(sourceChart, fields, statedSources));
    if (hasSameLineLengths(share.chart, sourceChart) && hasSameBars(share.chart, sourceChart))
      return share;
  }
  throw new UserFacingError(
    'timing-not-preserved',
    'This chart would lose its timing if it were shared with lyrics. Share its chords only.',
  );
}

/**
 * Returns `{ fields, chart }`: what is uploaded for `song`, and its chart for the preview. The text is
 * written anew from the displayed chart, so no remark or hidden directive of the source is in it.
 * Throws a UserFacingError if the song cannot be shared.
 */
export function prepareShare(song, { includesLyrics }) {
  const names = {
    title: normalizeName(song.title),
    artist: normalizeName(song.artist ?? '') || null,
  };
  if (!names.title)
    throw new UserFacingError('title-missing', 'Give this song a title before you share it.');

  const sourceChart = buildTimedChart(song);
  const playedLines = sourceChart.lines.filter(({ barCount }) => barCount > 0);
  if (listChordSymbols({ lines: playedLines }).length === 0)
    throw new UserFacingError(
      'chords-missing',
      'This song has no chords yet. Add some before you share it.',
    );

  const fields = {
    ...names,
    key: sourceChart.shapeKey,
    capo: song.capo,
    bpm: song.bpm,
    timeSig: song.timeSig,
    hasLyrics:
      includesLyrics && sourceChart.lines.some(({ type, text }) => type === 'lyric' && text),
    searchTerms: createSearchTerms(names),
  };
  return includesLyrics
    ? createShareWithLyrics(fields, sourceChart)
    : createShare(fields, formatChordsOnly(sourceChart, fields));
}
