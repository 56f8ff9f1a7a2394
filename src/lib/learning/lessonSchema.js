import { z } from 'zod';
import { exerciseSchema } from './validation/exerciseSchema';
import { figureSchema } from './validation/figureSchema';

export const DEFAULT_PASS_SCORE = 80;

const PASS_SCORE_MESSAGE = 'Choose a pass score from 0 to 100';
const LIST_ITEM_LABELS = { pages: 'Page', exercises: 'Exercise' };

const createTextSchema = (maxLength) =>
  z.string().trim().max(maxLength, `Use ${maxLength} characters or fewer`);

const pageSchema = z.object({
  title: createTextSchema(80).min(1, 'Give the page a heading'),
  text: createTextSchema(2000).min(1, 'Write the text of the page'),
  figure: figureSchema.nullable().default(null),
});

export const lessonSchema = z.object({
  id: z.string().min(1),
  authorId: z.string().nullable().default(null),
  builtIn: z.boolean(),
  unit: z.int().min(0),
  order: z.int().min(0),
  title: createTextSchema(80).min(1, 'Give the lesson a title'),
  summary: createTextSchema(200).default(''),
  pages: z.array(pageSchema).min(1, 'Add at least one page').max(12, 'Use 12 pages or fewer'),
  task: createTextSchema(600).default(''),
  exercises: z
    .array(exerciseSchema)
    .min(1, 'Add at least one exercise')
    .max(40, 'Use 40 exercises or fewer'),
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
