import { formatCount, formatNumber } from '../format';
import { LEADERBOARD_SIZE } from './queries';

export const PODIUM_SIZE = 3;

const ORDINAL_SUFFIXES = { 1: 'st', 2: 'nd', 3: 'rd' };

/** formatOrdinal(22) returns "22nd". */
export function formatOrdinal(rank) {
  const isTeen = Math.floor(rank / 10) % 10 === 1;
  return `${formatNumber(rank)}${(!isTeen && ORDINAL_SUFFIXES[rank % 10]) || 'th'}`;
}

/** Equal points share a rank, and the ranks that they cover are skipped: 1, 2, 2, 4. */
const getRank = (profiles, points) =>
  1 + profiles.filter((profile) => profile.points > points).length;

/**
 * Returns `{ id, displayName, points, rank, isOwn, isBlocked }` for each of `profiles`, which are in
 * descending order of points. A blocked player keeps the rank, so that all users see the same ranks.
 */
export function listLeaderboardEntries(profiles, { uid, blockedIds }) {
  return profiles.map(({ id, displayName, points }) => ({
    id,
    displayName: blockedIds.has(id) ? 'Blocked player' : displayName,
    points,
    rank: getRank(profiles, points),
    isOwn: id === uid,
    isBlocked: blockedIds.has(id),
  }));
}

/**
 * Returns the standing `{ rank, next }` of a score of `points`, where `next` is the `{ rank, points }`
 * of the next higher score or null. Returns null if `topProfiles` may lack a higher score.
 */
export function findStanding(topProfiles, points) {
  if (topProfiles.length === 0 || points < topProfiles.at(-1).points) return null;
  const nextProfile = topProfiles.filter((profile) => profile.points > points).at(-1);
  return {
    rank: getRank(topProfiles, points),
    next: nextProfile
      ? { rank: getRank(topProfiles, nextProfile.points), points: nextProfile.points }
      : null,
  };
}

/** Returns the caption of the user's own row. `standing` is null while it is unknown. */
export function describeStanding({ points, standing, topProfiles }) {
  if (points === 0) return 'Pass a lesson to get ranked';
  if (standing?.next)
    return `${formatCount(standing.next.points - points, 'point')} behind ${formatOrdinal(standing.next.rank)}`;
  if (standing) {
    const isTied = topProfiles.filter((profile) => profile.points === points).length > 1;
    return isTied ? 'Tied for the lead' : 'You’re in the lead';
  }
  if (topProfiles.length === 0) return 'Not ranked yet';
  return `${formatCount(topProfiles.at(-1).points - points, 'point')} from the top ${LEADERBOARD_SIZE}`;
}
