import { hasFeature } from '../../lib/plans/entitlements';
import { getQueryKey } from '../../lib/remote/queries';
import { createLessonPublication } from '../../lib/teaching/changes';
import { getOwnLessonId, isDocumentOutdated } from '../../lib/teaching/lessonCatalog';
import { getPublishedLessonsQuery } from '../../lib/teaching/queries';
import { findSharingProblem } from '../../lib/teaching/sharedLessons';

/**
 * Publishes an assigned lesson again after it was edited. Comparing the lessons with their documents
 * also covers an edit that was made while signed out or without Premium.
 */
export function startLessonPublisher({ outbox, ownLessons, plan, queries, toasts }) {
  // A refused write leaves its document outdated, so each version is handled once.
  const handledVersions = new Set();
  let observedUid = null;
  let stopObserving = null;

  function selectObservedAccount() {
    const hasLessonsToPublish =
      hasFeature(plan.getState().tier, 'teach') && ownLessons.getState().lessons.length > 0;
    const uid = hasLessonsToPublish ? queries.getState().uid : null;
    if (uid === observedUid) return;
    observedUid = uid;
    stopObserving?.();
    stopObserving =
      uid === null ? null : queries.getState().observeQuery(getPublishedLessonsQuery(uid));
  }

  async function republishLesson({ id, authorId }, record) {
    const problem = findSharingProblem(record.lesson);
    if (problem) {
      const message = `Students still see the earlier “${record.lesson.title}”. ${problem}`;
      toasts.getState().showToast({ message, tone: 'error' });
      return;
    }
    await outbox
      .getState()
      .enqueueChange(createLessonPublication({ type: 'update', id, authorId, record }));
  }

  function publishEdits() {
    selectObservedAccount();
    if (observedUid === null) return;
    const result = queries
      .getState()
      .resultsByKey.get(getQueryKey(getPublishedLessonsQuery(observedUid)));
    for (const document of result?.documents ?? []) {
      const record = ownLessons.getState().recordsById.get(getOwnLessonId(document));
      const version = `${document.id}/${record?.updatedAt}`;
      if (!record || handledVersions.has(version)) continue;
      handledVersions.add(version);
      if (isDocumentOutdated(document, record))
        republishLesson(document, record).catch((error) =>
          console.warn(`Lesson ${document.id} was not queued for publication`, error),
        );
    }
  }

  for (const store of [ownLessons, plan, queries]) store.subscribe(publishEdits);
}
