import { useState } from 'react';
import { useStoreActions } from '../../contexts/StoresContext';
import { regenerateQuestion } from '../../lib/learning/progress/reviewQueue';
import { useDueItems } from './hooks/useDueItems';
import { useLessonsById } from './hooks/useLessons';
import { UnavailableLesson } from './lesson/UnavailableLesson';
import { RoundResult } from './round/RoundResult';
import { RoundRunner } from './round/RoundRunner';
import { useRound } from './round/useRound';

function ReviewRound({ items, lessonsById, onClose }) {
  const { recordReview } = useStoreActions('review');
  const { recordPractice } = useStoreActions('practiceDays');
  const round = useRound({
    generateQuestions: () =>
      items.map((item) => regenerateQuestion(item, lessonsById.get(item.lessonId))),
    async saveRound({ outcomes }) {
      await recordReview(items, outcomes);
      await recordPractice();
    },
  });
  const isPerfect = round.outcomes.every(({ isCorrect }) => isCorrect);

  const renderResult = () => (
    <RoundResult
      round={round}
      isSuccess={isPerfect}
      ringLabel="Reviewed"
      title="Review done"
      message={
        isPerfect
          ? 'Get a question right on three different days and it leaves your review.'
          : 'The ones you missed come back tomorrow.'
      }
      primaryAction={{ label: 'Back to the map', onPress: onClose }}
    />
  );
  return <RoundRunner round={round} renderResult={renderResult} />;
}

/** Asks the missed questions that were due when it opened. The map offers it only if there are any. */
export function ReviewScreen({ navigation }) {
  const [items] = useState(useDueItems());
  const lessonsById = useLessonsById();
  const withdrawnItem = items.find(({ lessonId }) => !lessonsById.has(lessonId));
  if (withdrawnItem) return <UnavailableLesson lessonId={withdrawnItem.lessonId} />;
  return (
    <ReviewRound items={items} lessonsById={lessonsById} onClose={() => navigation.goBack()} />
  );
}
