import { createBilling } from '../../src/services/billing/createBilling';
import { createFakeBilling } from '../standIns/createFakeBilling';
import { createFakeStoreClient } from './createFakeStoreClient';

/**
 * The production Billing on a fake store and the emulators. A `tier` control other than "free"
 * selects the fake Billing instead, which grants that tier without a server.
 */
export function createDevelopmentBilling({ controls, createId, serverLoader }) {
  const verifiedBilling = createBilling({
    storeClient: createFakeStoreClient({ controls, createId }),
    serverLoader,
  });
  const fakeBilling = createFakeBilling(controls);
  const selectBilling = () => (controls.getState().tier === 'free' ? verifiedBilling : fakeBilling);
  return {
    getProducts: () => selectBilling().getProducts(),
    purchase: (tier) => selectBilling().purchase(tier),
    restore: (session) => selectBilling().restore(session),
    getEntitlement: (session) => selectBilling().getEntitlement(session),
    observePurchases: verifiedBilling.observePurchases,
  };
}
