import { z } from 'zod';
import { entitlementSchema, FREE_ENTITLEMENT } from '../../lib/plans/entitlements';
import { createSingleRecord } from '../createSingleRecord';

const accountEntitlementSchema = z
  .object({ uid: z.string(), entitlement: entitlementSchema })
  .nullable();

/**
 * Stores two Entitlements: the device's, for purchases that no account holds yet, and that of the
 * account that was last signed in. The second applies only to its own uid.
 */
export function createStoredEntitlements({ database, onChange }) {
  const values = { device: FREE_ENTITLEMENT, account: null };
  const createRecord = (key, name, schema) =>
    createSingleRecord({
      database,
      name,
      schema,
      defaultValue: values[key],
      onChange(value) {
        values[key] = value;
        onChange();
      },
    });
  const deviceRecord = createRecord('device', 'entitlement', entitlementSchema);
  const accountRecord = createRecord('account', 'accountEntitlement', accountEntitlementSchema);
  const saveForAccount = (uid, entitlement) =>
    accountRecord.saveValue(() => ({ uid, entitlement }));

  return {
    loadEntitlements: () => Promise.all([deviceRecord.loadValue(), accountRecord.loadValue()]),
    /** `uid` is null while signed out. */
    listEntitlements: (uid) =>
      values.account?.uid === uid ? [values.device, values.account.entitlement] : [values.device],
    saveForAccount,

    /** Stores Billing's answer. For an account it includes the device's purchases, now bound to it. */
    async saveVerified(uid, entitlement) {
      if (uid !== null) await saveForAccount(uid, entitlement);
      await deviceRecord.saveValue(() => (uid === null ? entitlement : FREE_ENTITLEMENT));
    },
  };
}
