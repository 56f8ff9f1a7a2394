import { createFakeAudioContext } from '../../../tests/support/createFakeAudioContext';
import { getNativeStretchDelayMs } from '../../lib/audio/timeStretch';
import { createBufferedPlayer } from './createBufferedPlayer';

async function startSource(settings, stopTimeMs = Infinity) {
  const context = createFakeAudioContext();
  const player = createBufferedPlayer({ getContext: () => context }, getNativeStretchDelayMs);
  const track = await player.loadTrack('file:///audio.mp3');
  const source = track.createSource({
    positionMs: 2000,
    rate: 1,
    semitones: 0,
    loopRange: null,
    ...settings,
  });
  source.startSource({ startTimeMs: 1000, stopTimeMs });
  return { source, node: context.sources[0] };
}

it('turns pitch correction off at 100% without a key shift', async () => {
  const { node } = await startSource();
  expect([node.pitchCorrection, node.start.mock.calls]).toEqual([false, [[1, 2]]]);
});

it('sets speed and pitch independently', async () => {
  const { node } = await startSource({ rate: 0.75, semitones: -2 });
  expect(node).toMatchObject({
    pitchCorrection: true,
    playbackRate: { value: 0.75 },
    detune: { value: -200 },
  });
});

it.each([
  [0.5, 0, 126],
  [1, 6, 96.7],
  [1.25, -6, 54.3],
])('at rate %p and %p semitones starts %p ms early', async (rate, semitones, expectedMs) => {
  const { node } = await startSource({ rate, semitones });
  expect(1000 - node.start.mock.calls[0][0] * 1000).toBeCloseTo(expectedMs, 1);
});

it('keeps the loop bounds although assigning the buffer resets loopEnd', async () => {
  const { node } = await startSource({ loopRange: { startMs: 2000, endMs: 5000 } });
  const [[, offsetSeconds]] = node.start.mock.calls;
  expect(node).toMatchObject({ loop: true, loopStart: offsetSeconds, loopEnd: offsetSeconds + 3 });
});

it('pads a loop that extends past the track with silence', async () => {
  const { node } = await startSource({
    positionMs: 8000,
    loopRange: { startMs: 8000, endMs: 12000 },
  });
  const { buffer, loopStart, loopEnd } = node;
  const samples = buffer
    .getChannelData(0)
    .subarray(loopStart * buffer.sampleRate, loopEnd * buffer.sampleRate);
  expect([samples.indexOf(0), samples.length].map((count) => count / buffer.sampleRate)).toEqual([
    2, 4,
  ]);
});

it('delays the start for a position before the track', async () => {
  const { node } = await startSource({ positionMs: -500 });
  expect(node.start).toHaveBeenCalledWith(1.5, 0);
});

it('schedules the stop of a single pass', async () => {
  const { node } = await startSource({}, 4000);
  expect(node.stop).toHaveBeenCalledWith(4);
});

it('frees the buffer of a stopped source', async () => {
  const { source, node } = await startSource();
  source.stopSource();
  expect([node.stop.mock.calls.length, node.buffer]).toEqual([1, null]);
});
