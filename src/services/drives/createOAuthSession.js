import { z } from 'zod';
import { createDriveError } from '../../lib/sync/driveErrors';
import { parseJson } from '../../lib/sync/parseJson';
import { createResponseError, parseResponse } from './responses';
import { createFormRequest, sendRequest } from './sendRequest';
import { createScopeError, createSignInError } from './signInErrors';

const EXPIRY_MARGIN_MS = 60000;
const REFUSAL_ERRORS = ['invalid_grant', 'invalid_client', 'unauthorized_client'];

const tokenSchema = z.object({
  access_token: z.string(),
  expires_in: z.number(),
  refresh_token: z.string().optional(),
  scope: z.string().optional(),
});

/**
 * Returns the OAuth tokens of one drive. The refresh token is kept in `tokenStore`, the access token
 * only in memory. The token endpoint is called here because expo-auth-session's token functions
 * ignore the HTTP status and have no timeout.
 */
export function createOAuthSession({ config, requestAuthorization, tokenStore, clock, timeoutMs }) {
  // Holding its refresh token invalidates the cache entry on a disconnect or an account change.
  let cachedToken = null;

  const requestTokens = (fields) =>
    sendRequest(
      createFormRequest(config.tokenUrl, { ...fields, client_id: config.clientId }),
      timeoutMs,
    );

  function cacheAccessToken(tokens, refreshToken) {
    const expiresAtMs = clock.getTimestampMs() + tokens.expires_in * 1000 - EXPIRY_MARGIN_MS;
    cachedToken = { accessToken: tokens.access_token, refreshToken, expiresAtMs };
  }

  // RFC 6749 omits `scope` from the response when it equals the requested one.
  const hasRequiredScopes = ({ scope }) =>
    !scope || config.scopes.every((requiredScope) => scope.split(' ').includes(requiredScope));

  async function getRefreshToken() {
    const refreshToken = await tokenStore.readToken();
    if (!refreshToken) throw createDriveError('drive-revoked', new Error('No refresh token'));
    return refreshToken;
  }

  return {
    getRefreshToken,
    forgetTokens: () => tokenStore.deleteToken(),

    /** Runs the authorization code flow. Resolves to false if the user cancelled. */
    async authorize() {
      const authorization = await requestAuthorization(config);
      if (!authorization) return false;
      const response = await requestTokens({
        grant_type: 'authorization_code',
        code: authorization.code,
        code_verifier: authorization.codeVerifier,
        redirect_uri: config.redirectUri,
      });
      const tokens = response.isOk ? parseResponse(response, tokenSchema) : null;
      if (!tokens?.refresh_token) {
        throw createSignInError(new Error(`HTTP ${response.status} without a refresh_token`));
      }
      if (!hasRequiredScopes(tokens)) throw createScopeError();
      await tokenStore.writeToken(tokens.refresh_token);
      cacheAccessToken(tokens, tokens.refresh_token);
      return true;
    },

    async getAccessToken() {
      const refreshToken = await getRefreshToken();
      const isCached =
        cachedToken?.refreshToken === refreshToken &&
        cachedToken.expiresAtMs > clock.getTimestampMs();
      if (isCached) return cachedToken.accessToken;

      const response = await requestTokens({
        grant_type: 'refresh_token',
        refresh_token: refreshToken,
      });
      if (!response.isOk) {
        const isRefused = REFUSAL_ERRORS.includes(parseJson(response.text)?.error);
        throw createResponseError(isRefused ? 'drive-revoked' : 'drive-unavailable', response);
      }
      cacheAccessToken(parseResponse(response, tokenSchema), refreshToken);
      return cachedToken.accessToken;
    },

    discardAccessToken() {
      cachedToken = null;
    },
  };
}
