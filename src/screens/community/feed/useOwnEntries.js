import { useMemo } from 'react';
import { useRemoteQuery } from '../../../hooks/useRemoteQuery';
import { getOwnArrangementsQuery } from '../../../lib/arrangements/queries';
import { useOwnProfile } from '../members/useOwnProfile';

/** Returns the live result (useRemoteQuery) of the user's arrangements, each with its `owner`. */
export function useOwnEntries() {
  const result = useRemoteQuery(getOwnArrangementsQuery);
  const { profile } = useOwnProfile();
  const documents = useMemo(
    () =>
      result.documents &&
      (profile ? result.documents.map((arrangement) => ({ ...arrangement, owner: profile })) : []),
    [result.documents, profile],
  );
  return { ...result, documents };
}
