import { createAccountError } from '../../lib/account/accountErrors';

/**
 * Returns `{ isConfigured, getServer() }`. The first getServer call evaluates the Firebase SDK, so
 * a signed-out launch does not pay for it. `config` is that of createFirebaseClient.
 */
export function createServerLoader(config) {
  const isConfigured = Boolean(config.options.apiKey && config.options.projectId);
  let server = null;
  return {
    isConfigured,
    getServer() {
      if (!isConfigured) throw createAccountError('not-configured');
      server ??= require('./firebase/createFirebaseServer').createFirebaseServer(config);
      return server;
    },
  };
}

/** Keeps the session in `storage`. Only the SDK's React Native build has this function. */
export const loadNativePersistence = (storage) =>
  require('firebase/auth').getReactNativePersistence(storage);
