import { createBillingError } from './billingErrors';

async function rejectAsUnavailable() {
  throw createBillingError('store-unavailable');
}

/** The Billing interface (createBilling.js) for a build without a store binding or a server. */
export const unavailableBilling = {
  getProducts: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: rejectAsUnavailable,
};
