import { loadTestStores } from '../../tests/support/loadTestStores';

const loadPlanStore = async (controls, storedData) =>
  (await loadTestStores({ ...storedData, services: { controls } })).stores.plan;

it('grants a purchased tier', async () => {
  const plan = await loadPlanStore({ purchaseOutcome: 'purchased' });
  await plan.getState().purchaseTier('pro');
  expect(plan.getState().tier).toBe('pro');
});

it.each(['cancelled', 'pending'])('grants nothing for a %s purchase', async (purchaseOutcome) => {
  const plan = await loadPlanStore({ purchaseOutcome });
  await plan.getState().purchaseTier('pro');
  expect(plan.getState().tier).toBe('free');
});

it('keeps the stored entitlement if the store is unreachable', async () => {
  const plan = await loadPlanStore({ store: 'unreachable' }, { tier: 'premium' });
  expect(plan.getState().tier).toBe('premium');
});

it('treats an expired entitlement as Free', async () => {
  const entitlement = [{ id: 'current', value: { tier: 'pro', expiresAt: Date.now() - 1 } }];
  const plan = await loadPlanStore({ store: 'unreachable' }, { records: { entitlement } });
  expect(plan.getState().tier).toBe('free');
});

describe('with a Billing that the test controls', () => {
  const HOUR_MS = 60 * 60 * 1000;
  const PRO = { tier: 'pro', expiresAt: null };
  const FREE = { tier: 'free', expiresAt: null };
  const loadWithBilling = async (billing) =>
    (await loadTestStores({ services: { billing } })).stores.plan;

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('downgrades at the expiry time while the app is open', async () => {
    const entitlement = { tier: 'pro', expiresAt: Date.now() + HOUR_MS };
    const plan = await loadWithBilling({ getEntitlement: async () => entitlement });
    expect(plan.getState().tier).toBe('pro');
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    expect(plan.getState().tier).toBe('free');
  });

  it('retries a failed verification after a delay', async () => {
    const getEntitlement = jest
      .fn(async () => PRO)
      .mockRejectedValueOnce({ code: 'verification-failed' });
    const plan = await loadWithBilling({ getEntitlement });
    await jest.advanceTimersToNextTimerAsync();
    expect(plan.getState().tier).toBe('pro');
  });

  it('ignores a refresh that started before a purchase', async () => {
    const getEntitlement = jest.fn(async () => FREE);
    const plan = await loadWithBilling({
      getEntitlement,
      purchase: async () => ({ status: 'purchased', entitlement: PRO }),
    });
    getEntitlement.mockReturnValue(new Promise((resolve) => setTimeout(resolve, HOUR_MS, FREE)));
    plan.getState().refreshEntitlement();
    await plan.getState().purchaseTier('pro');
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    expect(plan.getState().tier).toBe('pro');
  });

  it('applies the entitlement of an account to that account only', async () => {
    const plan = await loadWithBilling({ getEntitlement: async () => FREE });
    await plan.getState().saveAccountEntitlement('uid-a', PRO);
    const tiers = ['uid-a', 'uid-b', null].map((uid) => {
      plan.getState().selectAccount(uid);
      return plan.getState().tier;
    });
    expect(tiers).toEqual(['pro', 'free', 'free']);
  });
});
