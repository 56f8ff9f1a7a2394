import { formatCount } from '../format';
import { createLessonFields } from './sharedLessons';

// Each function returns a change for the outbox (see src/lib/remote/writes.js).

export const createStudentAddition = ({
  studentId,
  teacherId,
  displayName,
  teacherName,
  nowMs,
}) => ({
  label: `Add ${displayName}`,
  call: { name: 'addStudent', request: { studentId, displayName, teacherName } },
  writes: [
    {
      type: 'set',
      collection: 'students',
      id: studentId,
      initialFields: { teacherId, displayName, teacherName, status: 'invited', createdAt: nowMs },
    },
  ],
});

export const createStudentRenaming = (student, displayName) => ({
  label: `Rename ${student.displayName}`,
  writes: [{ type: 'update', collection: 'students', id: student.id, fields: { displayName } }],
});

export const createStudentRemoval = ({ id, displayName }) => ({
  label: `Remove ${displayName}`,
  call: { name: 'removeStudent', request: { studentId: id } },
  writes: [
    {
      type: 'update',
      collection: 'students',
      id,
      fields: { status: 'removed', removedBy: 'teacher' },
    },
  ],
});

/** Publishes the own lesson `record`. With `type` "update", a missing document stays missing. */
export const createLessonPublication = ({ type, id, authorId, record }) => ({
  label: `Send “${record.lesson.title}” to students`,
  writes: [
    {
      type,
      collection: 'lessons',
      id,
      initialFields: { authorId },
      fields: { ...createLessonFields(record.lesson), updatedAt: record.updatedAt },
    },
  ],
});

export const createLessonDeletion = ({ id, title }) => ({
  label: `Delete “${title}”`,
  writes: [{ type: 'delete', collection: 'lessons', id }],
});

export const createLessonAssignment = ({ teacherId, entry, studentIds, dueDate, nowMs }) => ({
  label: `Assign “${entry.title}” to ${formatCount(studentIds.length, 'student')}`,
  writes: studentIds.map((studentId) => ({
    type: 'set',
    collection: 'assignments',
    id: `${studentId}_${entry.id}`,
    initialFields: { teacherId, studentId, lessonId: entry.id, createdAt: nowMs },
    fields: { dueDate },
  })),
});

export const createDueDateChange = (lessonTitle, assignments, dueDate) => ({
  label: `Change the due date of “${lessonTitle}”`,
  writes: assignments.map(({ id }) => ({
    type: 'update',
    collection: 'assignments',
    id,
    fields: { dueDate },
  })),
});

export const createWithdrawal = (lessonTitle, assignments) => ({
  label: `Withdraw “${lessonTitle}”`,
  writes: assignments.map(({ id }) => ({ type: 'delete', collection: 'assignments', id })),
});
