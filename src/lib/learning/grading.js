import { findFretboardMistake } from './fretboardGrading';
import { findRhythmMistake } from './rhythmGrading';
import { joinSentences, joinWords } from './text';

// Each finder returns `{ title, detail }` for a wrong answer and null for a right one. The id of an
// option is also its label.

function findChoiceMistake({ options, correctId }, { optionId }) {
  if (optionId === correctId) return null;
  const { label, feedback } = options.find(({ id }) => id === optionId);
  return { title: 'Not quite', detail: joinSentences(`You chose **${label}**.`, feedback) };
}

function describeIds(ids, singularEnding, pluralEnding) {
  return ids.length === 0
    ? ''
    : `**${joinWords(ids)}** ${ids.length === 1 ? singularEnding : pluralEnding}.`;
}

function findMultiSelectMistake({ correctIds }, { optionIds }) {
  const extraIds = optionIds.filter((id) => !correctIds.includes(id));
  const missingIds = correctIds.filter((id) => !optionIds.includes(id));
  if (extraIds.length === 0 && missingIds.length === 0) return null;
  return {
    title: extraIds.length === 0 ? 'Something is missing' : 'Not quite',
    detail: joinSentences(
      describeIds(extraIds, 'does not belong', 'do not belong'),
      describeIds(missingIds, 'is missing', 'are missing'),
    ),
  };
}

function findSequenceMistake({ correctIds }, { optionIds }) {
  if (optionIds.length !== correctIds.length) {
    return {
      title: 'Not quite',
      detail: `You chose ${optionIds.length}, and the answer has ${correctIds.length}.`,
    };
  }
  const index = correctIds.findIndex((id, idIndex) => id !== optionIds[idIndex]);
  if (index === -1) return null;
  const location = index === 0 ? 'You started with' : `After ${optionIds[index - 1]} you put`;
  return {
    title: 'Not quite',
    detail: `${location} **${optionIds[index]}**, where **${correctIds[index]}** belongs.`,
  };
}

const MISTAKE_FINDERS = {
  choice: findChoiceMistake,
  multiSelect: findMultiSelectMistake,
  sequence: findSequenceMistake,
  fretboard: findFretboardMistake,
  rhythm: findRhythmMistake,
};

/** Returns `{ isCorrect, title, explanation }`. docs/lesson-format.md lists the forms of `answer`. */
export function gradeAnswer({ input, explanation }, answer) {
  const mistake = MISTAKE_FINDERS[input.kind](input, answer);
  if (!mistake) return { isCorrect: true, title: 'That’s right', explanation };
  return {
    isCorrect: false,
    title: mistake.title,
    explanation: joinSentences(mistake.detail, explanation),
  };
}
