import { createAccountError } from '../../lib/account/accountErrors';
import { runWithTimeout } from '../../lib/account/runWithTimeout';
import { UserFacingError } from '../../lib/errors';

const DISCOVERY = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

/** OAuth's code flow with PKCE in the system browser. `clientId` is undefined if it is not set up. */
export function createGoogleSignIn({ clientId, applicationId }) {
  // Google requires a single slash after the scheme.
  const redirectUri = `${applicationId}:/oauthredirect`;

  async function runCodeFlow() {
    const { AuthRequest, exchangeCodeAsync } = require('expo-auth-session');
    const request = new AuthRequest({
      clientId,
      redirectUri,
      scopes: ['openid', 'email'],
      prompt: 'select_account',
    });
    const { type, params, error } = await request.promptAsync(DISCOVERY);
    if (type === 'error' && params.error !== 'access_denied')
      throw createAccountError('google-failed', error);
    if (type !== 'success') return null;
    const { idToken } = await runWithTimeout(() =>
      exchangeCodeAsync(
        {
          clientId,
          redirectUri,
          code: params.code,
          extraParams: { code_verifier: request.codeVerifier },
        },
        DISCOVERY,
      ),
    );
    if (!idToken) throw createAccountError('google-failed');
    return idToken;
  }

  return {
    isAvailable: Boolean(clientId),
    /** Resolves to Google's ID token, or to null if the user cancels. */
    requestIdToken: () =>
      runCodeFlow().catch((error) => {
        throw error instanceof UserFacingError ? error : createAccountError('google-failed', error);
      }),
  };
}
