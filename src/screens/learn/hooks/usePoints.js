import { useRemoteQuery } from '../../../hooks/useRemoteQuery';
import { getProfileQuery } from '../../../lib/members/queries';

/** Returns the user's leaderboard points, or null without a community profile. */
export const usePoints = () => useRemoteQuery(getProfileQuery).documents?.[0]?.points ?? null;
