import { createAccountData } from './createAccountData';
import { createAccountStore } from './createAccountStore';

export function createAccountStores(dependencies, stores) {
  const accountData = createAccountData(dependencies, stores);
  return {
    account: createAccountStore({
      ...dependencies,
      accountData,
      planStore: stores.plan,
      toastStore: stores.toasts,
    }),
    progressSync: accountData.progressSyncStore,
  };
}
