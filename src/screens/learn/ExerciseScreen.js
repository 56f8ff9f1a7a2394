import { useState } from 'react';
import { useAppStore, useStoreActions } from '../../contexts/StoresContext';
import { isLessonDone } from '../../lib/learning/progress/lessonProgress';
import { getRoundResult } from '../../lib/learning/progress/roundResult';
import { generateRound } from '../../lib/learning/rounds';
import { useRouteLesson } from './hooks/useLessons';
import { LessonResult } from './lesson/LessonResult';
import { UnavailableLesson } from './lesson/UnavailableLesson';
import { RoundRunner } from './round/RoundRunner';
import { useRound } from './round/useRound';

function LessonRound({ lesson, isPreview, onReread }) {
  const progress = useAppStore('lessonProgress', ({ progressById }) => progressById.get(lesson.id));
  const [wasDone] = useState(isLessonDone(progress));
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
          wasDone={wasDone}
          onReread={onReread}
        />
      )}
    />
  );
}

/** One attempt at a lesson's questions. A preview stores nothing. See useRouteLesson for `route.params`. */
export function ExerciseScreen({ route, navigation }) {
  const { lesson, isPreview } = useRouteLesson(route.params);
  if (!lesson) return <UnavailableLesson lessonId={route.params.lessonId} />;
  return (
    <LessonRound
      lesson={lesson}
      isPreview={isPreview}
      onReread={() => navigation.replace('Lesson', route.params)}
    />
  );
}
