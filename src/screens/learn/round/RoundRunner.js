import { ConfirmSheet } from '../../../components/ui/ConfirmSheet';
import { Screen } from '../../../components/ui/Screen';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { joinDetails } from '../../../lib/format';
import { getPassCount } from '../../../lib/learning/progress/roundResult';
import { StepHeader } from '../common/StepHeader';
import { QuestionView } from './QuestionView';

function getStepColor({ outcomes, questionIndex }, index) {
  if (index < outcomes.length) return outcomes[index].isCorrect ? 'success' : 'error';
  return index === questionIndex ? 'accent' : 'outline';
}

function describeStatus({ outcomes, questions }, passScore) {
  const correctCount = outcomes.filter(({ isCorrect }) => isCorrect).length;
  return joinDetails(
    outcomes.length > 0 && `${correctCount} correct so far`,
    passScore > 0 && `${getPassCount(questions.length, passScore)} of ${questions.length} to pass`,
  );
}

/** Asks the questions of a `round` from useRound, then displays `renderResult()`. */
export function RoundRunner({ round, passScore, renderResult }) {
  const { seed, questions, outcomes, questionIndex, saveStatus, isFinished } = round;
  const { confirmProps } = useLeaveGuard(
    outcomes.length > 0 && ['unsaved', 'failed'].includes(saveStatus),
  );
  return (
    <Screen>
      {isFinished ? (
        renderResult()
      ) : (
        <>
          <StepHeader
            accessibilityLabel="Question"
            stepIndex={questionIndex}
            stepColors={questions.map((_, index) => getStepColor(round, index))}
          />
          <QuestionView
            key={`${seed}-${questionIndex}`}
            question={questions[questionIndex]}
            outcome={outcomes[questionIndex]}
            status={describeStatus(round, passScore)}
            nextLabel={questionIndex === questions.length - 1 ? 'See result' : 'Next question'}
            onAnswer={round.submitAnswer}
            onNext={round.showNextQuestion}
          />
        </>
      )}
      <ConfirmSheet
        title="Leave this round?"
        message="Your answers in this round won’t be counted."
        confirmLabel="Leave round"
        cancelLabel="Keep going"
        {...confirmProps}
      />
    </Screen>
  );
}
