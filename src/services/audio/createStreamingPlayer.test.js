import { createAudioPlayer } from 'expo-audio';
import { createStreamingPlayer } from './createStreamingPlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn() }));

let player;

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  player = {
    isLoaded: true,
    duration: 60,
    currentTime: 10,
    addListener: jest.fn(() => ({ remove: jest.fn() })),
    seekTo: jest.fn(async () => {}),
    ...Object.fromEntries(
      ['setPlaybackRate', 'play', 'pause', 'remove', 'release'].map((name) => [name, jest.fn()]),
    ),
  };
  createAudioPlayer.mockReturnValue(player);
});
afterEach(() => jest.useRealTimers());

const loadTrack = () =>
  createStreamingPlayer({ getTimeMs: () => Date.now() }).loadTrack('file:///audio.mp3');

const emitStatus = (status) =>
  player.addListener.mock.calls.forEach(([, listener]) => listener(status));

async function startSource() {
  const source = (await loadTrack()).createSource({ positionMs: 10000, rate: 0.5 });
  source.startSource({ startTimeMs: 1000 });
  return source;
}

it('keeps the audio session active across pauses', async () => {
  await loadTrack();
  expect(createAudioPlayer).toHaveBeenLastCalledWith(
    { uri: 'file:///audio.mp3' },
    { keepAudioSessionActive: true },
  );
});

it('corrects the pitch at high quality', async () => {
  await startSource();
  expect([player.shouldCorrectPitch, player.setPlaybackRate.mock.calls]).toEqual([
    true,
    [[0.5, 'high']],
  ]);
});

it('seeks with zero tolerance', async () => {
  await startSource();
  expect(player.seekTo).toHaveBeenCalledWith(10, 0, 0);
});

it('plays at startTimeMs and no earlier', async () => {
  await startSource();
  await jest.advanceTimersByTimeAsync(999);
  expect(player.play).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(player.play).toHaveBeenCalledTimes(1);
});

it('does not play a source that was stopped during its seek', async () => {
  player.seekTo.mockReturnValue(new Promise((resolve) => setTimeout(resolve, 2000)));
  const source = await startSource();
  await jest.advanceTimersByTimeAsync(1500);
  source.stopSource();
  await jest.advanceTimersByTimeAsync(1500);
  expect(player.play).not.toHaveBeenCalled();
});

it('pauses again, muted, when the library resumes a stopped source', async () => {
  const source = await startSource();
  await jest.advanceTimersByTimeAsync(2000);
  source.stopSource();
  emitStatus({ playing: true });
  expect([player.muted, player.pause.mock.calls.length]).toEqual([true, 2]);
});

it('lets the next source play unmuted', async () => {
  (await startSource()).stopSource();
  await startSource();
  await jest.advanceTimersByTimeAsync(2000);
  emitStatus({ playing: true });
  expect([player.muted, player.pause.mock.calls.length]).toEqual([false, 1]);
});

it('reports how far its position is behind the schedule, less the output latency', async () => {
  const source = await startSource();
  await jest.advanceTimersByTimeAsync(3000);
  player.currentTime = 10.9;
  expect(source.getLagMs()).toBeCloseTo(200 - 20);
});

it('stops accumulating lag at the end of the track', async () => {
  const source = await startSource();
  await jest.advanceTimersByTimeAsync(200000);
  player.currentTime = 60;
  expect(source.getLagMs()).toBe(0);
});

it('stops accumulating lag after a playback error', async () => {
  const source = await startSource();
  emitStatus({ error: 'malformed frame' });
  await jest.advanceTimersByTimeAsync(5000);
  expect(source.getLagMs()).toBe(0);
});

it('releases a player that fails to load', async () => {
  player.isLoaded = false;
  const promise = loadTrack();
  emitStatus({ isLoaded: false, error: 'unsupported format' });
  await expect(promise).rejects.toThrow('unsupported format');
  expect(player.release).toHaveBeenCalledTimes(1);
});
