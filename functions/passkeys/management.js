import { z } from 'zod';
import { requireUser } from '../accounts/callers.js';
import { parseRequest } from '../shared/refusals.js';
import { getPasskeyReference, readPasskeys, summarizePasskey } from './passkeyRecords.js';

const removalSchema = z.object({ passkeyId: z.string().min(1) });

export async function listPasskeys({ caller }, services) {
  const { uid } = await requireUser(caller, services);
  const passkeys = await readPasskeys(uid, services);
  return { passkeys: passkeys.map(summarizePasskey).sort((a, b) => a.createdAt - b.createdAt) };
}

/** Responds identically for a removed passkey and for one of another account, which it leaves alone. */
export async function removePasskey({ data, caller }, services) {
  const { uid } = await requireUser(caller, services);
  const { passkeyId } = parseRequest(removalSchema, data);
  const snapshot = await getPasskeyReference(passkeyId, services).get();
  if (snapshot.get('userId') === uid) await snapshot.ref.delete();
  return {};
}
