import { getRhythmAudio, getSoundAudio } from './audio';

const listMidiNotes = (sound) => getSoundAudio(sound).strums.map(({ midiNotes }) => midiNotes);

it('plays notes in turn, and together where a plus sign joins them', () => {
  expect(listMidiNotes({ notes: 'E2 E2+B2' })).toEqual([[40], [40, 47]]);
});

it('plays a chord as its first fingering', () => {
  expect(listMidiNotes({ chords: 'D' })).toEqual([[50, 57, 62, 66]]);
});

it('returns null for a row item without a sound', () => {
  expect(getSoundAudio({ label: 'Verse' })).toBeNull();
});

it('ends a strum at the next onset or rest', () => {
  const { strums } = getRhythmAudio({ timeSignature: '4/4', bpm: 60, pattern: 'x-..x---' });
  expect(strums).toMatchObject([
    { atMs: 0, durationMs: 1000 },
    { atMs: 2000, durationMs: 2000 },
  ]);
});

it('clicks every eighth note of 6/8 and accents its two beats', () => {
  expect(getRhythmAudio({ timeSignature: '6/8', bpm: 50, pattern: 'x--x--' }).clicks).toEqual({
    timesMs: [0, 400, 800, 1200, 1600, 2000],
    accentIndexes: [0, 3],
  });
});
