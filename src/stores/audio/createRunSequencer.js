import { getRunPositionMs, getRunState, getTrainedSpeed } from '../../lib/playback/planRun';
import { clampNumber } from '../../lib/numbers';
import { LOOKAHEAD_MS, startRun } from './startRun';

const MIN_TIMER_DELAY_MS = 1;
// The audio clock can stand still or drift from the timers, so it is read at least this often.
const MAX_TIMER_DELAY_MS = 250;

/**
 * Plays from `start` (see startRun) until the song ends or `stopSequence` is called. A loop whose
 * speed rises, or whose player cannot loop, is a sequence of runs of one pass each. Call
 * `updateSequence` once to begin. `onState` receives the state of getRunState.
 */
export function createRunSequencer(services, initialOptions, start, { onState, onSpeed, onEnd }) {
  const { loadedTrack } = start;
  let options = initialOptions;
  let run = startRun(services, options, start);
  let nextRun = null;
  let timerId;

  const getNextOptions = () => ({ ...options, speed: getTrainedSpeed(options) ?? options.speed });
  const startNextPass = (originMs) =>
    startRun(services, getNextOptions(), {
      loadedTrack,
      positionMs: run.plan.loopRange.startMs,
      hasCountIn: false,
      originMs,
    });

  function advancePass() {
    const previousSpeed = options.speed;
    run.stopRun();
    run = nextRun ?? startNextPass();
    nextRun = null;
    options = getNextOptions();
    if (options.speed !== previousSpeed) onSpeed(options.speed);
  }

  function updateSequence() {
    if (run.getElapsedMs() >= run.plan.endElapsedMs) {
      if (!run.plan.loopRange) {
        onEnd();
        return;
      }
      advancePass();
    }
    const { plan, originMs } = run;
    // A pass that is scheduled ahead follows without a gap. The streaming player has one source.
    const isPassEnding = plan.loopRange && plan.endElapsedMs - run.getElapsedMs() < LOOKAHEAD_MS;
    if (isPassEnding && loadedTrack?.canLoop !== false)
      nextRun ??= startNextPass(originMs + plan.endElapsedMs);
    run.scheduleSounds();
    nextRun?.scheduleSounds();

    const elapsedMs = run.getElapsedMs();
    const { state, nextChangeMs } = getRunState(plan, elapsedMs);
    const delayMs = Math.ceil(Math.min(nextChangeMs, plan.endElapsedMs) - elapsedMs);
    timerId = setTimeout(
      updateSequence,
      clampNumber(delayMs, MIN_TIMER_DELAY_MS, MAX_TIMER_DELAY_MS),
    );
    // Last, because a listener may stop the sequence.
    onState(state);
  }

  return {
    updateSequence,
    hasTrackSound: Boolean(loadedTrack),
    getPositionMs: () => getRunPositionMs(run.plan, run.getElapsedMs()),
    stopSequence() {
      clearTimeout(timerId);
      run.stopRun();
      nextRun?.stopRun();
    },
  };
}
