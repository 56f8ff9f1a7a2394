import { mergeProgress } from '../learning/progress/lessonProgress';

const SYNCED_FIELDS = ['bestScore', 'attempts', 'completedAt', 'pageIndex', 'updatedAt'];

/** Whether merging `progress` into `serverProgress`, which may be undefined, would change it. */
export function isAheadOf(progress, serverProgress) {
  if (!serverProgress) return true;
  const merged = mergeProgress(serverProgress, progress);
  return SYNCED_FIELDS.some((field) => merged[field] !== serverProgress[field]);
}

/**
 * Returns the upload queue: the records that are ahead of the server's last acknowledgement.
 * A restored id that contains a slash stays local, because a Firestore document id cannot hold one.
 */
export const listQueuedProgress = (progressById, acknowledgedById) =>
  Array.from(progressById.values()).filter(
    (progress) =>
      !progress.id.includes('/') && isAheadOf(progress, acknowledgedById.get(progress.id)),
  );
