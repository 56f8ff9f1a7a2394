import { AudioManager, AudioRecorder } from 'react-native-audio-api';
import { createMicrophone } from './createMicrophone';

jest.mock('react-native-audio-api', () => ({
  AudioManager: {
    checkRecordingPermissions: jest.fn(),
    requestRecordingPermissions: jest.fn(),
    setAudioSessionOptions: jest.fn(),
    setAudioSessionActivity: jest.fn(),
  },
  AudioRecorder: jest.fn(),
}));

const SUCCESS = { status: 'success' };
const flushPromises = () => new Promise(setImmediate);
const listCategories = () =>
  AudioManager.setAudioSessionOptions.mock.calls.map(([options]) => options.iosCategory);
let recorder;

function startListening({ microphone = createMicrophone(), canPrompt = true } = {}) {
  const listener = { canPrompt, onSamples: jest.fn(), onStatus: jest.fn() };
  return { ...listener, stopListening: microphone.startListening(listener) };
}

beforeEach(() => {
  jest.clearAllMocks();
  recorder = {
    start: jest.fn(async () => SUCCESS),
    stop: jest.fn(async () => SUCCESS),
    onAudioReady: jest.fn(() => SUCCESS),
    onError: jest.fn(),
    clearOnAudioReady: jest.fn(),
    clearOnError: jest.fn(),
  };
  AudioRecorder.mockImplementation(() => recorder);
  AudioManager.checkRecordingPermissions.mockResolvedValue('Undetermined');
  AudioManager.requestRecordingPermissions.mockResolvedValue('Granted');
});

describe('createMicrophone', () => {
  it('reports "listening" once the permission is granted', async () => {
    const { onStatus } = startListening();
    await flushPromises();
    expect(onStatus.mock.calls).toEqual([['listening']]);
  });

  it('delivers the valid frames of a buffer with its sample rate', async () => {
    const { onSamples } = startListening();
    await flushPromises();
    const buffer = { sampleRate: 48000, getChannelData: () => Float32Array.of(1, -1, 0) };
    recorder.onAudioReady.mock.calls[0][1]({ buffer, numFrames: 2 });
    expect(onSamples).toHaveBeenCalledWith(Float32Array.of(1, -1), 48000);
  });

  it('reports "refused" when the permission is denied', async () => {
    AudioManager.requestRecordingPermissions.mockResolvedValue('Denied');
    const { onStatus } = startListening();
    await flushPromises();
    expect(onStatus.mock.calls).toEqual([['refused']]);
  });

  it('shows no prompt when canPrompt is false', async () => {
    startListening({ canPrompt: false });
    await flushPromises();
    expect(AudioManager.requestRecordingPermissions).not.toHaveBeenCalled();
  });

  it('reports "unavailable" when the recorder does not start', async () => {
    const warning = jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    recorder.start.mockResolvedValue({ status: 'error', message: 'input is busy' });
    const { onStatus } = startListening();
    await flushPromises();
    warning.mockRestore();
    expect(onStatus.mock.calls).toEqual([['unavailable']]);
  });

  it('starts no recorder when stopped during the prompt', async () => {
    startListening().stopListening();
    await flushPromises();
    expect(recorder.start).not.toHaveBeenCalled();
  });

  it('stops the recorder and restores the playback session', async () => {
    const { stopListening } = startListening();
    await flushPromises();
    stopListening();
    await flushPromises();
    expect(recorder.stop).toHaveBeenCalledTimes(1);
    expect(listCategories()).toEqual(['playAndRecord', 'playback']);
  });

  it('finishes one stop before the next start', async () => {
    const microphone = createMicrophone();
    const { stopListening } = startListening({ microphone });
    await flushPromises();
    recorder.stop.mockImplementation(flushPromises);
    stopListening();
    startListening({ microphone });
    await flushPromises();
    await flushPromises();
    expect(listCategories()).toEqual(['playAndRecord', 'playback', 'playAndRecord']);
  });
});
