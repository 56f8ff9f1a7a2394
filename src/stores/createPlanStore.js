import { createStore } from 'zustand/vanilla';
import { entitlementSchema, FREE_ENTITLEMENT, getActiveTier } from '../lib/plans/entitlements';
import { createSingleRecord } from './createSingleRecord';

export function createPlanStore({ database, billing, clock }) {
  return createStore((setState, getState) => {
    const publishEntitlement = (entitlement) =>
      setState({ entitlement, tier: getActiveTier(entitlement, clock.getTimestampMs()) });
    const record = createSingleRecord({
      database,
      name: 'entitlement',
      schema: entitlementSchema,
      defaultValue: FREE_ENTITLEMENT,
      onChange: publishEntitlement,
    });
    const saveEntitlement = (entitlement) => record.saveValue(() => entitlement);

    return {
      entitlement: FREE_ENTITLEMENT,
      /** The tier in effect: "free" once the entitlement has expired. */
      tier: FREE_ENTITLEMENT.tier,
      loadState: record.loadValue,
      getProducts: () => billing.getProducts(),

      /** Resolves to "purchased", "pending" or "cancelled". */
      async purchaseTier(tier) {
        const { status, entitlement } = await billing.purchase(tier);
        if (status === 'purchased') await saveEntitlement(entitlement);
        return status;
      },

      /** Resolves to the tier in effect afterwards. */
      async restorePurchases() {
        await saveEntitlement(await billing.restore());
        return getState().tier;
      },

      /** Refreshes the entitlement, and keeps the stored one if the store is unreachable. */
      async runMaintenance() {
        const [result] = await Promise.allSettled([billing.getEntitlement().then(saveEntitlement)]);
        if (result.status === 'rejected') publishEntitlement(getState().entitlement);
      },
    };
  });
}
