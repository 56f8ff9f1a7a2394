import {
  BAR_MS,
  createTestChart,
  createTestPlayer,
  TEST_TRACK,
} from '../../../tests/support/playerFixtures';

const LOOP = { startBar: 9, endBar: 12 };
const LONG_TRACK = { ...TEST_TRACK, durationMs: 11 * 60000 };

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
const listPlaying = (items) => items.filter(({ isStopped }) => !isStopped);

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

async function startPlayer(options, serviceOverrides) {
  const testPlayer = createTestPlayer(options, serviceOverrides);
  testPlayer.startPlayback();
  await advanceTime();
  return testPlayer;
}

describe('with a track', () => {
  it('runs the track and the chart at the same quantized rate', async () => {
    const { sources, getPositionMs } = await startPlayer({ track: TEST_TRACK, speed: 0.7 });
    await advanceTime(sources[0].startTimeMs + 12800);
    expect([sources[0].rate, getPositionMs()]).toEqual([90 / 128, 9000]);
  });

  it('delays the chart by the lag of the track', async () => {
    const { sources, getPositionMs } = await startPlayer({ track: TEST_TRACK });
    sources[0].lagMs = 300;
    await advanceTime(sources[0].startTimeMs + 1000);
    expect(getPositionMs()).toBe(700);
  });

  it('delays the chart by outputDelayMs', async () => {
    const { sources, getPositionMs } = await startPlayer({ track: TEST_TRACK, outputDelayMs: 200 });
    await advanceTime(sources[0].startTimeMs + 1000);
    expect(getPositionMs()).toBe(800);
  });

  it('plays the intro from the top of the song', async () => {
    const { sources, getState } = await startPlayer({ track: { ...TEST_TRACK, offsetMs: 5000 } });
    expect([sources[0].positionMs, getState().isInIntro]).toEqual([0, true]);
  });

  it('offsets the loop by the start of bar 1', async () => {
    const { sources } = await startPlayer({ track: { ...TEST_TRACK, offsetMs: 500 }, loop: LOOP });
    expect(sources[0]).toMatchObject({
      positionMs: 16500,
      loopRange: { startMs: 16500, endMs: 24500 },
    });
  });

  it('plays a track that outlasts the chart to its end', async () => {
    const { getState } = await startPlayer({ track: { ...TEST_TRACK, durationMs: 20 * BAR_MS } });
    await advanceTime(19 * BAR_MS);
    expect(getState()).toMatchObject({ isPlaying: true, barIndex: 15 });
  });

  it('keeps the track position when bar 1 is moved', async () => {
    const { sources, changeOptions } = await startPlayer({ track: TEST_TRACK });
    await advanceTime(sources[0].startTimeMs + 3000);
    changeOptions({ track: { ...TEST_TRACK, offsetMs: 1000 } });
    await advanceTime();
    expect(sources[1].positionMs).toBe(3000);
  });

  it('does not restart the track for a capo change', async () => {
    const { sources, changeOptions } = await startPlayer({ track: TEST_TRACK });
    const chart = createTestChart({ capo: 2 });
    changeOptions({ bars: chart.bars, guitar: { chart, capo: 2 }, track: { ...TEST_TRACK } });
    await advanceTime();
    expect(sources).toMatchObject([{ isStopped: false }]);
  });

  it('leaves one source, with the last settings, after rapid changes', async () => {
    const { sources, changeOptions } = await startPlayer({ track: TEST_TRACK });
    for (const semitones of [1, 2, 0, 3, 4, 5]) {
      changeOptions({ track: { ...TEST_TRACK, semitones } });
      if (semitones % 2 === 1) await advanceTime();
    }
    expect(listPlaying(sources)).toMatchObject([{ playerName: 'buffered', semitones: 5 }]);
  });

  it('starts no source if it is paused while the track loads', async () => {
    const { sources, startPlayback, pausePlayback } = createTestPlayer({ track: TEST_TRACK });
    startPlayback();
    pausePlayback();
    await advanceTime(1000);
    expect(sources).toEqual([]);
  });

  it('pauses on an interruption', async () => {
    const { services, sources, getState } = await startPlayer({ track: TEST_TRACK });
    services.audioSession.observeInterruptions.mock.calls[0][0]();
    expect([getState().isPlaying, listPlaying(sources)]).toEqual([false, []]);
  });

  it('releases the track when it is deactivated', async () => {
    const { services, activatePlayer } = createTestPlayer({ track: TEST_TRACK });
    activatePlayer()();
    await advanceTime();
    const loadedTrack = await services.trackPlayers.streaming.loadTrack.mock.results[0].value;
    expect(loadedTrack.releaseTrack).toHaveBeenCalledTimes(1);
  });

  it('schedules each faster pass to start exactly where the previous one stops', async () => {
    const trainer = { step: 0.25, targetSpeed: 1, onStep: jest.fn() };
    const { sources } = await startPlayer({ track: TEST_TRACK, loop: LOOP, speed: 0.75, trainer });
    await advanceTime(6 * BAR_MS);
    expect(sources[1]).toMatchObject({ rate: 1, startTimeMs: sources[0].stopTimeMs });
  });

  it('loops a long track by seeking', async () => {
    const { sources } = await startPlayer({ track: LONG_TRACK, loop: LOOP });
    await advanceTime(4.5 * BAR_MS);
    expect(sources).toMatchObject([
      { isStopped: true },
      { playerName: 'streaming', positionMs: 8 * BAR_MS },
    ]);
  });

  it.each([
    ['tooLongToShift', { ...LONG_TRACK, semitones: 2 }, {}],
    ['missing', TEST_TRACK, { getTrackUri: async () => null }],
    ['unreadable', TEST_TRACK, { getTrackUri: () => Promise.reject(new Error('EIO')) }],
  ])('runs the chart without the track when it is %s', async (trackStatus, track, services) => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const { sources, getState } = await startPlayer({ track }, services);
    await advanceTime(BAR_MS);
    expect({ ...getState(), sources }).toMatchObject({ trackStatus, barIndex: 1, sources: [] });
  });
});

