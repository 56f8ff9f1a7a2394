import { createStore } from 'zustand/vanilla';
import { createPasskeyActions } from './createPasskeyActions';
import { createServerRequester } from './createServerRequester';
import { createSession } from './createSession';
import { createSignInActions } from './createSignInActions';

// The function may use its whole 60 s for a large roster.
const DELETION_TIMEOUT_MS = 65000;

export function createAccountStore(dependencies) {
  const { serverLoader, authenticator, accountData } = dependencies;
  return createStore((setState, getState) => {
    const session = createSession({
      ...dependencies,
      onChange: (account) => setState({ account }),
    });
    const requestServer = createServerRequester({
      serverLoader,
      onSessionRejected: session.endRejectedSession,
    });

    async function reloadAccount() {
      const account = await requestServer((server) => server.reloadAccount());
      await session.updateAccount(account);
      return account;
    }

    return {
      /** Matches accountSchema, or is null while signed out. */
      account: null,
      /** The methods that depend on the server's settings, or null until loadSignInOptions succeeds. */
      signInOptions: null,
      loadState: session.loadSession,
      runMaintenance: session.resumeSession,
      ...createSignInActions({ ...dependencies, requestServer, session }),
      ...createPasskeyActions({ requestServer, authenticator, reloadAccount }),
      requestServer,
      reloadAccount,
      sendVerification: () => requestServer((server) => server.sendVerification()),
      signOut: session.endSession,

      async loadSignInOptions() {
        setState({
          signInOptions: await requestServer((server) => server.callFunction('getSignInOptions')),
        });
      },

      /** Needs a recent sign-in, and can be repeated after a failure. Songs stay on the device. */
      async deleteAccount() {
        const { uid } = getState().account;
        await requestServer((server) => server.callFunction('deleteAccount'), DELETION_TIMEOUT_MS);
        await session.endSession();
        await accountData.removeStoredData(uid);
      },
    };
  });
}
