const MAX_ATTEMPT_COUNT = 9999;

export const UNSTARTED_RESULT = {
  status: 'assigned',
  bestScore: null,
  attempts: 0,
  completedAt: null,
  lastActivityAt: null,
};

// A device's clock can be wrong, and the rules accept any number, including NaN.
const clampTime = (timeMs, maxTimeMs) =>
  timeMs >= 0 && timeMs <= maxTimeMs ? Math.floor(timeMs) : maxTimeMs;

/** Returns the result fields of an assignment from the progress of `userId`, or null if there is none. */
export async function readResult(transaction, { userId, lessonId }, { firestore }) {
  const snapshot = await transaction.get(
    firestore.collection('lessonProgress').doc(`${userId}_${lessonId}`),
  );
  if (!snapshot.exists) return null;

  const { bestScore, attempts, completedAt, updatedAt } = snapshot.data();
  const writeTimeMs = snapshot.updateTime.toMillis();
  const hasPassed = completedAt !== null;
  return {
    status: hasPassed ? 'completed' : 'in_progress',
    bestScore: attempts > 0 || hasPassed ? bestScore : null,
    attempts: Math.min(attempts, MAX_ATTEMPT_COUNT),
    completedAt: hasPassed ? clampTime(completedAt, writeTimeMs) : null,
    lastActivityAt: clampTime(updatedAt, writeTimeMs),
  };
}
