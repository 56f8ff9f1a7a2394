import { getLeaderboardQuery } from '../../../src/lib/members/queries';
import { createPremiumLogin } from '../../support/accountFixtures';
import { deleteProfiles, storeProfiles } from '../../support/memberFixtures';
import { startSignedInDevice, stopDevices } from './startDevice';

// Above the points of every other test, which shares the emulator's project.
const BASE_POINTS = 1_000_000;
// 60 scores in tied pairs, from BASE_POINTS + 300 down to BASE_POINTS + 10.
const SCORES = Array.from(
  { length: 60 },
  (_, index) => BASE_POINTS + 300 - 10 * Math.floor(index / 2),
);

let profiles;
let device;

beforeAll(async () => {
  profiles = await storeProfiles(SCORES.map((points) => ({ displayName: 'Player', points })));
  device = await startSignedInDevice(await createPremiumLogin());
});

afterAll(async () => {
  await stopDevices();
  await deleteProfiles(profiles);
});

it('lists the 50 highest scores', async () => {
  const { documents } = await device.stores.queries.getState().readQuery(getLeaderboardQuery());
  expect(documents.map(({ points }) => points)).toEqual(SCORES.slice(0, 50));
});

it('reads the shared ranks of a score below the top 50 and of the next score', async () => {
  expect(await device.stores.members.getState().readStanding(BASE_POINTS + 10)).toEqual({
    rank: 59,
    next: { rank: 57, points: BASE_POINTS + 20 },
  });
});

it('reads a standing with three queries', async () => {
  const spies = ['readQuery', 'countDocuments'].map((name) => jest.spyOn(device.server, name));
  await device.stores.members.getState().readStanding(BASE_POINTS + 10);
  expect(spies.flatMap(({ mock }) => mock.calls)).toHaveLength(3);
});
