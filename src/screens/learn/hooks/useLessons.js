import { useMemo } from 'react';
import { COURSE_LESSONS } from '../../../constants/curriculum';
import { useAppStore } from '../../../contexts/StoresContext';
import { listCourseEntries } from '../../../lib/learning/progress/lessonProgress';

/** Returns the course's lessons with their state; see listCourseEntries. */
export function useCourseEntries() {
  const progressById = useAppStore('lessonProgress', (state) => state.progressById);
  return useMemo(() => listCourseEntries(COURSE_LESSONS, progressById), [progressById]);
}

/** Returns a Map of the lessons that the user can open: unlocked, own and assigned ones. */
export function useLessonsById() {
  const entries = useCourseEntries();
  const ownLessons = useAppStore('ownLessons', (state) => state.lessons);
  const assignments = useAppStore('enrollments', (state) => state.assignments);
  return useMemo(() => {
    const lessons = [
      ...ownLessons,
      ...assignments.flatMap(({ lesson }) => lesson ?? []),
      ...entries.filter(({ state }) => state !== 'locked').map(({ lesson }) => lesson),
    ];
    return new Map(lessons.map((lesson) => [lesson.id, lesson]));
  }, [entries, ownLessons, assignments]);
}

/**
 * Resolves route `params`, which are `{ lessonId }` or the builder's `{ previewLesson }`. `lesson`
 * becomes undefined if the user loses access to it.
 */
export function useRouteLesson({ lessonId, previewLesson }) {
  const storedLesson = useLessonsById().get(lessonId);
  return { lesson: previewLesson ?? storedLesson, isPreview: Boolean(previewLesson) };
}
