import { AuthRequest } from 'expo-auth-session';
import { createSignInError } from './signInErrors';

/**
 * Opens the provider's consent page in the system browser, with PKCE and a `state` check. Resolves
 * to `{ code, codeVerifier }`, or null if the user cancelled or declined.
 */
export async function requestAuthorization(config) {
  const { authorizationUrl, clientId, redirectUri, scopes, extraParams } = config;
  const request = new AuthRequest({ clientId, redirectUri, scopes, extraParams, usePKCE: true });
  const result = await request.promptAsync({ authorizationEndpoint: authorizationUrl });
  if (result.type === 'success') {
    return { code: result.params.code, codeVerifier: request.codeVerifier };
  }
  if (result.type !== 'error' || result.error.code === 'access_denied') return null;
  throw createSignInError(result.error);
}
