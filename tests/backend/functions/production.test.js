import * as developmentFunctions from '../../../dev/functions';
import * as productionFunctions from '../../../functions';
import { checkProof } from '../../../functions/purchases/checkProof';
import { createStoreVerifiers } from '../../../functions/purchases/createStoreVerifiers';
import { serverConfigSchema } from '../../../functions/serverConfig';
import { getClientAddress } from '../../../functions/shared/getClientAddress';
import { createFakeProof } from '../support/serverFixtures';

jest.mock('firebase-functions/logger');

const MINIMAL_CONFIG = {
  hashKey: 'k'.repeat(32),
  smtp: { host: '127.0.0.1', port: 587, from: 'sign-in@strumcue.test' },
};

const checkWithoutStores = (proof) =>
  checkProof(proof, { storeVerifiers: createStoreVerifiers({}), getNowMs: Date.now });

afterEach(() => jest.useRealTimers());

it('exports the development callables and the schedule', () => {
  expect(Object.keys(productionFunctions).sort()).toEqual(
    [...Object.keys(developmentFunctions), 'recheckPurchases'].sort(),
  );
});

it('ignores a write event without a document before or after it', async () => {
  const missingSnapshot = { data: () => undefined };
  const event = {
    params: { id: 'missing' },
    data: { before: missingSnapshot, after: missingSnapshot },
  };
  await expect(productionFunctions.syncAssignment.run(event)).resolves.toBeUndefined();
});

it('refuses a proof of the fake store', async () => {
  expect(await checkWithoutStores(createFakeProof())).toEqual({
    status: 'invalid',
    purchase: null,
  });
});

it.each(['app-store', 'google-play'])(
  'reports an unconfigured %s as unavailable',
  async (store) => {
    expect(await checkWithoutStores({ ...createFakeProof(), store })).toEqual({
      status: 'unavailable',
      purchase: null,
    });
  },
);

it('reports a store that does not answer within 8 s as unavailable', async () => {
  jest.useFakeTimers();
  const storeVerifiers = new Map([['fake', () => new Promise(jest.fn())]]);
  const check = checkProof(createFakeProof(), { storeVerifiers, getNowMs: Date.now });
  await jest.advanceTimersByTimeAsync(8000);
  expect(await check).toEqual({ status: 'unavailable', purchase: null });
});

it('requires TLS for SMTP by default', () => {
  expect(serverConfigSchema.parse(MINIMAL_CONFIG).smtp.requireTls).toBe(true);
});

it('refuses a short hashKey', () => {
  expect(() => serverConfigSchema.parse({ ...MINIMAL_CONFIG, hashKey: 'short' })).toThrow(
    'hashKey',
  );
});

it.each([
  ['2001:db8:0:1:2:3:4:5', '2001:db8:0:1::/64'],
  ['2001:db8::1:2:3:4:5', '2001:db8:0:1::/64'],
  ['2001:db8::5', '2001:db8:0:0::/64'],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.1'],
])('identifies the IPv6 client %s as %s', (address, expectedAddress) => {
  expect(getClientAddress({ headers: { 'x-forwarded-for': address } })).toBe(expectedAddress);
});

it('ignores the X-Forwarded-For entries that the client sent', () => {
  expect(getClientAddress({ headers: { 'x-forwarded-for': '192.0.2.9, 192.0.2.1' } })).toBe(
    '192.0.2.1',
  );
});
