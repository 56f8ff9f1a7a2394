import { findMissingIndex } from '../../../tests/support/findMissingIndex';
import {
  getBlocksQuery,
  getFollowsQuery,
  getHigherProfilesQuery,
  getLeaderboardQuery,
  getNextProfileQuery,
  getProfileQuery,
} from './queries';

it.each(
  Object.entries({
    profile: getProfileQuery('uid'),
    follows: getFollowsQuery('uid'),
    blocks: getBlocksQuery('uid'),
    leaderboard: getLeaderboardQuery(),
    higherProfiles: getHigherProfilesQuery(10),
    nextProfile: getNextProfileQuery(10),
  }),
)('has the index of the %s query', (name, query) => {
  expect(findMissingIndex(query)).toBeNull();
});
