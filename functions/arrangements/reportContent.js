import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';
import { assertNotDeleted, requireUser } from '../accounts/callers.js';
import { computeDocumentId } from '../shared/hashes.js';
import { checkRateLimit } from '../shared/rateLimits.js';
import { createRefusal, parseRequest } from '../shared/refusals.js';
import { getReports } from './references.js';

const COLLECTIONS_BY_TARGET_TYPE = { arrangement: 'arrangements', profile: 'profiles' };

const requestSchema = z.object({
  targetType: z.enum(Object.keys(COLLECTIONS_BY_TARGET_TYPE)),
  targetId: z.string().regex(/^[A-Za-z0-9-]{1,128}$/),
  reason: z.enum(['copyright', 'offensive', 'spam', 'impersonation', 'other']),
});

/** Stores one report for each caller and target. A target that is already gone needs none. */
export async function reportContent({ data, caller }, services) {
  const { uid } = await requireUser(caller, services);
  const { targetType, targetId, reason } = parseRequest(requestSchema, data);
  const { firestore } = services;
  await firestore.runTransaction(async (transaction) => {
    await assertNotDeleted(transaction, uid, services);
    const [report, target] = await transaction.getAll(
      getReports(services).doc(computeDocumentId(uid, targetType, targetId)),
      firestore.collection(COLLECTIONS_BY_TARGET_TYPE[targetType]).doc(targetId),
    );
    if (report.exists || !target.exists) return;
    const ownerId = targetType === 'profile' ? targetId : target.get('ownerId');
    if (ownerId === uid)
      throw createRefusal('invalid-request', `targetId ${targetId} belongs to the caller`);

    const countReport = await checkRateLimit(
      transaction,
      { limitName: 'reportsPerUser', subject: uid },
      services,
    );
    countReport();
    transaction.create(report.ref, {
      reporterId: uid,
      targetType,
      targetId,
      ownerId,
      reason,
      createdAt: FieldValue.serverTimestamp(),
    });
  });
  return {};
}
