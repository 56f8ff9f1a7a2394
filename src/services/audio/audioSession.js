import { setAudioModeAsync } from 'expo-audio';
import { AppState, Platform } from 'react-native';
import { AudioManager } from 'react-native-audio-api';
import { PLAYBACK_SESSION } from './iosSessionOptions';

const OUTPUT_POLL_INTERVAL_MS = 300;

/** Lets both audio libraries play while the iPhone's silent switch is on. */
export async function configureAudioSession() {
  // On Android, "doNotMix" would take the audio focus from observeInterruptions, which then pauses.
  const interruptionMode = Platform.OS === 'android' ? 'mixWithOthers' : 'doNotMix';
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode });
  AudioManager.setAudioSessionOptions(PLAYBACK_SESSION);
}

// Neither library reports a route change on Android, so the list of outputs is polled.
function pollOutputRemoval(onRemove) {
  let outputIds = [];
  async function compareOutputs() {
    const { availableOutputs } = await AudioManager.getDevicesInfo();
    const previousIds = outputIds;
    outputIds = availableOutputs.map(({ id }) => id);
    if (previousIds.some((id) => !outputIds.includes(id))) onRemove();
  }
  const pollOutputs = () =>
    compareOutputs().catch((error) => console.warn('getDevicesInfo failed', error));
  pollOutputs();
  const timerId = setInterval(pollOutputs, OUTPUT_POLL_INTERVAL_MS);
  return { remove: () => clearInterval(timerId) };
}

function observeOutputRemoval(onRemove) {
  if (Platform.OS === 'android') return pollOutputRemoval(onRemove);
  return AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
    if (reason === 'OldDeviceUnavailable') onRemove();
  });
}

export const audioSession = {
  /**
   * Takes the audio focus, and calls `onInterrupt` for a call, another app's audio, disconnected
   * headphones or a move to the background, until the returned function is called.
   */
  observeInterruptions(onInterrupt) {
    AudioManager.observeAudioInterruptions(true);
    const subscriptions = [
      AudioManager.addSystemEventListener('interruption', ({ type }) => {
        if (type === 'began') onInterrupt();
      }),
      observeOutputRemoval(onInterrupt),
      // Android suspends JavaScript timers in the background, which would stop the click.
      AppState.addEventListener('change', (state) => {
        if (state === 'background') onInterrupt();
      }),
    ];
    return () => {
      subscriptions.forEach((subscription) => subscription.remove());
      AudioManager.observeAudioInterruptions(false);
    };
  },
};
