import { setAudioModeAsync } from 'expo-audio';
import { AppState, Platform } from 'react-native';
import { AudioManager } from 'react-native-audio-api';
import { audioSession, configureAudioSession } from './audioSession';

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn() }));
jest.mock('react-native-audio-api', () => ({
  AudioManager: {
    setAudioSessionOptions: jest.fn(),
    observeAudioInterruptions: jest.fn(),
    addSystemEventListener: jest.fn(),
    getDevicesInfo: jest.fn(),
  },
}));

let listeners;
let outputIds;
let onInterrupt;
let stopObserving;

function addListener(name, listener) {
  listeners.set(name, listener);
  return { remove: () => listeners.delete(name) };
}

// iOS sends an event; Android only changes its list of outputs.
async function changeOutputs(nextOutputIds, reason) {
  await jest.advanceTimersByTimeAsync(0);
  outputIds = nextOutputIds;
  if (Platform.OS === 'ios') listeners.get('routeChange')({ reason });
  await jest.advanceTimersByTimeAsync(1000);
}

beforeEach(() => {
  jest.useFakeTimers();
  listeners = new Map();
  outputIds = ['speaker', 'headphones'];
  onInterrupt = jest.fn();
  jest.spyOn(AppState, 'addEventListener').mockImplementation(addListener);
  AudioManager.addSystemEventListener.mockImplementation(addListener);
  AudioManager.getDevicesInfo.mockImplementation(async () => ({
    availableOutputs: outputIds.map((id) => ({ id })),
  }));
  stopObserving = audioSession.observeInterruptions(onInterrupt);
});
afterEach(() => jest.useRealTimers());

it('configures both libraries to play with the silent switch on', async () => {
  await configureAudioSession();
  expect(setAudioModeAsync.mock.lastCall).toMatchObject([{ playsInSilentMode: true }]);
  expect(AudioManager.setAudioSessionOptions.mock.lastCall).toMatchObject([
    { iosCategory: 'playback' },
  ]);
});

it('reports the start of a call but not its end', () => {
  for (const type of ['began', 'ended']) listeners.get('interruption')({ type });
  expect(onInterrupt).toHaveBeenCalledTimes(1);
});

it('reports disconnected headphones', async () => {
  await changeOutputs(['speaker'], 'OldDeviceUnavailable');
  expect(onInterrupt).toHaveBeenCalledTimes(1);
});

it('ignores a newly connected output', async () => {
  await changeOutputs([...outputIds, 'usb'], 'NewDeviceAvailable');
  expect(onInterrupt).not.toHaveBeenCalled();
});

it('reports the background but not an inactive state', () => {
  for (const state of ['inactive', 'background']) listeners.get('change')(state);
  expect(onInterrupt).toHaveBeenCalledTimes(1);
});

it('releases the audio focus, its listeners and its timer when stopped', () => {
  stopObserving();
  expect(AudioManager.observeAudioInterruptions).toHaveBeenLastCalledWith(false);
  expect([listeners.size, jest.getTimerCount()]).toEqual([0, 0]);
});
