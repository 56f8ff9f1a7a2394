import { useRemoteQuery } from '../../../hooks/useRemoteQuery';
import { getProfileQuery } from '../../../lib/members/queries';

/**
 * Returns `{ profile, result }`. `profile` is null until a handle is claimed, and also while
 * `result.documents` (useRemoteQuery) is null.
 */
export function useOwnProfile() {
  const result = useRemoteQuery(getProfileQuery);
  return { profile: result.documents?.[0] ?? null, result };
}
