import { createStore } from 'zustand/vanilla';
import { selectEntitlement } from '../lib/account/selectEntitlement';
import { FREE_ENTITLEMENT } from '../lib/plans/entitlements';
import { createRetryScheduler } from './account/createRetryScheduler';
import { createStoredEntitlements } from './account/createStoredEntitlements';

// setTimeout fires at once for a delay that exceeds a signed 32-bit integer.
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

export function createPlanStore({ database, billing, clock, network, appState }) {
  return createStore((setState, getState) => {
    const stored = createStoredEntitlements({ database, onChange: publishEntitlement });
    const retryScheduler = createRetryScheduler({ network, appState }, refreshEntitlement);
    let uid = null;
    // Increases with each purchase and account change, which invalidate a refresh in progress.
    let revision = 0;
    let expiryTimerId;

    function publishEntitlement() {
      const nowMs = clock.getTimestampMs();
      const entitlement = selectEntitlement(stored.listEntitlements(uid), nowMs);
      setState({ entitlement, tier: entitlement.tier });
      clearTimeout(expiryTimerId);
      if (entitlement.expiresAt === null) return;
      expiryTimerId = setTimeout(
        refreshEntitlement,
        Math.min(entitlement.expiresAt - nowMs, MAX_TIMER_DELAY_MS),
      );
    }

    /** Resubmits the store's purchases. After a failure the stored Entitlement lasts until it expires. */
    async function refreshEntitlement() {
      const startRevision = revision;
      try {
        const entitlement = await billing.getEntitlement({ isSignedIn: uid !== null });
        if (revision !== startRevision) return;
        await stored.saveVerified(uid, entitlement);
        retryScheduler.reset();
      } catch (error) {
        if (revision !== startRevision) return;
        if (error.code === 'verification-failed') retryScheduler.scheduleWithBackoff();
        else retryScheduler.scheduleOnReconnect();
        publishEntitlement();
      }
    }

    /** Runs a request of the user, and stores the `entitlement` of its result if there is one. */
    async function runCheckout(runRequest) {
      const startUid = uid;
      try {
        const result = await runRequest();
        if (!result.entitlement) return result;
        revision += 1;
        await (uid === startUid
          ? stored.saveVerified(uid, result.entitlement)
          : refreshEntitlement());
        return result;
      } catch (error) {
        if (error.code === 'verification-failed') {
          revision += 1;
          retryScheduler.scheduleWithBackoff();
        }
        throw error;
      }
    }

    return {
      /** The highest Entitlement that has not expired. */
      entitlement: FREE_ENTITLEMENT,
      tier: FREE_ENTITLEMENT.tier,
      loadState: stored.loadEntitlements,
      getProducts: () => billing.getProducts(),
      refreshEntitlement,
      saveAccountEntitlement: stored.saveForAccount,

      /** Applies the stored Entitlement of the account `nextUid`, or of none if it is null. */
      selectAccount(nextUid) {
        uid = nextUid;
        revision += 1;
        publishEntitlement();
      },

      /** Resolves to "purchased", "pending" or "cancelled". */
      purchaseTier: async (tier) => (await runCheckout(() => billing.purchase(tier))).status,

      /** Resolves to the tier in effect afterwards. */
      async restorePurchases() {
        await runCheckout(async () => ({
          entitlement: await billing.restore({ isSignedIn: uid !== null }),
        }));
        return getState().tier;
      },

      runMaintenance() {
        billing.observePurchases?.(refreshEntitlement);
        return refreshEntitlement();
      },
    };
  });
}
