import { create, get } from 'react-native-passkeys';
import { createAuthenticator } from './createAuthenticator';

jest.mock('react-native-passkeys', () => ({ create: jest.fn(), get: jest.fn() }));

const authenticator = createAuthenticator({ deviceName: 'iPhone' });

it('returns a credential without its methods', async () => {
  create.mockResolvedValue({ id: 'id', response: { clientDataJSON: 'data', getPublicKey() {} } });
  expect(await authenticator.createCredential({})).toEqual({
    id: 'id',
    response: { clientDataJSON: 'data' },
  });
});

it.each([
  { code: 'UserCancelledException' },
  { message: 'UserCancelled' },
  { name: 'NotAllowedError' },
])('returns null for the cancellation %j', async (error) => {
  get.mockRejectedValue(error);
  expect(await authenticator.getAssertion({})).toBeNull();
});

it('reports any other failure', async () => {
  get.mockRejectedValue(new Error('NoCredentials'));
  await expect(authenticator.getAssertion({})).rejects.toMatchObject({ code: 'passkey-failed' });
});
