import { z } from 'zod';
import { EXERCISE_TYPES, listExerciseFields } from '../exerciseTypes';
import { splitWords } from '../text';

const normalizeText = (text) => splitWords(text).join(' ');

function createTextSchema({ maxLength, findProblem }, emptyMessage, exercise) {
  return z
    .string(emptyMessage)
    .max(maxLength, `Use ${maxLength} characters or fewer`)
    .superRefine((text, context) => {
      const message = normalizeText(text) === '' ? emptyMessage : findProblem?.(text, exercise);
      if (message) context.addIssue({ code: 'custom', message });
    });
}

function reportRepeatedItems(items, context) {
  const texts = items.map(normalizeText);
  texts.forEach((text, index) => {
    if (text !== '' && texts.indexOf(text) < index)
      context.addIssue({ code: 'custom', path: [index], message: 'This is in the list twice' });
  });
}

const createOptionSchema = ({ options }) =>
  z.literal(
    options.map(({ value }) => value),
    'Choose one of the options',
  );

const FIELD_SCHEMA_FACTORIES = {
  text: (field, exercise) => createTextSchema(field, field.emptyMessage, exercise),
  textList: (field, exercise) =>
    z
      .array(
        createTextSchema(
          field,
          `Fill in this ${field.itemLabel.toLowerCase()} or remove it`,
          exercise,
        ),
        field.emptyMessage,
      )
      .min(field.minCount, field.emptyMessage)
      .max(field.maxCount, `Use ${field.maxCount} or fewer`)
      .superRefine(reportRepeatedItems),
  number: ({ minimum, maximum }) => {
    const message = `Choose a number from ${minimum} to ${maximum}`;
    return z.int(message).min(minimum, message).max(maximum, message);
  },
  select: createOptionSchema,
  multiSelect: (field) => {
    const message = `${field.label}: choose at least ${field.minCount === 1 ? 'one' : 'two'}`;
    return z
      .array(createOptionSchema(field), message)
      .max(field.options.length)
      .refine((values) => new Set(values).size >= field.minCount, message);
  },
};

function listFieldIssues(field, exercise) {
  const result = FIELD_SCHEMA_FACTORIES[field.kind](field, exercise).safeParse(
    exercise[field.name],
  );
  return (result.error?.issues ?? []).map(({ path, message }) => ({
    code: 'custom',
    path: [field.name, ...path],
    message,
  }));
}

function reportExerciseIssues(exercise, context) {
  const issues = listExerciseFields(exercise).flatMap((field) => listFieldIssues(field, exercise));
  issues.forEach((issue) => context.addIssue(issue));
  if (issues.length === 0 && EXERCISE_TYPES[exercise.type].listVariants(exercise).length === 0) {
    context.addIssue({
      code: 'custom',
      message: 'These choices leave nothing to ask. Widen them a little.',
    });
  }
}

// The parameters are validated from their descriptors. Those that do not apply to the current `clue`
// are kept unchecked, so that switching back in the builder restores them.
export const exerciseSchema = z
  .looseObject({ type: z.enum(Object.keys(EXERCISE_TYPES), 'Choose a kind of exercise') })
  .superRefine(reportExerciseIssues);
