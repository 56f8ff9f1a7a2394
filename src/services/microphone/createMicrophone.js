import { Linking } from 'react-native';
import { AudioManager, AudioRecorder } from 'react-native-audio-api';
import { MICROPHONE_SAMPLE_RATE, PITCH_HOP_LENGTH } from '../../constants/microphone';
import { PLAYBACK_SESSION, RECORDING_SESSION } from '../audio/iosSessionOptions';

const BUFFER_OPTIONS = {
  sampleRate: MICROPHONE_SAMPLE_RATE,
  bufferLength: PITCH_HOP_LENGTH,
  channelCount: 1,
};

async function hasPermission(canPrompt) {
  if ((await AudioManager.checkRecordingPermissions()) === 'Granted') return true;
  return canPrompt && (await AudioManager.requestRecordingPermissions()) === 'Granted';
}

function assertSuccess({ status, message }) {
  if (status === 'error') throw new Error(`AudioRecorder failed: ${message}`);
}

async function startRecorder(recorder, { onSamples, onStatus }) {
  AudioManager.setAudioSessionOptions(RECORDING_SESSION);
  await AudioManager.setAudioSessionActivity(true);
  recorder.onError(() => onStatus('unavailable'));
  assertSuccess(
    recorder.onAudioReady(BUFFER_OPTIONS, ({ buffer, numFrames }) =>
      onSamples(buffer.getChannelData(0).subarray(0, numFrames), buffer.sampleRate),
    ),
  );
  assertSuccess(await recorder.start());
}

async function stopRecorder(recorder) {
  recorder.clearOnAudioReady();
  recorder.clearOnError();
  await recorder.stop();
  AudioManager.setAudioSessionOptions(PLAYBACK_SESSION);
}

export function createMicrophone() {
  // Starts and stops run in call order, so a late stop never resets the next listener's session.
  let queue = Promise.resolve();
  function enqueueTask(runTask, handleError) {
    queue = queue.then(runTask).catch(handleError);
  }

  return {
    /**
     * Calls `onSamples(samples, sampleRate)` with mono PCM until the returned function is called.
     * `onStatus` receives "listening", "refused" or "unavailable". The system's permission prompt
     * is shown only if `canPrompt`.
     */
    startListening({ canPrompt, onSamples, onStatus }) {
      let isStopped = false;
      let recorder = null;
      const listener = {
        onSamples: (samples, sampleRate) => !isStopped && onSamples(samples, sampleRate),
        onStatus: (status) => !isStopped && onStatus(status),
      };

      async function startSession() {
        if (!(await hasPermission(canPrompt))) {
          listener.onStatus('refused');
        } else if (!isStopped) {
          recorder = new AudioRecorder();
          await startRecorder(recorder, listener);
          listener.onStatus('listening');
        }
      }

      enqueueTask(startSession, (error) => {
        console.warn(error);
        listener.onStatus('unavailable');
      });
      return () => {
        isStopped = true;
        enqueueTask(() => recorder && stopRecorder(recorder), console.warn);
      };
    },

    /** Opens the system page on which the user can allow the microphone. */
    openSettings: () => Linking.openSettings(),
  };
}
