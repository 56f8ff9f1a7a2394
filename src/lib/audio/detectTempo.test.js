import { createBeatSignal } from '../../../tests/support/audioFixtures';
import { ANALYSIS_SAMPLE_RATE } from '../../constants/audio';
import { matchTempoOctave } from './alignment';
import { detectTempo, extractTempoExcerpt } from './detectTempo';

async function detectSignalTempo(durationSeconds, getSample) {
  const samples = Float32Array.from(
    { length: durationSeconds * ANALYSIS_SAMPLE_RATE },
    (_, index) => getSample(index / ANALYSIS_SAMPLE_RATE),
  );
  const excerpt = await extractTempoExcerpt([samples], ANALYSIS_SAMPLE_RATE);
  return detectTempo(excerpt, ANALYSIS_SAMPLE_RATE);
}

it.each([
  { bpm: 60, beatsPerBar: 4 },
  { bpm: 84, beatsPerBar: 4 },
  { bpm: 121.5, beatsPerBar: 4 },
  { bpm: 132, beatsPerBar: 3 },
  { bpm: 190, beatsPerBar: 4 },
])('detects $bpm BPM in $beatsPerBar within 0.1, allowing half or double', async (beat) => {
  const detectedBpm = await detectSignalTempo(30, createBeatSignal(beat));
  expect(Math.abs(matchTempoOctave(detectedBpm, beat.bpm) - beat.bpm)).toBeLessThanOrEqual(0.1);
});

it('skips leading silence', async () => {
  expect(await detectSignalTempo(55, createBeatSignal({ bpm: 120, offsetSeconds: 40 }))).toBe(120);
});

it('returns null for silence', async () => {
  expect(await detectSignalTempo(5, () => 0)).toBeNull();
});

it('returns null for noise', async () => {
  const getNoiseSample = (seconds) => (Math.sin(seconds * 1e5) * 43758.5453) % 1;
  expect(await detectSignalTempo(30, getNoiseSample)).toBeNull();
});

it('returns null for an excerpt of under 3 s', async () => {
  expect(await detectSignalTempo(2, createBeatSignal({ bpm: 120 }))).toBeNull();
});
