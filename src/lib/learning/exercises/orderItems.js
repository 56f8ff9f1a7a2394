import { createSequenceInput } from '../inputs';
import { joinSentences } from '../text';
import { EXPLANATION_FIELD, PROMPT_FIELD } from './fields';

export const orderItems = {
  label: 'Put in order',
  description: 'Your own list, shuffled for the learner to sort.',
  isFixed: true,
  fields: [
    PROMPT_FIELD,
    {
      name: 'items',
      label: 'Items in the right order',
      kind: 'textList',
      itemLabel: 'Item',
      minCount: 2,
      maxCount: 12,
      maxLength: 40,
      emptyMessage: 'Add at least two items',
    },
    EXPLANATION_FIELD,
  ],
  defaults: { prompt: '', items: ['', '', ''], explanation: '' },
  listVariants: (exercise) => [exercise],
  createQuestion: ({ prompt, items, explanation }, exercise, random) => ({
    prompt,
    input: createSequenceInput(items, [], random),
    explanation: joinSentences(`The order is **${items.join(', ')}**.`, explanation),
  }),
};
