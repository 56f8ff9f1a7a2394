import { AudioContext } from 'react-native-audio-api';

const IDLE_TIMEOUT_MS = 10000;

/** The app's one AudioContext, created on first use. Its time is the audio clock. */
export function createAudioOutput() {
  let context = null;
  let retainCount = 0;
  let idleTimerId;

  const getContext = () => (context ??= new AudioContext());
  const suspendContext = () =>
    context.suspend().catch((error) => console.warn('AudioContext.suspend failed', error));

  function restartIdleTimer() {
    clearTimeout(idleTimerId);
    if (retainCount === 0) idleTimerId = setTimeout(suspendContext, IDLE_TIMEOUT_MS);
  }

  return {
    getContext,
    /** The audio clock. It stands still while the context is suspended. */
    getTimeMs: () => getContext().currentTime * 1000,
    /** Rejects if the system refuses the output, as it does during a call. */
    resumeOutput() {
      restartIdleTimer();
      return getContext().resume();
    },

    /** Prevents the idle suspension, which saves battery, until the returned function is called. */
    retainOutput() {
      retainCount += 1;
      restartIdleTimer();
      return () => {
        retainCount -= 1;
        restartIdleTimer();
      };
    },
  };
}
