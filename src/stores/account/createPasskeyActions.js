export function createPasskeyActions({ requestServer, authenticator, reloadAccount }) {
  const callFunction = (name, request) =>
    requestServer((server) => server.callFunction(name, request));

  return {
    listPasskeys: async () => (await callFunction('listPasskeys')).passkeys,
    removePasskey: (passkeyId) => callFunction('removePasskey', { passkeyId }),

    /** Resolves to the new passkey, or to null if the user cancelled. It needs a recent sign-in. */
    async addPasskey() {
      await reloadAccount();
      const { challengeId, options } = await callFunction('beginPasskeyRegistration');
      const response = await authenticator.createCredential(options);
      if (response === null) return null;
      const { passkey } = await callFunction('finishPasskeyRegistration', {
        challengeId,
        response,
        name: authenticator.deviceName,
      });
      return passkey;
    },
  };
}
