import { createStore } from 'zustand/vanilla';
import { clampNumber } from '../lib/numbers';
import { DEFAULT_PLAYER_OPTIONS, mapPosition, needsRestart } from '../lib/playback/playerOptions';
import { findBarIndex, getLoopRange } from '../lib/playback/position';
import { createRunSequencer } from './audio/createRunSequencer';
import { createTrackLoader } from './audio/createTrackLoader';
import { hasSynthesizedSound } from './audio/startRun';

/**
 * Plays a chart's bars with their track, click and guitar; docs/audio.md describes the options and
 * the state. The state changes only at a bar boundary, a count-in beat or a command; read the exact
 * position with getPositionMs. Every change to the sound is a stop and a start.
 */
export function createPlayer(services, initialOptions) {
  let options = { ...DEFAULT_PLAYER_OPTIONS, ...initialOptions };
  // The position while no sequencer runs. null is the top: the loop's start or the track's intro.
  let pausedPositionMs = null;
  let sequencer = null;
  // The start that awaits the track or the output. A later command replaces it.
  let pendingStart = null;
  let stopObserving = null;
  let isActive = false;

  const getCurrentMs = () => (sequencer ? sequencer.getPositionMs() : pausedPositionMs);
  const getPositionMs = () =>
    getCurrentMs() ?? getLoopRange(options.bars, options.loop)?.startMs ?? 0;
  const getPausedState = () => ({
    barIndex: findBarIndex(options.bars, getPositionMs()),
    countInBeat: null,
    isInIntro: false,
  });

  return createStore((setState, getState) => {
    function publishState(changes) {
      if (Object.keys(changes).some((name) => changes[name] !== getState()[name]))
        setState(changes);
    }
    const trackLoader = createTrackLoader(services, (trackStatus) => publishState({ trackStatus }));

    function stopSound(positionMs) {
      sequencer?.stopSequence();
      sequencer = null;
      pendingStart = null;
      pausedPositionMs = positionMs;
    }

    function stopAt(positionMs, changes) {
      stopSound(positionMs);
      stopObserving?.();
      stopObserving = null;
      publishState({ ...getPausedState(), isPlaying: false, ...changes });
    }
    const pausePlayback = () => stopAt(getCurrentMs());

    function startSequencer({ hasCountIn }, loadedTrack) {
      pendingStart = null;
      const start = { positionMs: pausedPositionMs, hasCountIn, loadedTrack };
      sequencer = createRunSequencer(services, options, start, {
        onState: (state) => publishState({ ...state, isPlaying: true, hasOutputFailed: false }),
        onEnd: () => stopAt(null, { endCount: getState().endCount + 1 }),
        onSpeed(speed) {
          options = { ...options, speed };
          options.trainer.onStep(speed);
        },
      });
      sequencer.updateSequence();
    }

    async function startWhenReady(start, trackPromise) {
      try {
        const loadedTrack = await trackPromise;
        if (pendingStart === start) await services.audioOutput.resumeOutput();
        if (pendingStart === start) startSequencer(start, loadedTrack);
      } catch (error) {
        console.warn('The audio output failed to start', error);
        stopAt(pausedPositionMs, { hasOutputFailed: true });
      }
    }

    function startAt(positionMs, hasCountIn) {
      if (options.bars.length === 0) {
        stopAt(null);
        return;
      }
      stopSound(positionMs);
      const start = { hasCountIn: hasCountIn && options.countIn !== 'off' };
      const trackPromise = trackLoader.loadTrack(options);
      if (!trackPromise && !hasSynthesizedSound(options)) {
        startSequencer(start, null);
        return;
      }
      pendingStart = start;
      stopObserving ??= services.audioSession.observeInterruptions(pausePlayback);
      startWhenReady(start, trackPromise);
      publishState({ ...getPausedState(), isPlaying: true, hasOutputFailed: false });
    }

    const moveTo = (positionMs, hasCountIn = false) =>
      getState().isPlaying ? startAt(positionMs, hasCountIn) : stopAt(positionMs);

    return {
      ...getPausedState(),
      isPlaying: false,
      endCount: 0,
      trackStatus: 'none',
      hasOutputFailed: false,
      getPositionMs,
      pausePlayback,
      startPlayback: ({ hasCountIn = true } = {}) => startAt(getCurrentMs(), hasCountIn),
      seekToMs: (positionMs) => moveTo(positionMs),
      seekToTop: () => moveTo(null),
      seekToBar: (barIndex) =>
        moveTo(options.bars[clampNumber(barIndex, 0, options.bars.length - 1)]?.startMs ?? 0),

      setOptions(changedOptions) {
        const [previousOptions, positionMs] = [options, getCurrentMs()];
        options = { ...DEFAULT_PLAYER_OPTIONS, ...changedOptions };
        if (
          !getState().isPlaying ||
          needsRestart(previousOptions, options, sequencer?.hasTrackSound)
        ) {
          const isCountingIn = pendingStart?.hasCountIn || getState().countInBeat !== null;
          moveTo(mapPosition(positionMs, previousOptions, options), isCountingIn);
        }
        if (isActive && !getState().isPlaying) trackLoader.loadTrack(options);
      },

      /** Loads the track ahead of playback. The returned function pauses and frees its memory. */
      activatePlayer() {
        isActive = true;
        trackLoader.loadTrack(options);
        return () => {
          isActive = false;
          pausePlayback();
          trackLoader.releaseTrack();
        };
      },
    };
  });
}
