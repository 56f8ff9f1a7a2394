import { useMemo } from 'react';
import { COURSE_LESSONS } from '../../../constants/curriculum';
import { useAppStore } from '../../../contexts/StoresContext';
import { listCourseEntries } from '../../../lib/learning/progress/lessonProgress';

/** Returns the course's lessons with their state; see listCourseEntries. */
export function useCourseEntries() {
  const progressById = useAppStore('lessonProgress', (state) => state.progressById);
  return useMemo(() => listCourseEntries(COURSE_LESSONS, progressById), [progressById]);
}

/** Returns a Map of the course's lessons and the user's own. */
export function useLessonsById() {
  const ownLessons = useAppStore('ownLessons', (state) => state.lessons);
  return useMemo(
    () => new Map([...ownLessons, ...COURSE_LESSONS].map((lesson) => [lesson.id, lesson])),
    [ownLessons],
  );
}

/** Resolves route `params`, which are `{ lessonId }` or the builder's `{ previewLesson }`. */
export function useRouteLesson({ lessonId, previewLesson }) {
  const storedLesson = useLessonsById().get(lessonId);
  return { lesson: previewLesson ?? storedLesson, isPreview: Boolean(previewLesson) };
}
