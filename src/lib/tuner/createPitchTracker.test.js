import fc from 'fast-check';
import { generateTone } from '../../../tests/support/generateTone';
import { MICROPHONE_SAMPLE_RATE, PITCH_HOP_LENGTH } from '../../constants/microphone';
import { createRange } from '../numbers';
import { createPitchTracker } from './createPitchTracker';

const SAMPLE_COUNT = 8 * PITCH_HOP_LENGTH;

// Feeds `samples` in hops, and returns the last result.
function feedSamples(trackPitch, samples, sampleRate = MICROPHONE_SAMPLE_RATE) {
  let pitch;
  for (let offset = 0; offset < samples.length; offset += PITCH_HOP_LENGTH)
    pitch = trackPitch(samples.subarray(offset, offset + PITCH_HOP_LENGTH), sampleRate);
  return pitch;
}

const detectPitch = (samples, sampleRate) => feedSamples(createPitchTracker(), samples, sampleRate);

describe('createPitchTracker', () => {
  it('names every note from C2 to E6', () => {
    const expectedNotes = createRange(36, 88);
    const notes = expectedNotes.map(
      (note) => detectPitch(generateTone(note, SAMPLE_COUNT)).midiNote,
    );
    expect(notes).toEqual(expectedNotes);
  });

  it('measures a detuned string within 1 cent', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 38, max: 64 }),
        fc.integer({ min: -45, max: 45 }),
        (note, cents) => {
          const pitch = detectPitch(generateTone(note + cents / 100, SAMPLE_COUNT));
          expect(Math.abs(pitch.cents - cents)).toBeLessThanOrEqual(1);
        },
      ),
      { numRuns: 40 },
    );
  });

  it('uses the sample rate of the stream', () => {
    expect(detectPitch(generateTone(45, SAMPLE_COUNT, 48000), 48000).midiNote).toBe(45);
  });

  it('returns null for silence', () => {
    expect(detectPitch(new Float32Array(SAMPLE_COUNT))).toBeNull();
  });

  it('returns null for noise', () => {
    const values = fc.sample(fc.noBias(fc.integer({ min: -1000, max: 1000 })), SAMPLE_COUNT);
    expect(detectPitch(Float32Array.from(values, (value) => value / 2000))).toBeNull();
  });

  it('returns null for 60 Hz mains hum', () => {
    expect(detectPitch(generateTone(34.5, SAMPLE_COUNT))).toBeNull();
  });

  it('holds the note through one frame of another pitch', () => {
    const trackPitch = createPitchTracker();
    feedSamples(trackPitch, generateTone(45, SAMPLE_COUNT));
    const pitch = trackPitch(generateTone(57, 2 * PITCH_HOP_LENGTH), MICROPHONE_SAMPLE_RATE);
    expect(pitch.midiNote).toBe(45);
  });

  it('returns null after the note ends', () => {
    const trackPitch = createPitchTracker();
    feedSamples(trackPitch, generateTone(45, SAMPLE_COUNT));
    expect(feedSamples(trackPitch, new Float32Array(SAMPLE_COUNT))).toBeNull();
  });
});
