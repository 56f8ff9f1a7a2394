import { isPending } from '../../lib/remote/writes';
import { createOutboxStore } from './createOutboxStore';
import { createQueryStore } from './createQueryStore';

/** Creates the stores through which teaching and community read and write the server's documents. */
export function createRemoteStores(dependencies, { account }) {
  const { requestServer } = account.getState();
  const outbox = createOutboxStore({
    ...dependencies,
    requestServer,
    getQueries: () => queries.getState(),
  });
  const queries = createQueryStore({
    ...dependencies,
    requestServer,
    getPendingWrites: () =>
      outbox
        .getState()
        .entries.filter(isPending)
        .flatMap(({ writes }) => writes),
  });

  // This subscription precedes those of later stores and of components, which see the new uid.
  account.subscribe((state) => {
    const uid = state.account?.uid ?? null;
    if (uid === queries.getState().uid) return;
    for (const store of [outbox, queries])
      store
        .getState()
        .selectAccount(uid)
        .catch((error) => console.warn(`selectAccount failed for uid ${uid}`, error));
  });

  return { outbox, queries };
}
