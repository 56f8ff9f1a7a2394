import { createTestSong } from '../../../tests/support/songFixtures';
import { createTrackOption } from './playerOptions';

it.each([
  [{ transpose: 2 }, 2],
  [{ capo: 4, writtenCapo: 2 }, 0],
  [{ transpose: 2, trackKeyOffset: 2 }, 0],
  [{ trackKeyOffset: -1 }, 1],
])('shifts the track of a song with %j by %i semitones', (fields, expectedSemitones) => {
  expect(createTrackOption(createTestSong(fields), { durationMs: 1000 }).semitones).toBe(
    expectedSemitones,
  );
});
