import { createClickTone } from '../../lib/audio/clickTone';
import { createGuitarTone, GUITAR_TONE_DURATION_MS } from '../../lib/audio/guitarTone';
import { memoize } from '../../lib/memoize';
import { createVoiceGroup } from './createVoiceGroup';

const START_DELAY_MS = 15;
// Covers the time that a suspended context takes to resume.
const STOP_MARGIN_MS = 1000;
const MIN_MELODY_INTERVAL_MS = 150;

/** Guitar notes and metronome clicks on `audioOutput`. */
export function createSynthesizer(audioOutput) {
  function createBuffer(createSamples) {
    const context = audioOutput.getContext();
    const samples = createSamples(context.sampleRate);
    const buffer = context.createBuffer(1, samples.length, context.sampleRate);
    buffer.copyToChannel(samples, 0);
    return buffer;
  }
  const getNoteBuffer = memoize((midiNote) =>
    createBuffer((sampleRate) => createGuitarTone(midiNote, sampleRate)),
  );
  const getClickBuffer = memoize((isAccent) =>
    createBuffer((sampleRate) => createClickTone(isAccent, sampleRate)),
  );
  const prepareNotes = (midiNotes) => midiNotes.forEach((midiNote) => getNoteBuffer(midiNote));

  function openChannel() {
    const { scheduleVoice, stopVoices } = createVoiceGroup(audioOutput);
    return {
      scheduleClick: ({ timeMs, isAccent }) =>
        scheduleVoice({ buffer: getClickBuffer(isAccent), gain: 1, startMs: timeMs }),

      /** With `durationMs`, every note is damped that long after `timeMs`. */
      scheduleNotes({ timeMs, midiNotes, intervalMs = 0, durationMs, gain = 1 }) {
        // Simultaneous notes share the headroom, so that a six-string chord does not clip.
        const voiceCount = intervalMs < MIN_MELODY_INTERVAL_MS ? midiNotes.length : 1;
        midiNotes.forEach((midiNote, index) =>
          scheduleVoice({
            buffer: getNoteBuffer(midiNote),
            gain: gain / voiceCount ** 0.7,
            startMs: timeMs + index * intervalMs,
            releaseMs: durationMs === undefined ? undefined : timeMs + durationMs,
          }),
        );
      },
      closeChannel: stopVoices,
    };
  }

  function scheduleClicks(channel, startMs, { timesMs, accentIndexes = [] }) {
    timesMs.forEach((timeMs, index) =>
      channel.scheduleClick({ timeMs: startMs + timeMs, isAccent: accentIndexes.includes(index) }),
    );
  }

  function playNow(durationMs, scheduleSounds) {
    const channel = openChannel();
    audioOutput.resumeOutput().catch((error) => console.warn('resumeOutput failed', error));
    scheduleSounds(channel, audioOutput.getTimeMs() + START_DELAY_MS);
    const timerId = setTimeout(channel.closeChannel, durationMs + STOP_MARGIN_MS);
    return () => {
      clearTimeout(timerId);
      channel.closeChannel();
    };
  }

  return {
    /** Synthesizes `midiNotes` ahead of their first use. */
    prepareNotes,
    /** Returns a channel that schedules sounds at times of the audio clock until it is closed. */
    openChannel,

    /** Plays `midiNotes` in order, `intervalMs` apart. Returns the function that stops them. */
    playNotes(midiNotes, { intervalMs = 0 } = {}) {
      prepareNotes(midiNotes);
      return playNow(midiNotes.length * intervalMs + GUITAR_TONE_DURATION_MS, (channel, timeMs) =>
        channel.scheduleNotes({ timeMs, midiNotes, intervalMs }),
      );
    },

    /**
     * Plays `strums` of `{ atMs, midiNotes, intervalMs, durationMs }` and optional `clicks` of
     * `{ timesMs, accentIndexes }` on one clock. A strum without `durationMs` rings until the next
     * one. Returns the function that stops them.
     */
    playPassage({ strums, clicks, durationMs }) {
      strums.forEach(({ midiNotes }) => prepareNotes(midiNotes));
      return playNow(durationMs + GUITAR_TONE_DURATION_MS, (channel, startMs) => {
        strums.forEach(({ atMs, ...strum }, index) => {
          const nextStrum = strums[index + 1];
          channel.scheduleNotes({
            ...strum,
            timeMs: startMs + atMs,
            durationMs: strum.durationMs ?? (nextStrum && nextStrum.atMs - atMs),
          });
        });
        if (clicks) scheduleClicks(channel, startMs, clicks);
      });
    },
  };
}
