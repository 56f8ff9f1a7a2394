import {
  MICROPHONE_SAMPLE_RATE,
  PITCH_FRAME_LENGTH,
  PITCH_HOP_LENGTH,
} from '../../../src/constants/microphone';

const POLL_INTERVAL_MS = (PITCH_HOP_LENGTH / MICROPHONE_SAMPLE_RATE) * 1000;
// Speech processing suppresses a sustained note.
const CONSTRAINTS = {
  audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
};

// Resolves to the function that releases the input.
async function openInput(onSamples) {
  const stream = await navigator.mediaDevices.getUserMedia(CONSTRAINTS);
  const context = new AudioContext({ sampleRate: MICROPHONE_SAMPLE_RATE });
  const analyser = new AnalyserNode(context, { fftSize: PITCH_FRAME_LENGTH });
  context.createMediaStreamSource(stream).connect(analyser);
  const samples = new Float32Array(PITCH_FRAME_LENGTH);
  const timerId = setInterval(() => {
    analyser.getFloatTimeDomainData(samples);
    onSamples(samples, context.sampleRate);
  }, POLL_INTERVAL_MS);
  return () => {
    clearInterval(timerId);
    stream.getTracks().forEach((track) => track.stop());
    context.close();
  };
}

/** The microphone on getUserMedia. The `microphone` control stands in for the system permission. */
export function createBrowserMicrophoneServices(controls) {
  function startListening({ onSamples, onStatus }) {
    if (controls.getState().microphone === 'refused') {
      onStatus('refused');
      return () => undefined;
    }
    let isStopped = false;
    const reportStatus = (status) => !isStopped && onStatus(status);
    const opening = openInput(onSamples).then(
      (closeInput) => {
        reportStatus('listening');
        return closeInput;
      },
      (error) => {
        reportStatus(error.name === 'NotAllowedError' ? 'refused' : 'unavailable');
      },
    );
    return () => {
      isStopped = true;
      opening.then((closeInput) => closeInput?.());
    };
  }

  const openSettings = async () => controls.setState({ microphone: 'allowed' });
  return { microphone: { startListening, openSettings } };
}
