import { BUILT_IN_PASS_SCORE, isBuiltInLesson } from '../shared/builtInLessons.js';
import { runInChunks } from '../shared/runInChunks.js';
import { addLessonAward } from './points.js';

/** Returns the pass score of a lesson that earns `userId` points, or null for any other lesson. */
async function readPassScore(transaction, { userId, lessonId }, { firestore }) {
  if (isBuiltInLesson(lessonId)) return BUILT_IN_PASS_SCORE;
  const assignments = await transaction.get(
    firestore
      .collection('assignments')
      .where('studentUserId', '==', userId)
      .where('lessonId', '==', lessonId)
      .limit(1),
  );
  if (assignments.empty) return null;
  const lesson = (await transaction.get(firestore.collection('lessons').doc(lessonId))).data();
  return lesson && lesson.authorId !== userId ? lesson.passScore : null;
}

/** Decides from the stored documents instead of an event, so the order of events does not matter. */
function awardIfPassed({ userId, lessonId }, services) {
  const { firestore } = services;
  const progressReference = firestore.collection('lessonProgress').doc(`${userId}_${lessonId}`);
  return firestore.runTransaction(async (transaction) => {
    const progress = (await transaction.get(progressReference)).data();
    // Opening a lesson stores a bestScore of 0, which must not meet a passScore of 0.
    if (!progress || progress.attempts === 0) return;
    const passScore = await readPassScore(transaction, { userId, lessonId }, services);
    if (passScore === null || progress.bestScore < passScore) return;
    await addLessonAward(transaction, { userId, lessonId }, services);
  });
}

export async function awardLessonPoints({ after: progress }, services) {
  if (progress?.attempts > 0) await awardIfPassed(progress, services);
}

/** Covers a pass that was stored before its assignment reached the student. */
export async function awardAssignmentPoints({ after: assignment }, services) {
  if (!assignment?.studentUserId) return;
  await awardIfPassed(
    { userId: assignment.studentUserId, lessonId: assignment.lessonId },
    services,
  );
}

/** Awards the passes of `userId` that no trigger has seen, such as those older than the triggers. */
export async function awardStoredProgress(userId, services) {
  const { docs } = await services.firestore
    .collection('lessonProgress')
    .where('userId', '==', userId)
    .get();
  await runInChunks(docs, (progress) => awardLessonPoints({ after: progress.data() }, services));
}
