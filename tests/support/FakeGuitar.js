import { generateTone } from './generateTone';

const SAMPLE_RATE = 22050;
const TONE_SAMPLE_COUNT = 2 * SAMPLE_RATE;

// Runs in the page. Replaces the browser's input device with a stream that the test feeds.
function installInput() {
  const input = { destinations: [], source: null, context: null };
  input.getContext = () => (input.context ??= new AudioContext());
  navigator.mediaDevices.getUserMedia = async () => {
    const destination = input.getContext().createMediaStreamDestination();
    input.destinations.push(destination);
    input.source?.connect(destination);
    return destination.stream;
  };
  globalThis.fakeGuitarInput = input;
}

// Runs in the page.
function loopSamples([samples, sampleRate]) {
  const input = globalThis.fakeGuitarInput;
  const buffer = new AudioBuffer({ length: samples.length, sampleRate });
  buffer.copyToChannel(Float32Array.from(samples), 0);
  input.source?.stop();
  input.source = new AudioBufferSourceNode(input.getContext(), { buffer, loop: true });
  input.destinations.forEach((destination) => input.source.connect(destination));
  input.source.start();
}

/** Feeds generated audio to the preview's microphone. Call `connect` before the app launches. */
export class FakeGuitar {
  constructor(page) {
    this.page = page;
  }

  connect() {
    return this.page.addInitScript(installInput);
  }

  /** Sustains `midiNote` until the next call. A fractional value is out of tune. */
  playNote(midiNote) {
    return this.playSamples(generateTone(midiNote, TONE_SAMPLE_COUNT, SAMPLE_RATE), SAMPLE_RATE);
  }

  playSamples(samples, sampleRate) {
    return this.page.evaluate(loopSamples, [Array.from(samples), sampleRate]);
  }

  /** Resolves to whether the app holds the microphone open. */
  isMicrophoneOpen() {
    return this.page.evaluate(() =>
      globalThis.fakeGuitarInput.destinations.some(({ stream }) => stream.active),
    );
  }
}
