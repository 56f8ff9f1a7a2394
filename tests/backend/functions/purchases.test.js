import { recheckPurchases } from '../../../functions/purchases/recheckPurchases';
import { verifyPurchases } from '../../../functions/purchases/verifyPurchases';
import { DAY_MS, HOUR_MS } from '../../../functions/shared/durations';
import { randomUUID } from 'node:crypto';
import { createFakeProof, getOutcome, LIFETIME, PREMIUM, PRO } from '../support/serverFixtures';
import { setUpServer } from '../support/setUpServer';

jest.mock('firebase-functions/logger');

const FREE = { tier: 'free', expiresAt: null };

const server = setUpServer();
let caller;
let expiresAt;

const submitProofs = (proofs, submitter = caller) =>
  server.call(verifyPurchases, { data: { proofs }, caller: submitter });
const readEntitlement = ({ uid } = caller) => server.readDocument(`entitlements/${uid}`);
const setVerifier = (verifyProof) => server.services.storeVerifiers.set('fake', verifyProof);
const failVerification = () => setVerifier(() => Promise.reject(new Error('503')));

/** Makes the store report `changes` for every proof, as it does after a renewal or a refund. */
function changeStoreState(changes) {
  const verifyProof = server.services.storeVerifiers.get('fake');
  setVerifier(async (proof) => ({ ...(await verifyProof(proof)), ...changes }));
}

beforeEach(async () => {
  caller = await server.createCaller();
  expiresAt = server.services.getNowMs() + 30 * DAY_MS;
});

describe('signed in', () => {
  it.each([
    [PRO, 'pro'],
    [PREMIUM, 'premium'],
  ])('grants %s as %s until its expiry', async (productId, tier) => {
    expect(await submitProofs([createFakeProof({ productId, expiresAt })])).toEqual({
      entitlement: { tier, expiresAt },
      results: [{ status: 'active' }],
    });
    expect(await readEntitlement()).toMatchObject({ tier, expiresAt });
  });

  it('grants the highest of several purchases', async () => {
    await submitProofs([createFakeProof({ productId: LIFETIME })]);
    const { entitlement } = await submitProofs([createFakeProof({ productId: PRO, expiresAt })]);
    expect(entitlement).toEqual({ tier: 'lifetime', expiresAt: null });
  });

  it('falls to the next purchase when the highest expires', async () => {
    await submitProofs([
      createFakeProof({ productId: PRO, expiresAt }),
      createFakeProof({ productId: PREMIUM, expiresAt: expiresAt - DAY_MS }),
    ]);
    server.advanceClock(29 * DAY_MS);
    expect((await submitProofs([])).entitlement).toEqual({ tier: 'pro', expiresAt });
  });

  it.each([
    ['invalid', 'a forged token', { ...createFakeProof(), token: 'forged' }],
    ['invalid', 'an unknown store', { ...createFakeProof(), store: 'constructor' }],
    ['invalid', 'an unknown product', createFakeProof({ productId: 'other_product' })],
    ['invalid', 'a subscription without an expiry', createFakeProof({ productId: PRO })],
    ['expired', 'a past expiry', createFakeProof({ productId: PRO, expiresAt: 1000 })],
    ['refunded', 'a refund', createFakeProof({ status: 'refunded' })],
    ['pending', 'an incomplete payment', createFakeProof({ status: 'pending' })],
    ['unavailable', 'a store failure', createFakeProof({ status: 'unavailable' })],
  ])('reports %s and grants nothing for %s', async (status, description, proof) => {
    expect(await submitProofs([proof])).toEqual({ entitlement: FREE, results: [{ status }] });
    expect(await readEntitlement()).toMatchObject(FREE);
  });

  it('extends the plan when a renewal is submitted', async () => {
    const purchase = { productId: PRO, purchaseId: randomUUID() };
    await submitProofs([createFakeProof({ ...purchase, expiresAt })]);
    await submitProofs([createFakeProof({ ...purchase, expiresAt: expiresAt + DAY_MS })]);
    expect(await readEntitlement()).toMatchObject({ tier: 'pro', expiresAt: expiresAt + DAY_MS });
  });

  it('ends the plan for a refunded purchase that the device no longer submits', async () => {
    await submitProofs([createFakeProof()]);
    changeStoreState({ status: 'refunded' });
    expect(await submitProofs([])).toEqual({ entitlement: FREE, results: [] });
  });

  it('keeps the plan while the store is unreachable', async () => {
    const proof = createFakeProof();
    await submitProofs([proof]);
    failVerification();
    expect(await submitProofs([proof])).toMatchObject({
      entitlement: { tier: 'lifetime' },
      results: [{ status: 'unavailable' }],
    });
  });

  it('does not let a slow earlier check undo a refund', async () => {
    const proof = createFakeProof();
    const verifyProof = server.services.storeVerifiers.get('fake');
    setVerifier(async () => {
      const earlierState = await verifyProof(proof);
      server.advanceClock(1);
      setVerifier(async () => ({ ...earlierState, status: 'refunded' }));
      await submitProofs([proof]);
      return earlierState;
    });
    expect(await submitProofs([proof])).toEqual({
      entitlement: FREE,
      results: [{ status: 'refunded' }],
    });
  });
});

