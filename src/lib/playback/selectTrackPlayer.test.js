import { TEST_TRACK } from '../../../tests/support/playerFixtures';
import { DEFAULT_PLAYER_OPTIONS } from './playerOptions';
import { selectTrackPlayer } from './selectTrackPlayer';

const LOOP = { startBar: 1, endBar: 2 };
const TEN_MINUTES_MS = 600000;

it.each([
  [{}, {}, 'streaming'],
  [{ speed: 0.5, countIn: 'silent' }, {}, 'streaming'],
  [{ loop: LOOP }, {}, 'buffered'],
  [{ hasClick: true }, {}, 'buffered'],
  [{ countIn: 'audible' }, {}, 'buffered'],
  [{}, { isSampleAccurate: true }, 'buffered'],
  [{}, { semitones: -1, durationMs: TEN_MINUTES_MS }, 'buffered'],
  [{ loop: LOOP, hasClick: true }, { durationMs: TEN_MINUTES_MS + 1 }, 'streaming'],
  [{}, { semitones: 1, durationMs: TEN_MINUTES_MS + 1 }, null],
])('selects for options %j and track %j the player %p', (options, track, expectedName) => {
  expect(
    selectTrackPlayer({
      ...DEFAULT_PLAYER_OPTIONS,
      ...options,
      track: { ...TEST_TRACK, ...track },
    }),
  ).toBe(expectedName);
});
