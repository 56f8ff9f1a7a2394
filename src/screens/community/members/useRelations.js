import { useMemo } from 'react';
import { useRemoteQuery } from '../../../hooks/useRemoteQuery';
import { getBlocksQuery, getFollowsQuery } from '../../../lib/members/queries';

function useIdSet({ documents }, idField) {
  return useMemo(
    () => new Set(documents?.map((relation) => relation[idField])),
    [documents, idField],
  );
}

/** Returns the sets `followedIds` and `blockedIds`, which are empty until their `results` have loaded. */
export function useRelations() {
  const follows = useRemoteQuery(getFollowsQuery);
  const blocks = useRemoteQuery(getBlocksQuery);
  return {
    followedIds: useIdSet(follows, 'followeeId'),
    blockedIds: useIdSet(blocks, 'blockedId'),
    results: [follows, blocks],
  };
}
