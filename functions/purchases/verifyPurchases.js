import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';
import { requireUser } from '../accounts/callers.js';
import { consumeCallLimit } from '../shared/rateLimits.js';
import { parseRequest } from '../shared/refusals.js';
import { checkProof } from './checkProof.js';
import { deriveEntitlement } from './products.js';
import { createPurchaseQuery, recordPurchase, refreshEntitlement } from './purchaseRecords.js';

const proofSchema = z.object({
  store: z.string().min(1).max(40),
  productId: z.string().min(1).max(200),
  token: z.string().min(1).max(20000),
});
const requestSchema = z.object({ proofs: z.array(proofSchema).max(10) });

/** A refunded purchase disappears from the device's list, so the account's own proofs are checked too. */
async function listOmittedProofs(userId, submittedProofs, services) {
  const { docs } = await createPurchaseQuery(userId, services).get();
  return docs
    .map((snapshot) => snapshot.data())
    .filter(({ status }) => status === 'active')
    .map(({ proof }) => proof)
    .filter((proof) => !submittedProofs.some((submitted) => isDeepStrictEqual(submitted, proof)));
}

/** Returns `{ status, record }` for each check. Records are written in turn: they share one Entitlement. */
async function recordChecks(checks, userId, services) {
  const outcomes = [];
  for (const { status, purchase } of checks) {
    const record = purchase && (await recordPurchase(purchase, userId, services));
    outcomes.push({ status: record?.status ?? status, record });
  }
  return outcomes;
}

const checkProofs = (proofs, services) =>
  Promise.all(proofs.map((proof) => checkProof(proof, services)));

async function verifyForDevice(proofs, services) {
  const outcomes = await recordChecks(await checkProofs(proofs, services), null, services);
  const records = outcomes.map(({ record }) => record).filter(Boolean);
  return {
    entitlement: deriveEntitlement(records, services.getNowMs()),
    results: outcomes.map(({ status }) => ({ status })),
  };
}

async function verifyForAccount(proofs, userId, services) {
  const omittedProofs = await listOmittedProofs(userId, proofs, services);
  const [omittedChecks, submittedChecks] = await Promise.all([
    checkProofs(omittedProofs, services),
    checkProofs(proofs, services),
  ]);
  await recordChecks(omittedChecks, userId, services);
  const outcomes = await recordChecks(submittedChecks, userId, services);
  return {
    entitlement: await refreshEntitlement(userId, services),
    results: outcomes.map(({ status, record }) => ({
      status: status === 'active' && record.userId !== userId ? 'bound-elsewhere' : status,
    })),
  };
}

export async function verifyPurchases({ data, caller, ipAddress }, services) {
  const { proofs } = parseRequest(requestSchema, data);
  await consumeCallLimit(ipAddress, services);
  if (!caller) return verifyForDevice(proofs, services);
  const { uid } = await requireUser(caller, services);
  return verifyForAccount(proofs, uid, services);
}
