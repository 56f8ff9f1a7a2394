import { MAX_BARS_PER_LINE } from '../../constants/limits';
import { clampNumber } from '../numbers';
import { setBarCountsInMatchingSections } from './editTiming';

// A "step" is one visit to a line in played order. A "tap" is `{ barCount, isSkipped }` and
// completes the step at the same index, so the current step is `steps[taps.length]`.

/**
 * Returns the steps of `chart` as `{ lineIndex, sectionIndex, passCount, barDurationMs }`.
 * `passCount` is 2 for a line that is written once and played twice in a row.
 */
export function listSteps(chart) {
  const visits = [];
  for (const { lineIndex, durationMs } of chart.bars) {
    if (visits.at(-1)?.lineIndex !== lineIndex)
      visits.push({ lineIndex, durationMs, playedBarCount: 0 });
    visits.at(-1).playedBarCount += 1;
  }
  return visits.map(({ lineIndex, durationMs, playedBarCount }) => ({
    lineIndex,
    sectionIndex: chart.lines[lineIndex].sectionIndex,
    passCount: playedBarCount / chart.lines[lineIndex].barCount,
    barDurationMs: durationMs,
  }));
}

/** Returns the position at which the current step starts. */
export const getStepStartMs = (steps, taps) =>
  taps.reduce(
    (startMs, { barCount }, index) =>
      startMs + barCount * steps[index].passCount * steps[index].barDurationMs,
    0,
  );

/**
 * Ends the current step at the bar line nearest to `positionMs`. Measuring from the bar grid instead
 * of from the previous tap keeps an early or late tap from affecting the next line. Returns `taps`
 * itself for a tap in the step's first half bar, such as a double tap.
 */
export function appendLineTap(steps, taps, positionMs) {
  const { passCount, barDurationMs } = steps[taps.length];
  const elapsedBars = (positionMs - getStepStartMs(steps, taps)) / barDurationMs;
  if (Math.round(elapsedBars) < 1) return taps;
  const barCount = clampNumber(Math.round(elapsedBars / passCount), 1, MAX_BARS_PER_LINE);
  return [...taps, { barCount, isSkipped: false }];
}

/** Removes the last tap, or the whole of the last skip. */
export function undoLineTap(taps) {
  if (!taps.at(-1)?.isSkipped) return taps.slice(0, -1);
  return taps.slice(0, taps.findLastIndex(({ isSkipped }) => !isSkipped) + 1);
}

/** Returns the index of the first later step in a type of section with no tap yet, or null. */
export function findSkipIndex(chart, steps, taps) {
  const getType = (step) => chart.sections[step.sectionIndex].type;
  const visitedTypes = new Set(
    steps
      .slice(0, taps.length + 1)
      .filter((_, index) => !taps[index]?.isSkipped)
      .map(getType),
  );
  const skipIndex = steps.findIndex(
    (step, index) => index > taps.length && !visitedTypes.has(getType(step)),
  );
  return skipIndex < 0 ? null : skipIndex;
}

/** Skips to the step `skipIndex`. The steps before it last as long as they do in `tappedChart`. */
export function skipSteps(tappedChart, steps, taps, skipIndex) {
  const skippedTaps = steps
    .slice(taps.length, skipIndex)
    .map(({ lineIndex }) => ({ barCount: tappedChart.lines[lineIndex].barCount, isSkipped: true }));
  return [...taps, ...skippedTaps];
}

/**
 * Returns the text of `song` with the timing of `taps`, carried to the matching sections. `chart` is
 * optional, as in setBarCounts.
 */
export function applyLineTaps(song, steps, taps, chart) {
  const entries = taps.flatMap(({ barCount, isSkipped }, index) =>
    isSkipped ? [] : [[steps[index].lineIndex, barCount]],
  );
  return setBarCountsInMatchingSections(song, entries, chart);
}

/** Returns whether the current step is in a later section of a type that already has a tap. */
export function isSectionTypeTapped(chart, steps, taps) {
  const { sectionIndex } = steps[taps.length];
  const { type } = chart.sections[sectionIndex];
  return taps.some(
    ({ isSkipped }, index) =>
      !isSkipped &&
      steps[index].sectionIndex !== sectionIndex &&
      chart.sections[steps[index].sectionIndex].type === type,
  );
}
