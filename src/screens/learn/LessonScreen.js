import { useState } from 'react';
import { Button } from '../../components/ui/Button';
import { Screen, ScreenFooter } from '../../components/ui/Screen';
import { FLEXIBLE, Row } from '../../components/ui/Stack';
import { useAppStore, useStoreActions } from '../../contexts/StoresContext';
import { useRunAction } from '../../hooks/useRunAction';
import { listLessonPages } from '../../lib/learning/progress/describeProgress';
import { EMPTY_PROGRESS } from '../../lib/learning/progress/lessonProgress';
import { StepHeader } from './common/StepHeader';
import { useRouteLesson } from './hooks/useLessons';
import { LessonPage } from './lesson/LessonPage';
import { UnavailableLesson } from './lesson/UnavailableLesson';

function getOverline(lesson, isPreview) {
  if (lesson.builtIn) return `Unit ${lesson.unit} · Lesson ${lesson.order}`;
  return isPreview ? `Preview · ${lesson.title}` : lesson.title;
}

function LessonPages({ lesson, isPreview, onStartQuestions }) {
  const progress = useAppStore(
    'lessonProgress',
    ({ progressById }) => (!isPreview && progressById.get(lesson.id)) || EMPTY_PROGRESS,
  );
  const { savePageIndex } = useStoreActions('lessonProgress');
  const runAction = useRunAction();
  const pages = listLessonPages(lesson);
  const [requestedIndex, setRequestedIndex] = useState(progress.pageIndex);
  // An author can shorten a lesson, also while it is open.
  const pageIndex = Math.min(requestedIndex, pages.length - 1);
  const isLastPage = pageIndex === pages.length - 1;
  const canSkip = pageIndex === 0 && !isLastPage && (isPreview || progress.attempts > 0);

  function showPage(nextIndex) {
    setRequestedIndex(nextIndex);
    if (!isPreview) runAction(() => savePageIndex(lesson.id, nextIndex));
  }

  const footer = (
    <ScreenFooter>
      <Row gap="sm">
        {pageIndex > 0 && (
          <Button
            label="Back"
            accessibilityLabel="Previous page"
            variant="raised"
            onPress={() => showPage(pageIndex - 1)}
          />
        )}
        {canSkip && (
          <Button
            label="Questions"
            accessibilityLabel="Skip to the questions"
            variant="raised"
            onPress={onStartQuestions}
          />
        )}
        {isLastPage ? (
          <Button label="Start the questions" onPress={onStartQuestions} style={FLEXIBLE} />
        ) : (
          <Button label="Next page" onPress={() => showPage(pageIndex + 1)} style={FLEXIBLE} />
        )}
      </Row>
    </ScreenFooter>
  );

  return (
    <Screen>
      <StepHeader
        accessibilityLabel="Page"
        stepIndex={pageIndex}
        stepColors={pages.map((_, index) => (index <= pageIndex ? 'accent' : 'outline'))}
      />
      <LessonPage
        key={pageIndex}
        page={pages[pageIndex]}
        overline={getOverline(lesson, isPreview)}
        passScore={lesson.passScore}
        footer={footer}
      />
    </Screen>
  );
}

/** The pages of a lesson. See useRouteLesson for `route.params`. */
export function LessonScreen({ route, navigation }) {
  const { lesson, isPreview } = useRouteLesson(route.params);
  if (!lesson) return <UnavailableLesson lessonId={route.params.lessonId} />;
  return (
    <LessonPages
      lesson={lesson}
      isPreview={isPreview}
      onStartQuestions={() => navigation.replace('Exercise', route.params)}
    />
  );
}
