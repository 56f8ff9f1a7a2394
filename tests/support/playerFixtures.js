import { buildChart } from '../../src/lib/chart/buildChart';
import { createPlayer } from '../../src/stores/createPlayer';
import { createTestServices } from './createTestServices';
import { createTestSong } from './songFixtures';

export const BAR_MS = 2000;
export const TEST_TRACK = {
  id: 'track',
  isMissing: false,
  durationMs: 16 * BAR_MS,
  offsetMs: 0,
  semitones: 0,
  isSampleAccurate: false,
};

/** Returns a chart of 16 bars of BAR_MS, unless `fields` of the song say otherwise. */
export const createTestChart = (fields) =>
  buildChart(
    createTestSong({
      chordPro: '| [G] | [C] | [D] | [G] |\n'.repeat(4),
      originalKey: 'G',
      bpm: 120,
      ...fields,
    }),
  );

/** Returns a player on test services. Both clocks start at 0, so Jest's fake timers must be on. */
export function createTestPlayer(initialOptions, serviceOverrides) {
  jest.setSystemTime(0);
  const services = {
    ...createTestServices(),
    getTrackUri: async () => 'memory://track',
    ...serviceOverrides,
  };
  let options = { bars: createTestChart().bars, ...initialOptions };
  const player = createPlayer(services, options);
  return {
    ...player.getState(),
    player,
    services,
    getState: player.getState,
    sources: services.trackPlayers.sources,
    channels: services.synthesizer.channels,
    changeOptions(changes) {
      options = { ...options, ...changes };
      player.getState().setOptions(options);
    },
  };
}
