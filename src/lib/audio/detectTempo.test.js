import { createBeatSignal } from '../../../tests/support/audioFixtures';
import { ANALYSIS_SAMPLE_RATE } from '../../constants/audio';
import { matchTempoOctave } from './alignment';
import { detectTempo, extractTempoExcerpt } from './detectTempo';

function detectSignalTempo(durationSeconds, getSample) {
  const samples = Float32Array.from(
    { length: durationSeconds * ANALYSIS_SAMPLE_RATE },
    (_, index) => getSample(index / ANALYSIS_SAMPLE_RATE),
  );
  return detectTempo(extractTempoExcerpt([samples], ANALYSIS_SAMPLE_RATE), ANALYSIS_SAMPLE_RATE);
}

it.each([84, 121.5])('detects %p BPM within 0.1, allowing half or double', (bpm) => {
  const detectedBpm = detectSignalTempo(30, createBeatSignal({ bpm }));
  expect(Math.abs(matchTempoOctave(detectedBpm, bpm) - bpm)).toBeLessThanOrEqual(0.1);
});

it('skips leading silence', () => {
  expect(detectSignalTempo(55, createBeatSignal({ bpm: 120, offsetSeconds: 40 }))).toBe(120);
});

it('returns null for silence', () => {
  expect(detectSignalTempo(2, () => 0)).toBeNull();
});
