import { z } from 'zod';
import { lessonSchema } from '../learning/lessonSchema';

/** The limit of `pages` and of `exercises` in firestore.rules, in characters. */
const MAX_JSON_LENGTH = 100_000;

const jsonTextSchema = z.string().transform((text, context) => {
  try {
    return JSON.parse(text);
  } catch (error) {
    context.addIssue(`text is not JSON: ${error.message}`);
    return z.NEVER;
  }
});

const sharedLessonSchema = z
  .looseObject({ pages: jsonTextSchema, exercises: jsonTextSchema })
  .transform((fields) => ({ ...fields, builtIn: false, unit: 0, order: 0 }))
  .pipe(lessonSchema);

/** Returns the id under which the own lesson `lessonId` is published and assigned. */
export const getSharedLessonId = (authorId, lessonId) => `${authorId}_${lessonId}`;

/** Returns the content fields of the document that publishes the own `lesson`. */
export const createLessonFields = ({ title, summary, task, pages, exercises, passScore }) => ({
  title,
  summary,
  task,
  pages: JSON.stringify(pages),
  exercises: JSON.stringify(exercises),
  passScore,
});

/** Returns why `lesson` cannot be published, in the author's words, or null if it can. */
export function findSharingProblem(lesson) {
  const fields = createLessonFields(lesson);
  const fieldName = ['pages', 'exercises'].find((name) => fields[name].length > MAX_JSON_LENGTH);
  return fieldName
    ? `This lesson is too large to send to students. Shorten or remove some ${fieldName}, or split it in two.`
    : null;
}

/** Returns the lesson in a document of `lessons`, with the document's id, or null if it is malformed. */
export const parseSharedLesson = (document) => sharedLessonSchema.safeParse(document).data ?? null;
