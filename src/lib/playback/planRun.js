import { quantizeRate } from '../audio/timeStretch';
import { findBarIndex, getBarEndMs, getLoopRange, getPositionMs } from './position';

// Moves a probe off a boundary, where floating-point error could select either side.
const PROBE_OFFSET_MS = 0.001;

/** Returns the speed of the loop's next pass, or null if the trainer is off or at its target. */
export function getTrainedSpeed({ trainer, loop, speed }) {
  if (!trainer || !loop || speed >= trainer.targetSpeed) return null;
  return Math.min(Number((speed + trainer.step).toFixed(2)), trainer.targetSpeed);
}

function getStartMs({ bars, track, positionMs, loopRange, hasCountIn }) {
  if (loopRange && (positionMs === null || positionMs >= loopRange.endMs)) return loopRange.startMs;
  if (positionMs === null) return Math.min(0, 0 - (track?.offsetMs ?? 0));
  return hasCountIn && positionMs > 0 ? bars[findBarIndex(bars, positionMs)].startMs : positionMs;
}

// The count-in is the bar before the first played bar, so it overlaps the end of a track's intro.
function planCountIn(bars, startMs, speed) {
  const { beatsPerBar, durationMs } = bars[findBarIndex(bars, startMs)];
  const endElapsedMs = Math.max(-startMs, 0) / speed;
  return {
    beatCount: beatsPerBar,
    beatMs: durationMs / speed / beatsPerBar,
    startElapsedMs: endElapsedMs - durationMs / speed,
  };
}

/**
 * Plans a run: playback at one speed from one position. `positionMs` is in chart time, in which
 * bar 1 starts at 0 and a track's intro is negative; null is the top of the song. `track` is null
 * unless it sounds. An elapsed time is real time since `startMs`, and negative during a count-in.
 */
export function planRun(
  { bars, loop, speed: nominalSpeed, track },
  { positionMs, hasCountIn, isSinglePass },
) {
  const speed = track ? quantizeRate(nominalSpeed) : nominalSpeed;
  const loopRange = getLoopRange(bars, loop);
  const startMs = getStartMs({ bars, track, positionMs, loopRange, hasCountIn });
  // A track that outlasts the chart plays to its end.
  const songEndMs = Math.max(
    getBarEndMs(bars.at(-1)),
    track ? track.durationMs - track.offsetMs : 0,
  );
  const loopEndMs = isSinglePass ? loopRange?.endMs : Infinity;
  return {
    bars,
    speed,
    startMs,
    loopRange,
    countIn: hasCountIn ? planCountIn(bars, startMs, speed) : null,
    endElapsedMs: ((loopRange ? loopEndMs : songEndMs) - startMs) / speed,
  };
}

/** Returns the chart position of `plan` at `elapsedMs`. Before the run begins it is `startMs`. */
export const getRunPositionMs = (plan, elapsedMs) => getPositionMs(plan, Math.max(elapsedMs, 0));

/**
 * Returns `{ barIndex, startElapsedMs, endElapsedMs }` of the bar that plays at `elapsedMs`, or of
 * bar 1 during an intro. Returns null past the last bar.
 */
export function findRunBar(plan, elapsedMs) {
  const probeMs = Math.max(elapsedMs, 0) + PROBE_OFFSET_MS;
  const positionMs = getPositionMs(plan, probeMs);
  if (probeMs >= plan.endElapsedMs || positionMs >= getBarEndMs(plan.bars.at(-1))) return null;
  const barIndex = findBarIndex(plan.bars, positionMs);
  const { startMs, durationMs } = plan.bars[barIndex];
  const startElapsedMs = probeMs - (positionMs - startMs) / plan.speed;
  return { barIndex, startElapsedMs, endElapsedMs: startElapsedMs + durationMs / plan.speed };
}

/** Returns what `plan` displays at `elapsedMs`, and the elapsed time at which that next changes. */
export function getRunState(plan, elapsedMs) {
  const bar = findRunBar(plan, elapsedMs);
  const state = {
    barIndex:
      bar?.barIndex ??
      (plan.loopRange ? findBarIndex(plan.bars, plan.loopRange.startMs) : plan.bars.length - 1),
    countInBeat: null,
    isInIntro: getRunPositionMs(plan, elapsedMs) < -PROBE_OFFSET_MS,
  };
  const changeTimesMs = [bar?.startElapsedMs, bar?.endElapsedMs, plan.endElapsedMs];
  if (plan.countIn) {
    const { startElapsedMs, beatMs, beatCount } = plan.countIn;
    const beat = Math.floor((elapsedMs + PROBE_OFFSET_MS - startElapsedMs) / beatMs) + 1;
    if (beat >= 1 && beat <= beatCount) state.countInBeat = beat;
    if (beat <= beatCount) changeTimesMs.push(startElapsedMs + Math.max(beat, 0) * beatMs);
  }
  const nextChangeMs = Math.min(
    ...changeTimesMs.filter((timeMs) => timeMs > elapsedMs + PROBE_OFFSET_MS),
  );
  return { state, nextChangeMs };
}
