import { useStoreActions } from '../../contexts/StoresContext';
import { getRoundResult } from '../../lib/learning/progress/roundResult';
import { generateRound } from '../../lib/learning/rounds';
import { useRouteLesson } from './hooks/useLessons';
import { LessonResult } from './lesson/LessonResult';
import { RoundRunner } from './round/RoundRunner';
import { useRound } from './round/useRound';

/** One attempt at a lesson's questions. A preview stores nothing. See useRouteLesson for `route.params`. */
export function ExerciseScreen({ route, navigation }) {
  const { lesson, isPreview } = useRouteLesson(route.params);
  const { recordAttempt } = useStoreActions('lessonProgress');
  const { addMissedQuestions } = useStoreActions('review');
  const { recordPractice } = useStoreActions('practiceDays');

  async function saveRound({ seed, outcomes }) {
    if (isPreview) return;
    // The idempotent writes come first, so that a retry after a failure counts the attempt once.
    await addMissedQuestions({ lessonId: lesson.id, seed, outcomes });
    await recordPractice();
    await recordAttempt(lesson.id, getRoundResult(outcomes, lesson.passScore));
  }
  const round = useRound({ generateQuestions: (seed) => generateRound(lesson, seed), saveRound });

  return (
    <RoundRunner
      round={round}
      passScore={lesson.passScore}
      renderResult={() => (
        <LessonResult
          round={round}
          lesson={lesson}
          isPreview={isPreview}
          onReread={() => navigation.replace('Lesson', route.params)}
        />
      )}
    />
  );
}
