import { createStore } from 'zustand/vanilla';
import { UserFacingError } from '../../lib/errors';
import { getDayId } from '../../lib/learning/progress/practiceDays';
import {
  createDueDateChange,
  createLessonAssignment,
  createLessonDeletion,
  createLessonPublication,
  createStudentAddition,
  createStudentRemoval,
  createStudentRenaming,
  createWithdrawal,
} from '../../lib/teaching/changes';
import { buildDashboard } from '../../lib/teaching/dashboard';
import { getOwnLessonId } from '../../lib/teaching/lessonCatalog';
import { formatRecordsCsv } from '../../lib/teaching/recordsCsv';
import { isCompleted, listUnfinished } from '../../lib/teaching/results';
import { findSharingProblem, parseSharedLesson } from '../../lib/teaching/sharedLessons';
import { writeExportFile } from '../archive/writeExportFile';

/** The teacher's actions. All but renewInvite work offline. An `entry` is one of createLessonCatalog. */
export function createTeachingStore(
  { clock, createId, exportFiles },
  { account, outbox, ownLessons, queries },
) {
  const enqueueChange = (change) => outbox.getState().enqueueChange(change);
  const getUid = () => queries.getState().uid;

  async function publishLesson({ id, lesson }) {
    const problem = findSharingProblem(lesson);
    if (problem) throw new UserFacingError('lesson-too-large', problem);
    const record = ownLessons.getState().recordsById.get(lesson.id);
    await enqueueChange(createLessonPublication({ type: 'set', id, authorId: getUid(), record }));
  }

  return createStore(() => ({
    /** Resolves to the id of the new student. */
    async addStudent({ displayName, teacherName }) {
      const studentId = createId();
      await enqueueChange(
        createStudentAddition({
          studentId,
          teacherId: getUid(),
          displayName,
          teacherName,
          nowMs: clock.getTimestampMs(),
        }),
      );
      return studentId;
    },

    renameStudent: (student, displayName) =>
      enqueueChange(createStudentRenaming(student, displayName)),

    removeStudent: (student) => enqueueChange(createStudentRemoval(student)),

    renewInvite: (studentId) =>
      account
        .getState()
        .requestServer((server) => server.callFunction('renewInvite', { studentId })),

    async assignLesson({ entry, studentIds, dueDate }) {
      // The rules accept an assignment only once its lesson exists, and the outbox keeps this order.
      if (entry.source === 'own' && entry.document === null) await publishLesson(entry);
      await enqueueChange(
        createLessonAssignment({
          teacherId: getUid(),
          entry,
          studentIds,
          dueDate,
          nowMs: clock.getTimestampMs(),
        }),
      );
    },

    changeDueDate: (lessonTitle, assignments, dueDate) =>
      enqueueChange(createDueDateChange(lessonTitle, assignments, dueDate)),

    withdrawAssignments: (lessonTitle, assignments) =>
      enqueueChange(createWithdrawal(lessonTitle, assignments)),

    /** Adds a lesson that was published from another device to this device's own lessons. */
    async importPublishedLesson(document) {
      const lesson = parseSharedLesson(document);
      if (!lesson)
        throw new UserFacingError(
          'lesson-unreadable',
          'Update Strumcue to open this lesson on this device.',
        );
      return ownLessons
        .getState()
        .saveLesson({ ...lesson, id: getOwnLessonId(document), authorId: null });
    },

    /**
     * Deletes the own lesson that `document` publishes, and withdraws the unfinished among its
     * `assignments`. The document stays while a passed assignment refers to it.
     */
    async deletePublishedLesson(document, assignments) {
      const unfinishedAssignments = listUnfinished(assignments);
      if (unfinishedAssignments.length > 0)
        await enqueueChange(createWithdrawal(document.title, unfinishedAssignments));
      if (!assignments.some(isCompleted)) await enqueueChange(createLessonDeletion(document));
      await ownLessons.getState().deleteLesson(getOwnLessonId(document));
    },

    /** Shares `records`, the input of buildDashboard, as a CSV file. */
    async shareRecords(records) {
      const nowMs = clock.getTimestampMs();
      const dashboard = buildDashboard(records, { todayId: getDayId(nowMs), nowMs });
      const { file } = await writeExportFile(
        exportFiles,
        `Strumcue teaching records ${dashboard.todayId}.csv`,
        (appendBytes) => appendBytes(new TextEncoder().encode(formatRecordsCsv(dashboard))),
      );
      await exportFiles.shareFile(file, 'text/csv');
    },
  }));
}
