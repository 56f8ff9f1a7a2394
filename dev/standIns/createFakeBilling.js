import { createBillingError } from '../../src/services/billing/billingErrors';
import { unavailableBilling } from '../../src/services/billing/unavailableBilling';

const SLOW_RESPONSE_MS = 4000;
const PRODUCTS = [
  { tier: 'pro', price: '$3.99', period: 'month' },
  { tier: 'premium', price: '$7.99', period: 'month' },
  { tier: 'lifetime', price: '$129', period: null },
];

/** A Billing that grants tiers instantly. `controls` selects the outcome and the store's state. */
export function createFakeBilling(controls) {
  const getEntitlement = () => ({ tier: controls.getState().tier, expiresAt: null });

  function purchase(tier) {
    const status = controls.getState().purchaseOutcome;
    if (status === 'failed') throw createBillingError('purchase-failed');
    if (status !== 'purchased') return { status, entitlement: null };
    controls.setState({ tier });
    return { status, entitlement: getEntitlement() };
  }

  const simulateStore = (getResponse) => async (argument) => {
    const { store } = controls.getState();
    if (store === 'unreachable') return unavailableBilling.getProducts();
    if (store === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
    return getResponse(argument);
  };

  return {
    getProducts: simulateStore(() => PRODUCTS),
    purchase: simulateStore(purchase),
    restore: simulateStore(getEntitlement),
    getEntitlement: simulateStore(getEntitlement),
  };
}
