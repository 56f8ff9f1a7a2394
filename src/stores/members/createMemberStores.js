import { createMemberStore } from './createMemberStore';

export function createMemberStores(dependencies, { account, outbox, queries }) {
  return {
    members: createMemberStore({
      ...dependencies,
      requestServer: account.getState().requestServer,
      enqueueChange: outbox.getState().enqueueChange,
      queryStore: queries,
    }),
  };
}
