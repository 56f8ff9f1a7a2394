import { z } from 'zod';
import { formatCopyName } from '../../format';
import { EXERCISE_TYPE_OPTIONS } from '../exerciseTypes';
import { DEFAULT_PASS_SCORE, LESSON_LIMITS, lessonSchema } from '../lessonSchema';

export const BLANK_PAGE = { title: '', text: '', figure: null };

/** A lesson that the user built. A deleted one is kept for undo. */
export const ownLessonSchema = z
  .object({
    id: z.string().min(1),
    lesson: lessonSchema,
    deleted: z.boolean(),
    updatedAt: z.number(),
  })
  .refine(
    ({ id, lesson }) => id === lesson.id && !lesson.builtIn,
    'id must equal lesson.id, and lesson.builtIn must be false',
  );

/** The builder's unfinished values. It checks only the structure that the form depends on. */
export const lessonDraftSchema = z.object({
  id: z.string().min(1),
  lesson: z.looseObject({
    title: z.string(),
    pages: z.array(z.looseObject({ title: z.string(), text: z.string() })),
    exercises: z.array(
      z.looseObject({ type: z.enum(EXERCISE_TYPE_OPTIONS.map(({ value }) => value)) }),
    ),
  }),
  updatedAt: z.number(),
});

export function createBlankLesson(id) {
  return {
    id,
    authorId: null,
    builtIn: false,
    unit: 0,
    order: 1,
    title: '',
    summary: '',
    pages: [BLANK_PAGE],
    task: '',
    exercises: [],
    passScore: DEFAULT_PASS_SCORE,
  };
}

export const getLessonCopyTitle = (title) => formatCopyName(title, LESSON_LIMITS.titleLength);

/** Returns the lessons of the records that are not deleted, in the user's order. */
export function listOwnLessons(recordsById) {
  return Array.from(recordsById.values())
    .filter(({ deleted }) => !deleted)
    .map(({ lesson }) => lesson)
    .sort((a, b) => a.order - b.order || a.id.localeCompare(b.id));
}

/** Returns the drafts that can be continued. That of a deleted lesson returns if the deletion is undone. */
export const listOpenDrafts = (draftsById, recordsById) =>
  Array.from(draftsById.values()).filter(({ id }) => !recordsById.get(id)?.deleted);

/** Moves one of the ordered `lessons`, and returns those whose `order` changes. */
export function reorderLessons(lessons, fromIndex, toIndex) {
  const movedLessons = lessons.filter((_, index) => index !== fromIndex);
  movedLessons.splice(toIndex, 0, lessons[fromIndex]);
  return movedLessons.flatMap((lesson, index) =>
    lesson.order === index + 1 ? [] : [{ ...lesson, order: index + 1 }],
  );
}
