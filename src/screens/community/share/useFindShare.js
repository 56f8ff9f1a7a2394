import { useRemoteQuery, useUid } from '../../../hooks/useRemoteQuery';
import { getArrangementId } from '../../../lib/arrangements/arrangements';
import { getOwnArrangementsQuery } from '../../../lib/arrangements/queries';

/** Returns `findShare(songId)`, which returns the user's arrangement of that song or undefined. */
export function useFindShare() {
  const uid = useUid();
  const { documents } = useRemoteQuery(getOwnArrangementsQuery);
  return function findShare(songId) {
    const arrangementId = getArrangementId(uid, songId);
    return documents?.find(({ id }) => id === arrangementId);
  };
}
