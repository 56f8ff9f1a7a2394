import { solveQuestion } from '../../../tests/support/courseOracle/solveQuestion';
import { getMidiNote, getPitchClass } from '../../../tests/support/courseOracle/theory';
import { createCorrectAnswer, listQuestionTexts } from '../../../tests/support/questionAnswers';
import { gradeAnswer } from '../../lib/learning/grading';
import { generateRound } from '../../lib/learning/rounds';
import { createRange } from '../../lib/numbers';
import { COURSE_LESSONS } from '.';

const SEEDS = createRange(1, 100);
const WRITTEN_TYPES = ['multipleChoice', 'orderItems'];
// A question may use one of these terms only if the pages of its lesson, or an earlier one, do.
const TERMS =
  'fret|octave|half step|whole step|♯|♭|sharp|flat|natural|pitch|chord|beat|tempo|BPM|bars?\\b|3/4|6/8|eighth note|rest\\b|chart|verse|interval|major|minor third|a third|fifth|perfect|root|tritone|augmented|diminished|seventh|inver|scale|degree|key\\b|pentatonic|blue note|triad|dim\\b|sus\\d|slash|barre|signature|circle|family|progression|relative|dominant|leading note|capo'
    .split('|')
    .map((term) => new RegExp(term, 'i'));
const MALFORMED_TEXT_PATTERN = /undefined|null|NaN|#|\b[A-G]b\b|♭♭|♯♯|[CF]♭|[EB]♯| {2}/;

const getOptionIds = (options) => options.map(({ id }) => id);
const sortLabels = (labels) => [...labels].sort();
const formatPositions = (positions) =>
  sortLabels(positions.map(({ string, fret }) => `${string}:${fret}`));
const getSoundKey = (label) => label.replace(/\b[A-G][♭♯]?/g, getPitchClass);

const listReachablePositions = ({ maxFret }) =>
  createRange(1, 6).flatMap((string) => createRange(0, maxFret).map((fret) => ({ string, fret })));

// Each returns the answer key and the independently calculated answer in comparable forms.
const ANSWER_COMPARERS = {
  choice: ({ options, correctId }, isCorrect) => [
    [correctId],
    getOptionIds(options.filter(({ label }) => isCorrect(label))),
  ],
  multiSelect: ({ correctIds }, labels) => [sortLabels(correctIds), sortLabels(labels)],
  sequence: ({ correctIds }, labels) => [correctIds, labels],
  rhythm: ({ targetTimesMs }, timesMs) => [targetTimesMs, timesMs],
  fretboard(input, isCorrect) {
    const positions = listReachablePositions(input).filter(isCorrect);
    return [
      [formatPositions(input.correctPositions), sortLabels(input.acceptedMidiNotes)],
      [formatPositions(positions), sortLabels(new Set(positions.map(getMidiNote)))],
    ];
  },
};

function agreesWithOracle(question) {
  const solution = solveQuestion(question);
  if (!solution) return WRITTEN_TYPES.includes(question.type);
  const [actualAnswer, expectedAnswer] = ANSWER_COMPARERS[question.input.kind](
    question.input,
    solution,
  );
  return JSON.stringify(actualAnswer) === JSON.stringify(expectedAnswer);
}

function isAnswerable(question) {
  const { options, correctId, correctIds = [correctId] } = question.input;
  const hasAnswerOptions =
    !options ||
    (options.length >= 2 && correctIds.every((id) => getOptionIds(options).includes(id)));
  const hasAlternative = !question.audio || question.audioAlternative !== null;
  return (
    hasAnswerOptions &&
    hasAlternative &&
    gradeAnswer(question, createCorrectAnswer(question)).isCorrect
  );
}

function hasEnharmonicDistractor({ input: { options = [], correctId, correctIds = [correctId] } }) {
  const distractorIds = getOptionIds(options).filter((id) => !correctIds.includes(id));
  return distractorIds.some((id) => correctIds.map(getSoundKey).includes(getSoundKey(id)));
}

const listPrompts = (questions) => [...new Set(questions.map(({ prompt }) => prompt))];

describe.each(COURSE_LESSONS)('lesson $order, $title', (lesson) => {
  const rounds = SEEDS.map((seed) => generateRound(lesson, seed));
  const questions = rounds.flat();

  it('has ten distinct questions in every round', () => {
    expect(new Set(rounds.map((round) => new Set(round.map(({ id }) => id)).size))).toEqual(
      new Set([10]),
    );
  });

  it('varies its own questions between attempts', () => {
    expect(
      new Set(questions.filter(({ isReview }) => !isReview).map(({ id }) => id)).size,
    ).toBeGreaterThanOrEqual(12);
  });

  it('asks only answerable questions', () => {
    expect(listPrompts(questions.filter((question) => !isAnswerable(question)))).toEqual([]);
  });

  it('accepts exactly the independently calculated and spelled answers', () => {
    expect(listPrompts(questions.filter((question) => !agreesWithOracle(question)))).toEqual([]);
  });

  it('offers no wrong option that sounds the same as a right one', () => {
    expect(listPrompts(questions.filter(hasEnharmonicDistractor))).toEqual([]);
  });

  it('shows well-formed text with everyday note names', () => {
    expect(
      questions.flatMap(listQuestionTexts).filter((text) => MALFORMED_TEXT_PATTERN.test(text)),
    ).toEqual([]);
  });

  it('uses no term before it is taught', () => {
    const taughtText = JSON.stringify(
      COURSE_LESSONS.slice(0, lesson.order).flatMap(({ pages }) =>
        pages.map(({ title, text }) => [title, text]),
      ),
    );
    const untaughtTerms = TERMS.filter((term) => !term.test(taughtText));
    const texts = [...new Set(questions.flatMap(listQuestionTexts))];
    expect(texts.filter((text) => untaughtTerms.some((term) => term.test(text)))).toEqual([]);
  });
});
