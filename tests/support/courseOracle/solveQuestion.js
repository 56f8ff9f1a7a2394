import { AUDIO_SOLVERS } from './audioSolvers';
import { CHOICE_SOLVERS } from './choiceSolvers';
import { FRETBOARD_SOLVERS } from './fretboardSolvers';
import { LIST_SOLVERS } from './listSolvers';

const MS_PER_MINUTE = 60000;

const SOLVERS_BY_INPUT_KIND = {
  choice: [...CHOICE_SOLVERS, ...AUDIO_SOLVERS],
  multiSelect: LIST_SOLVERS,
  sequence: LIST_SOLVERS,
  fretboard: FRETBOARD_SOLVERS,
};

/** Returns the tap times of the rhythm in `figure` after a count-in of one bar. */
function solveRhythm({ timeSignature, bpm, pattern }) {
  const [numerator, denominator] = timeSignature.split('/').map(Number);
  const eighthMs = MS_PER_MINUTE / bpm / (denominator === 8 ? 3 : 2);
  const countInCellCount = (numerator * 8) / denominator;
  return [...pattern.replace(/ /g, '')].flatMap((sign, index) =>
    'xDU'.includes(sign) ? [Math.round((countInCellCount + index) * eighthMs)] : [],
  );
}

/**
 * Solves `question` from its prompt, figure and audio, never from its answer key. Returns a predicate
 * for a choice or fretboard input, a list for the other inputs, and null if no solver reads the prompt.
 * A solver with a third element applies only to that exercise type.
 */
export function solveQuestion(question) {
  if (question.input.kind === 'rhythm') return solveRhythm(question.figure);
  const prompt = question.prompt.replace(/\*\*/g, '');
  for (const [pattern, solve, type = question.type] of SOLVERS_BY_INPUT_KIND[question.input.kind]) {
    const match = pattern.exec(prompt);
    if (match && type === question.type) return solve(match.slice(1), question);
  }
  return null;
}
