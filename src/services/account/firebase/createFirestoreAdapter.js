import { collection, doc, onSnapshot, query, runTransaction, where } from 'firebase/firestore';
import { isAheadOf } from '../../../lib/account/progressQueue';
import { lessonProgressSchema, mergeProgress } from '../../../lib/learning/progress/lessonProgress';
import { entitlementSchema, FREE_ENTITLEMENT } from '../../../lib/plans/entitlements';

// Without this option, no event reports that a cached snapshot was confirmed by the server.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

const toProgress = (snapshot) =>
  lessonProgressSchema.parse({ ...snapshot.data(), id: snapshot.get('lessonId') });

/**
 * The `observe…` methods return their unsubscribe function. They never deliver a cached snapshot,
 * which is empty while the server is unreachable. After `onError`, a listener has ended.
 */
export function createFirestoreAdapter({ firestore }) {
  const progressCollection = collection(firestore, 'lessonProgress');

  return {
    observeEntitlement: (uid, { onChange, onError }) =>
      onSnapshot(
        doc(firestore, 'entitlements', uid),
        LISTEN_OPTIONS,
        (snapshot) => {
          if (snapshot.metadata.fromCache) return;
          // A missing document, or a tier that this version does not know, grants nothing.
          onChange(entitlementSchema.catch(FREE_ENTITLEMENT).parse(snapshot.data()));
        },
        onError,
      ),

    observeProgress: (uid, { onChange, onOffline, onError }) =>
      onSnapshot(
        query(progressCollection, where('userId', '==', uid)),
        LISTEN_OPTIONS,
        (snapshot) =>
          snapshot.metadata.fromCache ? onOffline() : onChange(snapshot.docs.map(toProgress)),
        onError,
      ),

    /** Merges `progress` into the server's record and resolves to the result. It is idempotent. */
    uploadProgress: (uid, progress) =>
      runTransaction(firestore, async (transaction) => {
        const reference = doc(progressCollection, `${uid}_${progress.id}`);
        const snapshot = await transaction.get(reference);
        const serverProgress = snapshot.exists() ? toProgress(snapshot) : undefined;
        const merged = mergeProgress(serverProgress, progress);
        const { id, ...fields } = merged;
        if (isAheadOf(progress, serverProgress))
          transaction.set(reference, { ...fields, userId: uid, lessonId: id });
        return merged;
      }),
  };
}