describe('binding', () => {
  it('refuses a purchase that is bound to another account', async () => {
    const proof = createFakeProof();
    await submitProofs([proof]);
    expect(await submitProofs([proof], await server.createCaller())).toEqual({
      entitlement: FREE,
      results: [{ status: 'bound-elsewhere' }],
    });
    expect(await readEntitlement()).toMatchObject({ tier: 'lifetime' });
  });

  it('binds to one of two accounts that submit in parallel', async () => {
    const proof = createFakeProof();
    const callers = [caller, await server.createCaller()];
    const responses = await Promise.all(
      callers.map((submitter) => submitProofs([proof], submitter)),
    );
    expect(responses.map(({ entitlement }) => entitlement.tier).sort()).toEqual([
      'free',
      'lifetime',
    ]);
  });
});

describe('signed out', () => {
  it('returns an Entitlement for the device', async () => {
    expect(await submitProofs([createFakeProof({ productId: PRO, expiresAt })], null)).toEqual({
      entitlement: { tier: 'pro', expiresAt },
      results: [{ status: 'active' }],
    });
  });

  it('leaves the purchase to be bound at sign-in', async () => {
    const proof = createFakeProof();
    await submitProofs([proof], null);
    await submitProofs([proof]);
    expect(await readEntitlement()).toMatchObject({ tier: 'lifetime' });
  });

  it("applies a refund to the purchase's account", async () => {
    const proof = createFakeProof();
    await submitProofs([proof]);
    changeStoreState({ status: 'refunded' });
    await submitProofs([proof], null);
    expect(await readEntitlement()).toMatchObject(FREE);
  });

  it('refuses more than 10 proofs', async () => {
    expect(await getOutcome(submitProofs(Array(11).fill(createFakeProof()), null))).toBe(
      'invalid-request',
    );
  });

  it('limits the calls of an IP address', async () => {
    server.services.rateLimits.callsPerAddress = { maxCount: 1, windowMs: HOUR_MS };
    await submitProofs([], null);
    expect(await getOutcome(submitProofs([], null))).toBe('rate-limited');
  });
});

describe('recheckPurchases', () => {
  beforeEach(async () => {
    const { firestore } = server.services;
    await firestore.recursiveDelete(firestore.collection('purchases'));
    await submitProofs([createFakeProof({ productId: PRO, expiresAt })]);
  });

  it.each([
    [{ status: 'refunded' }, FREE],
    [{ expiresAt: 4e12 }, { tier: 'pro', expiresAt: 4e12 }],
  ])('applies %j after a day', async (changes, expectedEntitlement) => {
    changeStoreState(changes);
    server.advanceClock(DAY_MS);
    await recheckPurchases(server.services);
    expect(await readEntitlement()).toMatchObject(expectedEntitlement);
  });

  it('skips a purchase that was checked within a day', async () => {
    changeStoreState({ status: 'refunded' });
    server.advanceClock(DAY_MS - 1);
    await recheckPurchases(server.services);
    expect(await readEntitlement()).toMatchObject({ tier: 'pro' });
  });

  async function recheckAfter(durationMs) {
    server.advanceClock(durationMs);
    await recheckPurchases(server.services);
  }

  it('applies a renewal at the expiry, also within a day of the last check', async () => {
    await recheckAfter(30 * DAY_MS - HOUR_MS);
    changeStoreState({ expiresAt: 4e12 });
    await recheckAfter(HOUR_MS);
    expect(await readEntitlement()).toMatchObject({ tier: 'pro', expiresAt: 4e12 });
  });

  it('applies a renewal that succeeds after the expiry', async () => {
    await recheckAfter(30 * DAY_MS);
    changeStoreState({ expiresAt: 4e12 });
    await recheckAfter(DAY_MS);
    expect(await readEntitlement()).toMatchObject({ tier: 'pro' });
  });

  it('stops checking 60 days after the expiry', async () => {
    await recheckAfter(90 * DAY_MS);
    expect(await server.readCollection('purchases')).toMatchObject([{ recheckAt: null }]);
  });

  it('keeps the plan while the store is unreachable', async () => {
    failVerification();
    server.advanceClock(DAY_MS);
    await recheckPurchases(server.services);
    expect(await readEntitlement()).toMatchObject({ tier: 'pro', expiresAt });
  });
});
