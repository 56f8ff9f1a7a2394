/** Each `signIn…` action resolves to true, or to false if the user cancelled a system dialog. */
export function createSignInActions({ requestServer, session, googleSignIn, authenticator }) {
  const callFunction = (name, request) =>
    requestServer((server) => server.callFunction(name, request));

  // After a timeout nothing receives the pending session, so a late answer cannot sign the user in.
  async function signIn(authenticate) {
    await session.startSession(await requestServer(authenticate));
    return true;
  }

  const signInThroughFunction = (name, request) =>
    signIn(async (server) => {
      const { customToken } = await server.callFunction(name, request);
      return server.authenticateWithToken(customToken);
    });

  return {
    signInWithPassword: (credentials) =>
      signIn((server) => server.authenticateWithPassword(credentials)),
    signInWithNewAccount: (credentials) =>
      signIn((server) => server.authenticateNewAccount(credentials)),
    sendPasswordReset: (email) => requestServer((server) => server.sendPasswordReset(email)),

    /** `channel` is "email" or "phone". Resolves to the `challengeId` for signInWithCode. */
    requestCode: async ({ channel, destination }) =>
      (await callFunction('requestSignInCode', { channel, destination })).challengeId,
    signInWithCode: ({ challengeId, code }) =>
      signInThroughFunction('verifySignInCode', { challengeId, code }),

    async signInWithGoogle() {
      const idToken = await googleSignIn.requestIdToken();
      return idToken !== null && signIn((server) => server.authenticateWithGoogle(idToken));
    },

    async signInWithPasskey() {
      const { challengeId, options } = await callFunction('beginPasskeySignIn');
      const response = await authenticator.getAssertion(options);
      return (
        response !== null && signInThroughFunction('finishPasskeySignIn', { challengeId, response })
      );
    },
  };
}
