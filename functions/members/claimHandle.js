import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';
import { assertNotDeleted } from '../accounts/callers.js';
import { requirePremium } from '../accounts/requirePremium.js';
import { createNameSchema } from '../shared/nameSchema.js';
import { checkRateLimit } from '../shared/rateLimits.js';
import { createRefusal, parseRequest } from '../shared/refusals.js';
import { awardStoredProgress } from './lessonPoints.js';
import { sumPoints } from './points.js';
import { getHandleReference, getProfileReference } from './profiles.js';

const MAX_DISPLAY_NAME_LENGTH = 40;
// These would pass for the app's staff.
const RESERVED_HANDLE_PATTERN = /strumcue|^(admin|moderator|support)$/;

const requestSchema = z.object({
  // Firestore refuses a document id that starts and ends with two underscores.
  handle: z.string().regex(/^(?!__.*__$)[a-z0-9_]{3,20}$/),
  displayName: createNameSchema(MAX_DISPLAY_NAME_LENGTH),
});

/** Creates the caller's profile, or changes its handle and releases the previous one. */
export async function claimHandle({ data, caller }, services) {
  const { uid } = await requirePremium(caller, services);
  const { handle, displayName } = parseRequest(requestSchema, data);
  if (RESERVED_HANDLE_PATTERN.test(handle))
    throw createRefusal('handle-taken', `handle "${handle}" is reserved`);

  const profileReference = getProfileReference(uid, services);
  // With a profile, the concurrent awards would contend for it; they all ran at its creation.
  if (!(await profileReference.get()).exists) await awardStoredProgress(uid, services);

  await services.firestore.runTransaction(async (transaction) => {
    await assertNotDeleted(transaction, uid, services);
    const [profile, reservation] = await transaction.getAll(
      profileReference,
      getHandleReference(handle, services),
    );
    // A repeated request changes nothing.
    if (reservation.get('userId') === uid) return;
    if (reservation.exists)
      throw createRefusal('handle-taken', `handle "${handle}" belongs to another user`);
    const incrementCounter = await checkRateLimit(
      transaction,
      { limitName: 'handleClaimsPerUser', subject: uid },
      services,
    );

    if (profile.exists) {
      transaction.delete(getHandleReference(profile.get('handle'), services));
      transaction.update(profileReference, { handle, displayName });
    } else {
      transaction.create(profileReference, {
        handle,
        displayName,
        bio: '',
        points: await sumPoints(transaction, uid, services),
        followers: 0,
        createdAt: FieldValue.serverTimestamp(),
      });
    }
    transaction.create(reservation.ref, { userId: uid });
    incrementCounter();
  });
  return {};
}
