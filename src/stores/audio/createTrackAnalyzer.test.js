import { createTestAudioServices } from '../../../tests/support/services/createTestAudioServices';
import { MAX_ANALYZED_TRACK_MINUTES, MS_PER_MINUTE } from '../../constants/audio';
import { createTrackAnalyzer } from './createTrackAnalyzer';

const MAX_DURATION_MS = MAX_ANALYZED_TRACK_MINUTES * MS_PER_MINUTE;

async function analyzeDuration(headerDurationMs) {
  const { audioDecoder } = createTestAudioServices();
  audioDecoder.readDurationMs.mockResolvedValue(headerDurationMs);
  const analysis = await createTrackAnalyzer({ audioDecoder })('track', 'file:///audio.mp3');
  return { analysis, decodeCount: audioDecoder.decodeChannels.mock.calls.length };
}

it('decodes a track of exactly MAX_ANALYZED_TRACK_MINUTES', async () => {
  expect((await analyzeDuration(MAX_DURATION_MS)).decodeCount).toBe(1);
});

it('takes the duration of a longer track from its header, without decoding it', async () => {
  expect(await analyzeDuration(MAX_DURATION_MS + 1)).toEqual({
    analysis: { durationMs: MAX_DURATION_MS + 1, peaks: null, tempoExcerpt: null },
    decodeCount: 0,
  });
});
