import { useEffect, useEffectEvent } from 'react';
import { useAppStore, useStoreActions } from '../contexts/StoresContext';
import { getQueryKey } from '../lib/remote/queries';

const LOADING_RESULT = { documents: null, status: 'loading', error: null };

/** Returns the uid of the signed-in account, or null. */
export const useUid = () => useAppStore('queries', ({ uid }) => uid);

/**
 * Observes `getQuery(uid)` while an account is signed in and the query is not null. Returns its result
 * (see createQueryStore) with a `retry` function.
 */
export function useRemoteQuery(getQuery) {
  const { observeQuery, retryQuery } = useStoreActions('queries');
  const uid = useUid();
  const query = uid === null ? null : getQuery(uid);
  const key = query && getQueryKey(query);
  const result = useAppStore('queries', ({ resultsByKey }) => resultsByKey.get(key));
  const startObserving = useEffectEvent(() => observeQuery(query));

  useEffect(() => (key ? startObserving() : undefined), [key, uid]);

  return { ...(result ?? LOADING_RESULT), retry: () => query && retryQuery(query) };
}
