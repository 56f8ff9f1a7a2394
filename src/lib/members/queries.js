import { blockSchema, followSchema, profileSchema } from './schemas';

export const LEADERBOARD_SIZE = 50;

export const getProfileQuery = (userId) => ({
  collection: 'profiles',
  schema: profileSchema,
  documentId: userId,
  cacheName: `profiles/${userId}`,
});

export const getFollowsQuery = (uid) => ({
  collection: 'follows',
  schema: followSchema,
  where: [['followerId', '==', uid]],
  cacheName: 'follows',
});

export const getBlocksQuery = (uid) => ({
  collection: 'blocks',
  schema: blockSchema,
  where: [['userId', '==', uid]],
  cacheName: 'blocks',
});

/** The profiles that have more than `points`. */
export const getHigherProfilesQuery = (points) => ({
  collection: 'profiles',
  schema: profileSchema,
  where: [['points', '>', points]],
});

/** The profile with the lowest score above `points`. */
export const getNextProfileQuery = (points) => ({
  ...getHigherProfilesQuery(points),
  orderBy: ['points', 'asc'],
  limit: 1,
});

export const getLeaderboardQuery = () => ({
  ...getHigherProfilesQuery(0),
  orderBy: ['points', 'desc'],
  limit: LEADERBOARD_SIZE,
  cacheName: 'leaderboard',
});
