import { checkProof } from './checkProof.js';
import { RECHECK_INTERVAL_MS, recordPurchase } from './purchaseRecords.js';

const PAGE_SIZE = 20;

/** Checks every purchase whose `recheckAt` has passed. Whatever a timeout leaves is due in the next run. */
export async function recheckPurchases(services) {
  const { firestore, getNowMs } = services;
  const dueQuery = firestore
    .collection('purchases')
    .where('recheckAt', '<=', getNowMs())
    .limit(PAGE_SIZE);

  // Postponing first takes a purchase out of dueQuery even if its store does not answer.
  const claimPage = () =>
    firestore.runTransaction(async (transaction) => {
      const { docs } = await transaction.get(dueQuery);
      docs.forEach(({ ref }) =>
        transaction.update(ref, { recheckAt: getNowMs() + RECHECK_INTERVAL_MS }),
      );
      return docs.map((snapshot) => snapshot.get('proof'));
    });

  for (let proofs = await claimPage(); proofs.length > 0; proofs = await claimPage()) {
    const checks = await Promise.all(proofs.map((proof) => checkProof(proof, services)));
    for (const { purchase } of checks) {
      if (purchase) await recordPurchase(purchase, null, services);
    }
  }
}
