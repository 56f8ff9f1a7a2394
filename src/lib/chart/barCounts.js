const TIMED_KINDS = ['chord', 'bass', 'rhythm', 'noChord'];
const SINGLE_BAR_LINE_PATTERN = /^\|\d?>?$/;

/** Returns 2 bars for up to two chords, 4 for three to eight, and 2 more for each further four. */
function estimateBarCount(chordCount) {
  if (chordCount <= 2) return 2;
  return 4 + 2 * Math.max(Math.ceil((chordCount - 8) / 4), 0);
}

/**
 * Returns the bars delimited by the written bar lines of a line, each as `{ markIndex, column }` of
 * its start. Lyrics before the first bar line are a pickup. Repeat signs alone delimit no bars.
 */
export function findWrittenBars({ text, marks }) {
  const hasBarLine = marks.some(
    ({ token }) => token.kind === 'bar' && SINGLE_BAR_LINE_PATTERN.test(token.text),
  );
  if (!hasBarLine) return [];
  const bars = [];
  let start = { markIndex: 0, column: 0 };
  let isPickup = true;
  let hasTimedMark = false;

  function closeBar(endColumn) {
    const hasLyrics = !isPickup && text.slice(start.column, endColumn).trim() !== '';
    if (hasTimedMark || hasLyrics) bars.push(start);
  }

  marks.forEach(({ token, column }, markIndex) => {
    if (token.kind === 'bar') {
      closeBar(column);
      start = { markIndex, column };
      isPickup = false;
      hasTimedMark = false;
    } else if (TIMED_KINDS.includes(token.kind)) {
      hasTimedMark = true;
    }
  });
  closeBar(text.length);
  return bars;
}

function getOwnTiming({ content, savedBarCount }) {
  if (savedBarCount !== null) return { barCount: savedBarCount, source: 'saved' };
  const writtenBarCount = content.hasBarMarks ? findWrittenBars(content).length : 0;
  if (writtenBarCount > 0) return { barCount: writtenBarCount, source: 'written' };
  const isUntimed =
    !content.text && !content.marks.some(({ token }) => TIMED_KINDS.includes(token.kind));
  return isUntimed ? { barCount: 0, source: 'written' } : null;
}

/**
 * Returns `{ barCount, source }` for a lyric entry; `source` is saved, written, inherited or
 * estimated. `templates` holds the timings of earlier sections of the same type by `lyricIndex`,
 * and is updated: the first timing that is not an estimate is kept.
 */
export function resolveLineTiming(entry, templates, lyricIndex) {
  const ownTiming = getOwnTiming(entry);
  const template = templates[lyricIndex];
  if (!ownTiming) {
    templates[lyricIndex] ??= {
      barCount: estimateBarCount(entry.content.chordCount),
      source: 'estimated',
    };
    return templates[lyricIndex];
  }
  if (ownTiming.barCount > 0 && template?.source !== 'inherited') {
    templates[lyricIndex] = { barCount: ownTiming.barCount, source: 'inherited' };
  }
  return ownTiming;
}
