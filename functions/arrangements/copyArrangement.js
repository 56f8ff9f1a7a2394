import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';
import { z } from 'zod';
import { assertNotDeleted } from '../accounts/callers.js';
import { requirePremium } from '../accounts/requirePremium.js';
import { addCopyAward } from '../members/points.js';
import { computeDocumentId } from '../shared/hashes.js';
import { parseRequest } from '../shared/refusals.js';
import { getArrangements, getCopyRecords, isCopyCounted } from './references.js';

const requestSchema = z.object({ arrangementId: z.guid() });

async function hasCopiedContent({ copierId, contentHash }, services) {
  const { empty } = await getCopyRecords(services)
    .where('copierId', '==', copierId)
    .where('contentHash', '==', contentHash)
    .limit(1)
    .get();
  return !empty;
}

// The transaction reads only the copier's documents, so concurrent copiers do not contend.
async function recordCopy(arrangement, copierId, services) {
  const { ownerId, title, chordPro, createdAt } = arrangement.data();
  const copy = {
    arrangementId: arrangement.id,
    ownerId,
    copierId,
    contentHash: computeDocumentId(ownerId, title, chordPro),
    sharedAt: createdAt,
  };
  const isRepeatedContent = await hasCopiedContent(copy, services);
  await services.firestore.runTransaction(async (transaction) => {
    await assertNotDeleted(transaction, copierId, services);
    const copyRecord = await transaction.get(
      getCopyRecords(services).doc(`${arrangement.id}_${copierId}`),
    );
    if (isCopyCounted(copyRecord, arrangement)) return;
    transaction.set(copyRecord.ref, copy);
    transaction.update(arrangement.ref, { copies: FieldValue.increment(1) });
    // Sharing a chart again, under its old id or a new one, earns no second award.
    if (!copyRecord.exists && !isRepeatedContent) addCopyAward(transaction, copy, services);
  });
}

/** Counts the caller's copy once. The song is already in the library, so an unshared one is no error. */
export async function copyArrangement({ data, caller }, services) {
  const { uid } = await requirePremium(caller, services);
  const { arrangementId } = parseRequest(requestSchema, data);
  const arrangement = await getArrangements(services).doc(arrangementId).get();
  if (!arrangement.exists || arrangement.get('ownerId') === uid) return {};
  try {
    await recordCopy(arrangement, uid, services);
  } catch (error) {
    // The arrangement or its owner's profile was deleted before the commit.
    if (error.code !== GrpcStatus.NOT_FOUND) throw error;
  }
  return {};
}
