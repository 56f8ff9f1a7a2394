import { PitchDetector } from 'pitchy';
import { Midi } from 'tonal';
import { createGuitarTone } from './guitarTone';

const FRAME_COUNT = 4096;

describe.each([44100, 48000])('at %i Hz', (sampleRate) => {
  it.each([38, 40, 45, 55, 64, 76, 88])('plays MIDI note %i within 1 cent', (midiNote) => {
    const frame = createGuitarTone(midiNote, sampleRate).subarray(4000, 4000 + FRAME_COUNT);
    const [frequency] = PitchDetector.forFloat32Array(FRAME_COUNT).findPitch(frame, sampleRate);
    expect(Math.abs(1200 * Math.log2(frequency / Midi.midiToFreq(midiNote)))).toBeLessThan(1);
  });
});

it('starts and ends at zero amplitude', () => {
  const samples = createGuitarTone(40, 48000);
  expect([samples[0], samples.at(-1)].map(Math.abs)).toEqual([0, 0]);
});
