import { audioDecoder } from './audioDecoder';

jest.mock('react-native-audio-api', () => ({
  getAudioDuration: async () => 1.5,
  decodeAudioData: async (uri, sampleRate) => ({
    numberOfChannels: 2,
    getChannelData: (index) => [index, sampleRate],
  }),
}));

it('returns the duration in milliseconds', async () => {
  expect(await audioDecoder.readDurationMs('file:///audio.m4a')).toBe(1500);
});

it('decodes every channel at the requested sample rate', async () => {
  expect(await audioDecoder.decodeChannels('file:///audio.m4a', 11025)).toEqual([
    [0, 11025],
    [1, 11025],
  ]);
});
