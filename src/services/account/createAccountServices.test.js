import { createAccountServices } from './createAccountServices';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

it('reports that accounts are not configured without a Firebase project', () => {
  expect(() => createAccountServices({}).serverLoader.getServer()).toThrow(
    'Accounts are not set up',
  );
});

it('reports the store as unavailable without a storeClient', async () => {
  await expect(createAccountServices({}).billing.getProducts()).rejects.toMatchObject({
    code: 'store-unavailable',
  });
});
