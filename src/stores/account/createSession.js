import { createAccountError } from '../../lib/account/accountErrors';
import { accountSchema } from '../../lib/account/accountSchemas';
import { createSingleRecord } from '../createSingleRecord';

/**
 * Tracks who is signed in. The account is also stored locally, so that a launch shows its data
 * without loading Firebase. Transitions run one at a time; `onChange` receives the account or null.
 */
export function createSession({
  database,
  serverLoader,
  accountData,
  planStore,
  toastStore,
  onChange,
}) {
  let account = null;
  let storedAccount = null;
  let transitionQueue = Promise.resolve();
  let unsubscribeFromAuth = null;
  const record = createSingleRecord({
    database,
    name: 'account',
    schema: accountSchema.nullable(),
    defaultValue: null,
    onChange: (value) => (storedAccount = value),
  });

  function enqueueTransition(runTransition) {
    const result = transitionQueue.then(runTransition);
    transitionQueue = Promise.allSettled([result]);
    return result;
  }

  async function publishAccount(nextAccount) {
    if (nextAccount?.uid !== account?.uid)
      await accountData.selectAccount(nextAccount?.uid ?? null);
    account = nextAccount;
    onChange(account);
  }

  const updateAccount = (nextAccount) =>
    enqueueTransition(async () => {
      if (nextAccount.uid !== account?.uid) return;
      await publishAccount(nextAccount);
      await record.saveValue(() => nextAccount);
    });

  const endSession = () =>
    enqueueTransition(async () => {
      if (account === null) return;
      unsubscribeFromAuth?.();
      await publishAccount(null);
      await serverLoader.getServer().signOut();
      planStore.getState().refreshEntitlement();
      await record.saveValue(() => null);
    });

  async function endRejectedSession() {
    if (account === null) return;
    toastStore
      .getState()
      .showToast({ message: createAccountError('sign-in-required').message, tone: 'error' });
    await endSession();
  }

  // Firebase ends the session itself once the account is deleted or disabled, or its password changes.
  function connectAccount() {
    const { uid } = account;
    unsubscribeFromAuth = serverLoader.getServer().observeAccount((serverAccount) => {
      const transition =
        serverAccount?.uid === uid ? updateAccount(serverAccount) : endRejectedSession();
      transition.catch((error) => console.warn('The account record was not stored', error));
    });
    accountData.startSync(uid);
  }

  return {
    updateAccount,
    endSession,
    endRejectedSession,

    async loadSession() {
      await record.loadValue();
      if (storedAccount && serverLoader.isConfigured) await publishAccount(storedAccount);
    },

    resumeSession: () =>
      enqueueTransition(() => account && !unsubscribeFromAuth && connectAccount()),

    /** Activates `pendingSession`. While signed in, it must be for the same account and renews its sign-in time. */
    startSession: (pendingSession) =>
      enqueueTransition(async () => {
        const isRenewal = account !== null;
        if (isRenewal && account.uid !== pendingSession.account.uid)
          throw createAccountError('different-account');
        // Stored first: after a crash, a record without a Firebase session is detected and removed.
        await record.saveValue(() => pendingSession.account);
        await pendingSession.activate();
        await publishAccount(pendingSession.account);
        if (isRenewal) return;
        connectAccount();
        planStore.getState().refreshEntitlement();
      }),
  };
}