it('stops and reports an output that the system refuses', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const audioOutput = { resumeOutput: () => Promise.reject(new Error('session is busy')) };
  const { getState } = await startPlayer({ hasClick: true }, { audioOutput });
  expect(getState()).toMatchObject({ isPlaying: false, hasOutputFailed: true });
});

describe('the click', () => {
  const listClicks = ({ channels: [{ clicks }] }, originMs = clicks[0].timeMs) =>
    clicks.map(({ timeMs, isAccent }) => `${Math.round(timeMs - originMs)}${isAccent ? '!' : ''}`);

  it('follows changes of tempo and metre, and accents each first beat', async () => {
    const { bars } = createTestChart({ chordPro: '| [G] |\n{time: 3/4}\n{tempo: 60}\n| [D] |' });
    const testPlayer = await startPlayer({ bars, hasClick: true });
    await advanceTime(3 * BAR_MS);
    expect(listClicks(testPlayer)).toEqual(['0!', '500', '1000', '1500', '2000!', '3000', '4000']);
  });

  it('counts in one bar before the track starts', async () => {
    const testPlayer = await startPlayer({ track: TEST_TRACK, countIn: 'audible' });
    await advanceTime(3 * BAR_MS);
    expect(listClicks(testPlayer, testPlayer.sources[0].startTimeMs)).toEqual([
      '-2000!',
      '-1500',
      '-1000',
      '-500',
    ]);
  });

  it('stays on the beat grid through 50 loop passes', async () => {
    const { channels } = await startPlayer({ loop: LOOP, speed: 0.7, hasClick: true });
    await advanceTime((200 * BAR_MS) / 0.7);
    const { clicks } = channels[0];
    expect(clicks[800].timeMs - clicks[0].timeMs).toBeCloseTo((200 * BAR_MS) / 0.7, 2);
  });
});

describe('the guitar', () => {
  const guitar = { chart: createTestChart(), capo: 0 };

  it('strums without a track', async () => {
    const { channels } = await startPlayer({ guitar });
    expect(channels[0].strums[0].midiNotes).toEqual([43, 47, 50, 55, 59, 67]);
  });

  it('is silent under a track', async () => {
    const { channels } = await startPlayer({ guitar, track: TEST_TRACK });
    expect(channels[0].strums).toEqual([]);
  });
});
