import { createChoiceInput } from '../inputs';
import { joinSentences } from '../text';
import { EXPLANATION_FIELD, PROMPT_FIELD } from './fields';

const MAX_ANSWER_LENGTH = 80;

function createQuestion({ prompt, correctAnswer, wrongAnswers, explanation }, exercise, random) {
  const distractors = wrongAnswers.map((label) => ({ label }));
  return {
    prompt,
    input: createChoiceInput(correctAnswer, distractors, random, distractors.length + 1),
    explanation: joinSentences(`The answer is **${correctAnswer}**.`, explanation),
  };
}

export const multipleChoice = {
  label: 'Choose the answer',
  description: 'Your own multiple-choice question.',
  isFixed: true,
  fields: [
    PROMPT_FIELD,
    {
      name: 'correctAnswer',
      label: 'Right answer',
      kind: 'text',
      maxLength: MAX_ANSWER_LENGTH,
      emptyMessage: 'Add the right answer',
    },
    {
      name: 'wrongAnswers',
      label: 'Wrong answers',
      kind: 'textList',
      itemLabel: 'Wrong answer',
      minCount: 1,
      maxCount: 5,
      maxLength: MAX_ANSWER_LENGTH,
      emptyMessage: 'Add at least one wrong answer',
      findProblem: (answer, { correctAnswer }) =>
        answer.trim() === String(correctAnswer).trim()
          ? 'This is the same as the right answer'
          : null,
    },
    EXPLANATION_FIELD,
  ],
  defaults: { prompt: '', correctAnswer: '', wrongAnswers: [''], explanation: '' },
  listVariants: (exercise) => [exercise],
  createQuestion,
};
