const SAMPLE_RATE = 8000;

function createBuffer(numberOfChannels, length, sampleRate) {
  const channels = Array.from({ length: numberOfChannels }, () => new Float32Array(length));
  return {
    numberOfChannels,
    length,
    sampleRate,
    duration: length / sampleRate,
    getChannelData: (index) => channels[index],
    copyToChannel: (samples, index) => channels[index].set(samples),
  };
}

const createNode = () => ({ connect: jest.fn(), disconnect: jest.fn() });

// As in the native library, assigning `buffer` resets loopEnd and the `loop` option is ignored.
function createBufferSource({ pitchCorrection } = {}) {
  let buffer = null;
  return {
    ...createNode(),
    pitchCorrection,
    loop: false,
    playbackRate: { value: 1 },
    detune: { value: 0 },
    start: jest.fn(),
    stop: jest.fn(),
    get buffer() {
      return buffer;
    },
    set buffer(nextBuffer) {
      buffer = nextBuffer;
      this.loopEnd = nextBuffer?.duration ?? 0;
    },
  };
}

/** An AudioContext that records its `sources` and `gains`. Every file decodes as 10 s of ones. */
export function createFakeAudioContext() {
  const [sources, gains] = [[], []];
  const appendNode = (nodes, node) => nodes[nodes.push(node) - 1];
  return {
    sources,
    gains,
    sampleRate: SAMPLE_RATE,
    currentTime: 0,
    createBuffer,
    resume: jest.fn(async () => {}),
    suspend: jest.fn(async () => {}),
    createBufferSource: (options) => appendNode(sources, createBufferSource(options)),
    createGain: () =>
      appendNode(gains, { ...createNode(), gain: { value: 1, setTargetAtTime: jest.fn() } }),
    async decodeAudioData() {
      const buffer = createBuffer(1, 10 * SAMPLE_RATE, SAMPLE_RATE);
      buffer.getChannelData(0).fill(1);
      return buffer;
    },
  };
}
