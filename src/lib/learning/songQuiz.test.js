import fc from 'fast-check';
import { createCorrectAnswer, listQuestionTexts } from '../../../tests/support/questionAnswers';
import { createTestSong } from '../../../tests/support/songFixtures';
import { buildChart } from '../chart/buildChart';
import { gradeAnswer } from './grading';
import { generateSongQuiz } from './songQuiz';

function generateQuiz(chords, songFields, seed = 1) {
  const chordPro = chords
    .split(' ')
    .map((symbol) => `[${symbol}]la`)
    .join(' ');
  return generateSongQuiz(
    buildChart(createTestSong({ chordPro, originalKey: 'G', ...songFields })),
    seed,
  );
}

const listAnswers = (quiz, type) =>
  quiz
    .filter((question) => question.type === type)
    .map(({ input }) => input.correctId ?? input.correctIds.join(' '))
    .sort();

it('asks for the key first', () => {
  expect(generateQuiz('G D Em C G')[0].input.correctId).toBe('G major');
});

it('has ten questions for a song with four chords', () => {
  expect(generateQuiz('G D Em C G')).toHaveLength(10);
});

it('asks about the displayed shapes when there is a capo', () => {
  const [question] = generateQuiz('Bb F Gm Eb Bb', { originalKey: 'Bb', capo: 3 });
  expect([question.prompt, question.input.correctId]).toEqual([
    expect.stringContaining('capo'),
    'G major',
  ]);
});

it('spells the tones of the chords', () => {
  expect(listAnswers(generateQuiz('Cm G7/B', { originalKey: 'Cm' }), 'buildChord')).toEqual([
    'C E♭ G',
    'G B D F',
  ]);
});

it('numbers the major V of a minor key', () => {
  expect(listAnswers(generateQuiz('Am E7', { originalKey: 'Am' }), 'nameDegree')).toEqual([
    'V',
    'i',
  ]);
});

it('does not number a chord from outside the key', () => {
  expect(listAnswers(generateQuiz('G F Cm'), 'nameDegree')).toEqual(['I']);
});

it('omits the key question if the chords contradict the stated key', () => {
  expect(listAnswers(generateQuiz('Eb Ab Bb Eb'), 'multipleChoice')).toEqual([]);
});

it('returns no questions for a song without chords', () => {
  expect(generateSongQuiz(buildChart(createTestSong({ chordPro: 'Only words' })), 1)).toEqual([]);
});

it('generates readable, answerable questions for unusual chords and keys', () => {
  const noteArbitrary = fc.constantFrom('C', 'Cb', 'B#', 'A#', 'H', 'E♭', 'F♯', 'G', 'D', 'Fb');
  const suffixArbitrary = fc.constantFrom(
    '',
    'm',
    '13',
    'm7(b5)',
    '+',
    '°',
    'sus',
    '6/9',
    '/E',
    'Δ7',
    '7(b9,#11)',
  );
  const chordsArbitrary = fc.array(fc.tuple(noteArbitrary, suffixArbitrary), {
    minLength: 1,
    maxLength: 20,
  });
  fc.assert(
    fc.property(chordsArbitrary, fc.constantFrom('C', 'G#', 'Ebm', 'Cb'), (chords, originalKey) => {
      const quiz = generateQuiz(chords.map((parts) => parts.join('')).join(' '), { originalKey });
      expect(quiz.length).toBeGreaterThan(0);
      expect(quiz.flatMap(listQuestionTexts).join()).not.toMatch(/undefined|NaN/);
      expect(
        quiz.every((question) => gradeAnswer(question, createCorrectAnswer(question)).isCorrect),
      ).toBe(true);
    }),
  );
});
