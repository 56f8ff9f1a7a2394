import { useState } from 'react';
import { useServices } from '../../../contexts/ServicesContext';
import { useRunAction } from '../../../hooks/useRunAction';
import { gradeAnswer } from '../../../lib/learning/grading';
import { getRoundSeed } from '../../../lib/learning/progress/roundResult';

/**
 * The state of one round of `generateQuestions(seed)`. An outcome is `{ question, answer }` with the
 * fields of gradeAnswer. `saveRound({ seed, outcomes })` runs on the last answer, and again on
 * `retrySave`. `saveStatus` is "unsaved", "saving", "saved" or "failed".
 */
export function useRound({ generateQuestions, saveRound }) {
  const { clock } = useServices();
  const runAction = useRunAction();

  function createRound() {
    const seed = getRoundSeed(clock.getTimestampMs());
    return {
      seed,
      questions: generateQuestions(seed),
      outcomes: [],
      questionIndex: 0,
      saveStatus: 'unsaved',
    };
  }
  const [round, setRound] = useState(createRound);
  const { seed, questions, outcomes, questionIndex } = round;
  const updateRound = (changes) => setRound((current) => ({ ...current, ...changes }));

  async function saveOutcomes(finalOutcomes) {
    updateRound({ saveStatus: 'saving' });
    const isSaved = await runAction(() => saveRound({ seed, outcomes: finalOutcomes }));
    updateRound({ saveStatus: isSaved ? 'saved' : 'failed' });
  }

  /** Grades `answer` to the current question, and returns the outcome. */
  function submitAnswer(answer) {
    const question = questions[questionIndex];
    const outcome = { question, answer, ...gradeAnswer(question, answer) };
    const nextOutcomes = [...outcomes, outcome];
    updateRound({ outcomes: nextOutcomes });
    if (nextOutcomes.length === questions.length) saveOutcomes(nextOutcomes);
    return outcome;
  }

  return {
    ...round,
    isFinished: questionIndex === questions.length,
    submitAnswer,
    showNextQuestion: () => updateRound({ questionIndex: outcomes.length }),
    retrySave: () => saveOutcomes(outcomes),
    restartRound: () => setRound(createRound()),
  };
}
