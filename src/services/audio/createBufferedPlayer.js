import { needsPitchCorrection } from '../../lib/audio/timeStretch';

const CENTS_PER_SEMITONE = 100;
// The stretcher reads ahead of its position.
const SLICE_MARGIN_MS = 500;

// Returns `startMs` to `endMs` of `buffer`, with silence where that range exceeds it.
function sliceBuffer(context, buffer, startMs, endMs) {
  const [startFrame, endFrame] = [startMs, endMs].map((ms) =>
    Math.round((ms / 1000) * buffer.sampleRate),
  );
  const slice = context.createBuffer(
    buffer.numberOfChannels,
    endFrame - startFrame,
    buffer.sampleRate,
  );
  // The native copyToChannel ignores a view's byteOffset, so the samples are written through a view.
  for (let channel = 0; channel < buffer.numberOfChannels && endFrame > 0; channel += 1) {
    const samples = buffer.getChannelData(channel).subarray(Math.max(startFrame, 0), endFrame);
    slice.getChannelData(channel).set(samples, Math.max(-startFrame, 0));
  }
  return slice;
}

// A source copies its buffer and clamps loopEnd to it. A slice makes the copy small, and keeps the
// length of a loop that extends past the track. Returns the track position of the first frame.
function assignBuffer(context, source, buffer, { positionMs, loopRange }) {
  if (!loopRange) {
    source.buffer = buffer;
    return 0;
  }
  const sliceStartMs = Math.min(positionMs, loopRange.startMs) - SLICE_MARGIN_MS;
  // Assigning `buffer` resets loopEnd, and the constructor ignores `loop`, so the order matters.
  source.buffer = sliceBuffer(context, buffer, sliceStartMs, loopRange.endMs + SLICE_MARGIN_MS);
  source.loop = true;
  source.loopStart = (loopRange.startMs - sliceStartMs) / 1000;
  source.loopEnd = (loopRange.endMs - sliceStartMs) / 1000;
  return sliceStartMs;
}

/**
 * Plays a decoded track on the audio clock, with independent speed and pitch and a gapless loop.
 * `getStretchDelayMs({ rate, semitones })` is the platform's output delay with pitch correction.
 */
export function createBufferedPlayer(audioOutput, getStretchDelayMs) {
  // Changing detune on a playing source moves its timing, so each setting gets a new source.
  function createSource(buffer, settings) {
    const context = audioOutput.getContext();
    const pitchCorrection = needsPitchCorrection(settings);
    const source = context.createBufferSource({ pitchCorrection });
    const offsetMs = settings.positionMs - assignBuffer(context, source, buffer, settings);
    const leadMs = pitchCorrection ? getStretchDelayMs(settings) : 0;
    source.playbackRate.value = settings.rate;
    source.detune.value = settings.semitones * CENTS_PER_SEMITONE;
    source.connect(context.destination);

    return {
      leadMs,
      getLagMs: () => 0,
      startSource({ startTimeMs, stopTimeMs }) {
        const silenceMs = Math.max(-offsetMs, 0) / settings.rate;
        source.start((startTimeMs + silenceMs - leadMs) / 1000, Math.max(offsetMs, 0) / 1000);
        if (Number.isFinite(stopTimeMs)) source.stop(stopTimeMs / 1000);
      },
      stopSource() {
        source.stop();
        source.disconnect();
        // Frees the copy without waiting for garbage collection.
        source.buffer = null;
      },
    };
  }

  return {
    async loadTrack(uri) {
      // A source does not resample, so the context decodes at its own sample rate.
      let buffer = await audioOutput.getContext().decodeAudioData(uri);
      return {
        canLoop: true,
        createSource: (settings) => createSource(buffer, settings),
        releaseTrack() {
          buffer = null;
        },
      };
    },
  };
}
