import { createStore } from 'zustand/vanilla';
import { clampNumber } from '../lib/numbers';
import { findBarIndex, getBarEndMs, getLoopRange, getPositionMs } from '../lib/playback/position';

const MIN_TIMER_DELAY_MS = 1;

/**
 * Plays a chart's bars on `clock`. The state changes only at a bar boundary or a command; read the
 * exact position with getPositionMs. `options` is `{ bars, speed, loop }` with a valid `loop`.
 */
export function createPlayer({ clock }, initialOptions) {
  let options = initialOptions;
  let pausedMs = getLoopRange(options.bars, options.loop)?.startMs ?? 0;
  let run = null;
  let timerId;

  const getCurrentMs = () =>
    run ? getPositionMs(run, clock.getMonotonicMs() - run.clockMs) : pausedMs;

  return createStore((setState, getState) => {
    function publishPosition(positionMs) {
      const next = { isPlaying: run !== null, barIndex: findBarIndex(options.bars, positionMs) };
      const { isPlaying, barIndex } = getState();
      if (next.isPlaying !== isPlaying || next.barIndex !== barIndex) setState(next);
    }

    function stopAt(positionMs) {
      clearTimeout(timerId);
      run = null;
      pausedMs = positionMs;
      publishPosition(positionMs);
    }

    function advanceBar() {
      const positionMs = getCurrentMs();
      if (positionMs >= getBarEndMs(options.bars.at(-1))) {
        stopAt(0);
        return;
      }
      publishPosition(positionMs);
      const remainingMs = getBarEndMs(options.bars[getState().barIndex]) - positionMs;
      timerId = setTimeout(advanceBar, Math.max(remainingMs / run.speed, MIN_TIMER_DELAY_MS));
    }

    function startAt(positionMs) {
      clearTimeout(timerId);
      if (options.bars.length === 0) {
        stopAt(0);
        return;
      }
      const loopRange = getLoopRange(options.bars, options.loop);
      const isPastLoop = loopRange && positionMs >= loopRange.endMs;
      const startMs = isPastLoop ? loopRange.startMs : positionMs;
      run = { startMs, speed: options.speed, loopRange, clockMs: clock.getMonotonicMs() };
      advanceBar();
    }

    const moveTo = (positionMs) => (run ? startAt(positionMs) : stopAt(positionMs));

    return {
      isPlaying: false,
      barIndex: findBarIndex(options.bars, pausedMs),
      getPositionMs: getCurrentMs,
      startPlayback: () => startAt(getCurrentMs()),
      pausePlayback: () => stopAt(getCurrentMs()),

      seekToBar(barIndex) {
        moveTo(options.bars[clampNumber(barIndex, 0, options.bars.length - 1)]?.startMs ?? 0);
      },

      /** Keeps the musical position. A new loop that does not contain it moves it to the loop. */
      setOptions(nextOptions) {
        const positionMs = getCurrentMs();
        const barIndex = findBarIndex(options.bars, positionMs);
        const [bar, nextBar] = [options.bars[barIndex], nextOptions.bars[barIndex]];
        const nextMs =
          bar && nextBar
            ? nextBar.startMs + ((positionMs - bar.startMs) / bar.durationMs) * nextBar.durationMs
            : 0;
        const { loop } = nextOptions;
        const isNewLoop =
          loop &&
          (loop.startBar !== options.loop?.startBar || loop.endBar !== options.loop?.endBar);
        const isOutsideNewLoop =
          isNewLoop && (barIndex + 1 < loop.startBar || barIndex + 1 > loop.endBar);
        options = nextOptions;
        moveTo(isOutsideNewLoop ? getLoopRange(options.bars, loop).startMs : nextMs);
      },
    };
  });
}
