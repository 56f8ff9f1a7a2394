import { createHash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';

export const CLIENT_ID = 'test-client';
export const CODE_VERIFIER = 'test-verifier';
export const TOKEN_LIFETIME_SECONDS = 3600;

const INVALID_GRANT = { status: 400, body: { error: 'invalid_grant' } };
const hashVerifier = (verifier) => createHash('sha256').update(verifier).digest('base64url');

function createAuthorizationServer() {
  const grantsByCode = new Map();
  const refreshTokens = new Set();
  const refreshTokensByAccessToken = new Map();

  function issueAccessToken(refreshToken, fields) {
    const accessToken = randomUUID();
    refreshTokensByAccessToken.set(accessToken, refreshToken);
    return { body: { access_token: accessToken, expires_in: TOKEN_LIFETIME_SECONDS, ...fields } };
  }

  return {
    /** Returns the code that the consent page would redirect with. */
    issueCode({ redirectUri, scopes }) {
      const code = randomUUID();
      grantsByCode.set(code, { redirectUri, scopes, challenge: hashVerifier(CODE_VERIFIER) });
      return code;
    },
    answerTokenRequest(form) {
      if (form.get('client_id') !== CLIENT_ID)
        return { status: 400, body: { error: 'invalid_client' } };
      if (form.get('grant_type') === 'refresh_token') {
        const token = form.get('refresh_token');
        return refreshTokens.has(token) ? issueAccessToken(token) : INVALID_GRANT;
      }
      const grant = grantsByCode.get(form.get('code'));
      const isValid =
        grant?.redirectUri === form.get('redirect_uri') &&
        grant.challenge === hashVerifier(form.get('code_verifier'));
      if (!isValid) return INVALID_GRANT;
      const refreshToken = randomUUID();
      refreshTokens.add(refreshToken);
      return issueAccessToken(refreshToken, {
        refresh_token: refreshToken,
        scope: grant.scopes.join(' '),
      });
    },
    isAuthorized: (header) =>
      refreshTokens.has(refreshTokensByAccessToken.get(header?.replace('Bearer ', ''))),
    hasGrant: () => refreshTokens.size > 0,
    expireAccessTokens: () => refreshTokensByAccessToken.clear(),
    revokeGrants: () => refreshTokens.clear(),
  };
}

/**
 * Serves `/token` and `answerRequest(request, oauth)` on 127.0.0.1. An answer is
 * `{ status, headers, body }`. Each entry of `faults` replaces the handling of one request: an
 * answer, null (normal handling), "stall" (a body that never ends) or "drop" (applied, then closed).
 */
export async function startProviderServer(answerRequest) {
  const oauth = createAuthorizationServer();
  const state = { oauth, requests: [], faults: [], isOffline: false };

  const server = createServer(async (incoming, outgoing) => {
    if (state.isOffline) return incoming.socket.destroy();
    const { pathname: path, searchParams: query } = new URL(incoming.url, 'http://127.0.0.1');
    const { method, headers } = incoming;
    const request = { method, path, query, headers, body: await readText(incoming) };
    state.requests.push(request);

    const fault = state.faults.shift();
    if (fault === 'stall') return outgoing.write('{');
    const createAnswer = () =>
      path === '/token'
        ? oauth.answerTokenRequest(new URLSearchParams(request.body))
        : answerRequest(request, oauth);
    const answer = fault?.status ? fault : createAnswer();
    if (fault === 'drop') return incoming.socket.destroy();
    outgoing.writeHead(answer.status ?? 200, answer.headers);
    return outgoing.end(
      typeof answer.body === 'string' ? answer.body : JSON.stringify(answer.body),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(state, {
    url: `http://127.0.0.1:${server.address().port}`,
    stopServer() {
      server.closeAllConnections();
      return once(server.close(), 'close');
    },
  });
}
