import fc from 'fast-check';
import {
  describeStanding,
  findStanding,
  formatOrdinal,
  listLeaderboardEntries,
} from './leaderboard';

const createProfiles = (...scores) =>
  scores.map((points, index) => ({ id: `user${index}`, displayName: `Player ${index}`, points }));
const listEntries = (profiles, options) =>
  listLeaderboardEntries(profiles, { uid: null, blockedIds: new Set(), ...options });

it.each([
  [1, '1st'],
  [2, '2nd'],
  [3, '3rd'],
  [4, '4th'],
  [11, '11th'],
  [13, '13th'],
  [22, '22nd'],
  [112, '112th'],
  [1001, '1,001st'],
])('formats rank %i as %s', (rank, expectedText) => expect(formatOrdinal(rank)).toBe(expectedText));

describe('listLeaderboardEntries', () => {
  it('gives equal points one rank and skips the ranks that they cover', () => {
    expect(listEntries(createProfiles(30, 20, 20, 10)).map(({ rank }) => rank)).toEqual([
      1, 2, 2, 4,
    ]);
  });

  it('hides the name of a blocked player and keeps the rank', () => {
    const [entry] = listEntries(createProfiles(30, 20), { blockedIds: new Set(['user0']) });
    expect(entry).toMatchObject({ displayName: 'Blocked player', rank: 1 });
  });

  it('marks only the entry of uid as own', () => {
    const entries = listEntries(createProfiles(30, 20), { uid: 'user1' });
    expect(entries.map(({ isOwn }) => isOwn)).toEqual([false, true]);
  });
});

describe('findStanding', () => {
  it('returns the shared rank of the next higher score', () => {
    expect(findStanding(createProfiles(30, 20, 20, 10), 10)).toEqual({
      rank: 4,
      next: { rank: 2, points: 20 },
    });
  });

  it('returns null below the last listed score', () => {
    expect(findStanding(createProfiles(30, 20), 15)).toBeNull();
  });

  it('returns null or the standing among all profiles for any prefix of them', () => {
    const scoreLists = fc.array(fc.integer({ min: 1, max: 8 }), { minLength: 1 });
    fc.assert(
      fc.property(scoreLists, fc.nat(10), (scores, prefixLength) => {
        const profiles = createProfiles(...[...scores].sort((a, b) => b - a));
        const standing = findStanding(profiles.slice(0, prefixLength), scores[0]);
        expect([null, findStanding(profiles, scores[0])]).toContainEqual(standing);
      }),
    );
  });
});

describe('describeStanding', () => {
  it.each([
    [415, [500, 430, 415], '15 points behind 2nd'],
    [500, [500, 430], 'You’re in the lead'],
    [500, [500, 500], 'Tied for the lead'],
    [0, [500], 'Pass a lesson to get ranked'],
    [400, [500, 430], '30 points from the top 50'],
    [10, [], 'Not ranked yet'],
  ])('describes %i points among %j as "%s"', (points, scores, expectedText) => {
    const topProfiles = createProfiles(...scores);
    const standing = findStanding(topProfiles, points);
    expect(describeStanding({ points, standing, topProfiles })).toBe(expectedText);
  });
});
