import { useEffect, useState } from 'react';
import { useStoreActions } from '../../../../contexts/StoresContext';
import { findStanding } from '../../../../lib/members/leaderboard';

/**
 * Returns the standing (see findStanding) of a score of `points`, or null while it is unknown. The
 * server is asked only below the profiles of `topResult`, and again when they have reconnected.
 */
export function useStanding(points, topResult) {
  const { readStanding } = useStoreActions('members');
  const [answer, setAnswer] = useState(null);
  const localStanding = findStanding(topResult.documents, points);
  const needsServer = points > 0 && localStanding === null && topResult.status === 'ready';

  useEffect(() => {
    if (!needsServer) return undefined;
    let isCurrent = true;
    readStanding(points).then(
      (standing) => isCurrent && setAnswer({ points, standing }),
      (error) => console.warn(`readStanding failed for points ${points}`, error),
    );
    return () => {
      isCurrent = false;
    };
  }, [needsServer, points, readStanding]);

  return localStanding ?? (answer?.points === points ? answer.standing : null);
}
