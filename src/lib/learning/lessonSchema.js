import { z } from 'zod';
import { exerciseSchema } from './validation/exerciseSchema';
import { figureSchema } from './validation/figureSchema';

export const DEFAULT_PASS_SCORE = 80;
export const LESSON_LIMITS = {
  titleLength: 80,
  summaryLength: 200,
  taskLength: 600,
  pageTextLength: 2000,
  pageCount: 12,
  exerciseCount: 40,
};

const PASS_SCORE_MESSAGE = 'Choose a pass score from 0 to 100';
const LIST_ITEM_LABELS = { pages: 'Page', exercises: 'Exercise' };

const createTextSchema = (maxLength) =>
  z.string().trim().max(maxLength, `Use ${maxLength} characters or fewer`);

const pageSchema = z.object({
  title: createTextSchema(LESSON_LIMITS.titleLength).min(1, 'Give the page a heading'),
  text: createTextSchema(LESSON_LIMITS.pageTextLength).min(1, 'Write the text of the page'),
  figure: figureSchema.nullable().default(null),
});

export const lessonSchema = z.object({
  id: z.string().min(1),
  authorId: z.string().nullable().default(null),
  builtIn: z.boolean(),
  unit: z.int().min(0),
  order: z.int().min(0),
  title: createTextSchema(LESSON_LIMITS.titleLength).min(1, 'Give the lesson a title'),
  summary: createTextSchema(LESSON_LIMITS.summaryLength).default(''),
  pages: z
    .array(pageSchema)
    .min(1, 'Add at least one page')
    .max(LESSON_LIMITS.pageCount, `Use ${LESSON_LIMITS.pageCount} pages or fewer`),
  task: createTextSchema(LESSON_LIMITS.taskLength).default(''),
  exercises: z
    .array(exerciseSchema)
    .min(1, 'Add at least one exercise')
    .max(LESSON_LIMITS.exerciseCount, `Use ${LESSON_LIMITS.exerciseCount} exercises or fewer`),
  passScore: z
    .int(PASS_SCORE_MESSAGE)
    .min(0, PASS_SCORE_MESSAGE)
    .max(100, PASS_SCORE_MESSAGE)
    .default(DEFAULT_PASS_SCORE),
});

const describeLocation = ([field, index]) =>
  LIST_ITEM_LABELS[field] && index !== undefined
    ? `${LIST_ITEM_LABELS[field]} ${index + 1}`
    : 'Lesson';

/** Returns a `{ path, message, location }` for each problem of `lesson`, in the author's words. */
export function validateLesson(lesson) {
  const issues = lessonSchema.safeParse(lesson).error?.issues ?? [];
  return issues.map(({ path, message }) => ({ path, message, location: describeLocation(path) }));
}
