import { decodeAudioData, getAudioDuration } from 'react-native-audio-api';

/** The buffered player's decoder. It keeps an MP3's encoder delay, so the waveform must too. */
export const audioDecoder = {
  readDurationMs: async (uri) => (await getAudioDuration(uri)) * 1000,

  /** Resolves to a Float32Array for each channel. */
  async decodeChannels(uri, sampleRate) {
    const buffer = await decodeAudioData(uri, sampleRate);
    return Array.from({ length: buffer.numberOfChannels }, (_, index) =>
      buffer.getChannelData(index),
    );
  },
};
