import { BAR_MS, createTestChart, createTestPlayer } from '../../tests/support/playerFixtures';

const LOOP = { startBar: 9, endBar: 12 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startPlayer(options) {
  const testPlayer = createTestPlayer(options);
  testPlayer.startPlayback();
  return testPlayer;
}

it.each([0.5, 1, 1.25])('changes bar after barMs / speed at speed %p', (speed) => {
  const { getState } = startPlayer({ speed });
  jest.advanceTimersByTime(BAR_MS / speed - 1);
  expect(getState().barIndex).toBe(0);
  jest.advanceTimersByTime(1);
  expect(getState().barIndex).toBe(1);
});

it('notifies its subscribers once for each bar', () => {
  const { player } = startPlayer();
  const listener = jest.fn();
  player.subscribe(listener);
  jest.advanceTimersByTime(5 * BAR_MS);
  expect(listener).toHaveBeenCalledTimes(5);
});

it('follows a tempo change in the chart', () => {
  const { bars } = createTestChart({ chordPro: '| [G] | [C] |\n{tempo: 60}\n| [D] | [G] |' });
  const { getState } = startPlayer({ bars });
  jest.advanceTimersByTime(4 * BAR_MS - 1);
  expect(getState().barIndex).toBe(2);
});

it('plays bar 9 after bar 12 in a loop of bars 9 to 12', () => {
  const { player } = startPlayer({ loop: LOOP, speed: 0.7 });
  const barNumbers = [];
  player.subscribe(({ barIndex }) => barNumbers.push(barIndex + 1));
  jest.advanceTimersByTime((8.5 * BAR_MS) / 0.7);
  expect(barNumbers).toEqual([10, 11, 12, 9, 10, 11, 12, 9]);
});

it('continues to bar 13 once the loop is cleared', () => {
  const { getState, changeOptions } = startPlayer({ loop: LOOP });
  jest.advanceTimersByTime(7 * BAR_MS);
  changeOptions({ loop: null });
  jest.advanceTimersByTime(BAR_MS);
  expect(getState().barIndex).toBe(12);
});

it('moves to a new loop that does not contain the position', () => {
  const { getState, changeOptions } = startPlayer();
  changeOptions({ loop: LOOP });
  expect(getState().barIndex).toBe(8);
});

it('keeps the position within the bar when the tempo changes', () => {
  const { getPositionMs, changeOptions } = startPlayer();
  jest.advanceTimersByTime(1.5 * BAR_MS);
  changeOptions({ bars: createTestChart({ bpm: 60 }).bars });
  expect(getPositionMs()).toBe(3 * BAR_MS);
});

it('resumes at the paused position', () => {
  const { getPositionMs, pausePlayback, startPlayback } = startPlayer();
  jest.advanceTimersByTime(700);
  pausePlayback();
  jest.advanceTimersByTime(5000);
  startPlayback();
  expect(getPositionMs()).toBe(700);
});

it('signals the end of the song and returns to bar 1', () => {
  const { getState } = startPlayer();
  jest.advanceTimersByTime(16 * BAR_MS);
  expect(getState()).toMatchObject({ isPlaying: false, barIndex: 0, endCount: 1 });
});

it('leaves no timer when a subscriber pauses it', () => {
  const { player, pausePlayback } = startPlayer();
  player.subscribe(pausePlayback);
  jest.advanceTimersByTime(BAR_MS);
  expect(jest.getTimerCount()).toBe(0);
});

it('does not start a chart without bars', () => {
  expect(startPlayer({ bars: [] }).getState().isPlaying).toBe(false);
});

describe('with a silent count-in', () => {
  it('publishes each beat before bar 1 advances', () => {
    const { player, startPlayback } = createTestPlayer({ countIn: 'silent' });
    const states = [];
    player.subscribe(({ countInBeat, barIndex }) =>
      states.push([Date.now(), countInBeat, barIndex]),
    );
    startPlayback();
    jest.advanceTimersByTime(2 * BAR_MS);
    expect(states).toEqual([
      [0, 1, 0],
      [500, 2, 0],
      [1000, 3, 0],
      [1500, 4, 0],
      [2000, null, 0],
      [4000, null, 1],
    ]);
  });

  it('skips it on request', () => {
    const { getState, startPlayback } = createTestPlayer({ countIn: 'silent' });
    startPlayback({ hasCountIn: false });
    expect(getState().countInBeat).toBeNull();
  });

  it('does not repeat it after a speed change', () => {
    const { getState, changeOptions } = startPlayer({ countIn: 'silent' });
    jest.advanceTimersByTime(1.5 * BAR_MS);
    changeOptions({ speed: 0.9 });
    expect(getState().countInBeat).toBeNull();
  });
});

it('raises the speed by one step at each pass until the target', () => {
  const onStep = jest.fn();
  startPlayer({ loop: LOOP, speed: 0.8, trainer: { step: 0.15, targetSpeed: 1, onStep } });
  jest.advanceTimersByTime(20 * BAR_MS);
  expect(onStep.mock.calls).toEqual([[0.95], [1]]);
});
