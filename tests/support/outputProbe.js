// Runs on the audio thread. Reports the level, and the frequency by zero crossings, of each window.
function defineProbeProcessor() {
  const WINDOW_FRAME_COUNT = 512;
  registerProcessor(
    'probe',
    class extends AudioWorkletProcessor {
      constructor() {
        super();
        this.samples = [];
      }

      process([[input = new Float32Array(128)]]) {
        const { samples } = this;
        samples.push(...input);
        if (samples.length < WINDOW_FRAME_COUNT) return true;
        const crossings = [];
        for (let index = 1; index < samples.length; index += 1) {
          const [previous, sample] = [samples[index - 1], samples[index]];
          if (previous < 0 && sample >= 0) crossings.push(index - sample / (sample - previous));
        }
        this.port.postMessage({
          timeMs: (currentTime + (input.length - samples.length / 2) / sampleRate) * 1000,
          level: Math.sqrt(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length),
          frequency: ((crossings.length - 1) * sampleRate) / (crossings.at(-1) - crossings[0]),
        });
        this.samples = [];
        return true;
      }
    },
  );
}

// Runs in the page. Copies the AudioContext's output and every media element to the processor.
function installProbe(processorSource) {
  const probe = { windows: [] };
  const { connect } = AudioNode.prototype;
  const { play } = HTMLMediaElement.prototype;
  const tappedElements = new WeakSet();
  globalThis.outputProbe = probe;

  globalThis.AudioContext = class extends AudioContext {
    constructor(options) {
      super(options);
      Object.assign(probe, { context: this, input: this.createGain() });
      const blob = new Blob([`(${processorSource})()`], { type: 'text/javascript' });
      this.audioWorklet.addModule(URL.createObjectURL(blob)).then(() => {
        const node = new AudioWorkletNode(this, 'probe');
        node.port.onmessage = ({ data }) => probe.windows.push(data);
        connect.call(probe.input, node);
        connect.call(node, this.destination);
      });
    }
  };
  AudioNode.prototype.connect = function connectToProbe(target, ...args) {
    if (target instanceof AudioDestinationNode) connect.call(this, probe.input);
    return connect.call(this, target, ...args);
  };
  HTMLMediaElement.prototype.play = function playIntoProbe() {
    if (!tappedElements.has(this))
      probe.context.createMediaElementSource(this).connect(probe.context.destination);
    tappedElements.add(this);
    return play.call(this);
  };
}

const MIN_AUDIBLE_LEVEL = 0.02;
// A value must last this many windows to count, which skips the windows that span a transition.
const MIN_SEGMENT_WINDOW_COUNT = 5;

export const isAudible = ({ level }) => level > MIN_AUDIBLE_LEVEL;

export const getMedian = (values) =>
  [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)];

/** Returns `{ value, timeMs }` for each change of `getValue(window)` among `windows`. */
export function listSegments(windows, getValue) {
  const values = windows.map(getValue);
  const segments = [];
  values.forEach((value, index) => {
    const following = values.slice(index, index + MIN_SEGMENT_WINDOW_COUNT);
    const isStable =
      following.length === MIN_SEGMENT_WINDOW_COUNT && following.every((item) => item === value);
    if (isStable && value !== segments.at(-1)?.value)
      segments.push({ value, timeMs: windows[index].timeMs });
  });
  return segments;
}

/**
 * Measures what the page plays; call it before launch. A window is `{ timeMs, level, frequency }`
 * of about 11 ms of output, on the audio clock.
 */
export async function probeOutput(page) {
  await page.addInitScript(installProbe, defineProbeProcessor.toString());
  return {
    readWindows: () => page.evaluate(() => globalThis.outputProbe.windows),
    clearWindows: () => page.evaluate(() => globalThis.outputProbe.windows.splice(0).length),

    /** Returns a function that resolves to `{ value, timeMs }` of each bar that `slider` showed. */
    async recordBars(slider) {
      const changes = await slider.evaluateHandle((element) => {
        const items = [];
        const recordChange = () =>
          items.push({
            value: Number(element.getAttribute('aria-valuetext').split(' ')[1]),
            timeMs: globalThis.outputProbe.context.currentTime * 1000,
          });
        new globalThis.MutationObserver(recordChange).observe(element, {
          attributeFilter: ['aria-valuetext'],
        });
        return items;
      });
      return () => changes.jsonValue();
    },
  };
}
