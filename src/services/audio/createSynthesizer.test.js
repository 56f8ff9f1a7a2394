import { AudioContext } from 'react-native-audio-api';
import { createFakeAudioContext } from '../../../tests/support/createFakeAudioContext';
import { createAudioOutput } from './createAudioOutput';
import { createSynthesizer } from './createSynthesizer';

jest.mock('react-native-audio-api', () => ({ AudioContext: jest.fn() }));

let context;
let synthesizer;

beforeEach(() => {
  jest.useFakeTimers();
  context = createFakeAudioContext();
  AudioContext.mockReturnValue(context);
  synthesizer = createSynthesizer(createAudioOutput());
});
afterEach(() => jest.useRealTimers());

function listStartOffsetsMs() {
  const startTimes = context.sources.map(({ start }) => start.mock.calls[0][0]);
  return startTimes.map((time) => Math.round((time - startTimes[0]) * 1000));
}

it('schedules notes intervalMs apart', () => {
  synthesizer.playNotes([40, 45, 50], { intervalMs: 30 });
  expect(listStartOffsetsMs()).toEqual([0, 30, 60]);
});

it('synthesizes a repeated note once', () => {
  synthesizer.playNotes([40, 40]);
  expect(context.sources[1].buffer).toBe(context.sources[0].buffer);
});

it('schedules clicks at timesMs, louder at accentIndexes', () => {
  synthesizer.playPassage({
    strums: [],
    clicks: { timesMs: [0, 500], accentIndexes: [1] },
    durationMs: 1000,
  });
  const [regularPeak, accentPeak] = context.sources.map(({ buffer }) =>
    Math.max(...buffer.getChannelData(0)),
  );
  expect(listStartOffsetsMs()).toEqual([0, 500]);
  expect(accentPeak).toBeGreaterThan(regularPeak);
});

it('damps each strum of a passage at the next one', () => {
  const strums = [0, 500].map((atMs) => ({ atMs, midiNotes: [40] }));
  synthesizer.playPassage({ strums, durationMs: 1000 });
  const [[nextStartTime]] = context.sources[1].start.mock.calls;
  const dampingTimes = context.gains.map(({ gain }) => gain.setTargetAtTime.mock.lastCall?.[1]);
  expect(dampingTimes).toEqual([nextStartTime, undefined]);
});

it('silences the notes that have not started when it is stopped', () => {
  const stopNotes = synthesizer.playNotes([40, 45], { intervalMs: 500 });
  context.currentTime = 0.48;
  stopNotes();
  expect(context.gains.map(({ gain }) => gain.value)).toEqual([1, 0]);
});

it('suspends the context once it is idle', () => {
  synthesizer.playNotes([40]);
  jest.runAllTimers();
  expect(context.suspend).toHaveBeenCalledTimes(1);
});

it('keeps the context running while a channel is open', () => {
  synthesizer.openChannel();
  synthesizer.playNotes([40])();
  jest.runAllTimers();
  expect(context.suspend).not.toHaveBeenCalled();
});
