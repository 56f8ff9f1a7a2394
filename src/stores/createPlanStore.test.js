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
