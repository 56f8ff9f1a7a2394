import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';
import { createGoogleSignIn } from './createGoogleSignIn';

jest.mock('expo-auth-session', () => ({ AuthRequest: jest.fn(), exchangeCodeAsync: jest.fn() }));

function requestIdToken(promptResult) {
  AuthRequest.mockImplementation(() => ({
    codeVerifier: 'verifier',
    promptAsync: async () => promptResult,
  }));
  return createGoogleSignIn({
    clientId: 'client',
    applicationId: 'com.strumcue.app',
  }).requestIdToken();
}

it('exchanges the code with its PKCE verifier for the ID token', async () => {
  exchangeCodeAsync.mockResolvedValue({ idToken: 'id-token' });
  expect(await requestIdToken({ type: 'success', params: { code: 'code' } })).toBe('id-token');
  expect(exchangeCodeAsync.mock.lastCall[0]).toEqual({
    clientId: 'client',
    code: 'code',
    redirectUri: 'com.strumcue.app:/oauthredirect',
    extraParams: { code_verifier: 'verifier' },
  });
});

it.each([{ type: 'dismiss' }, { type: 'error', params: { error: 'access_denied' } }])(
  'returns null for the result %j',
  async (promptResult) => {
    expect(await requestIdToken(promptResult)).toBeNull();
  },
);

it('reports a failed exchange', async () => {
  exchangeCodeAsync.mockRejectedValue(new Error('invalid_grant'));
  await expect(requestIdToken({ type: 'success', params: { code: 'code' } })).rejects.toMatchObject(
    { code: 'google-failed' },
  );
});

it('is unavailable without a client id', () => {
  expect(createGoogleSignIn({}).isAvailable).toBe(false);
});
