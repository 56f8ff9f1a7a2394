import { z } from 'zod';
import { isDueDate } from './dueDates';

// The largest time value of a Date. date-fns throws for an invalid one.
const MAX_TIMESTAMP_MS = 8.64e15;

const timestampSchema = z.number().min(0).max(MAX_TIMESTAMP_MS).nullable().catch(null);
const optionalTextSchema = z.string().nullable().default(null);

/** A document of `students`. `inviteCode` is also null until the server has received the student. */
export const studentSchema = z.object({
  id: z.string(),
  teacherId: z.string(),
  teacherName: z.string().min(1),
  displayName: z.string().min(1),
  status: z.enum(['invited', 'joined', 'removed']),
  userId: optionalTextSchema,
  inviteCode: optionalTextSchema,
  inviteExpiresAt: timestampSchema,
  createdAt: timestampSchema,
  joinedAt: timestampSchema,
  removedBy: z.enum(['teacher', 'student']).nullable().default(null),
});

/** A document of `assignments`. The defaults stand in for the fields that syncAssignment adds. */
export const assignmentSchema = z.object({
  id: z.string(),
  teacherId: z.string(),
  studentId: z.string(),
  lessonId: z.string(),
  dueDate: z.string().refine(isDueDate).nullable().catch(null),
  createdAt: timestampSchema,
  studentUserId: optionalTextSchema,
  status: z.enum(['assigned', 'in_progress', 'completed']).default('assigned'),
  bestScore: z.int().min(0).max(100).nullable().default(null),
  attempts: z.number().min(0).default(0),
  completedAt: timestampSchema,
  lastActivityAt: timestampSchema,
});

/** A document of `lessons`. parseSharedLesson validates the JSON in `pages` and `exercises`. */
export const lessonDocumentSchema = z.object({
  id: z.string(),
  authorId: z.string(),
  title: z.string().min(1),
  summary: z.string(),
  task: z.string(),
  pages: z.string(),
  exercises: z.string(),
  passScore: z.int(),
  updatedAt: z.number(),
});
