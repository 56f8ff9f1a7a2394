import { useMemo } from 'react';
import { useAppStore } from '../../../contexts/StoresContext';
import { applyLocalProgress, sortByDueDate } from '../../../lib/student/assignments';

/** Returns the user's assignments by due date, including results that the server lacks so far. */
export function useAssignments() {
  const assignments = useAppStore('enrollments', (state) => state.assignments);
  const progressById = useAppStore('lessonProgress', (state) => state.progressById);
  return useMemo(
    () =>
      sortByDueDate(assignments).map((assignment) =>
        applyLocalProgress(assignment, progressById.get(assignment.lessonId)),
      ),
    [assignments, progressById],
  );
}

/** Returns an assignment of the lesson `lessonId` for each teacher who assigned it. */
export const useLessonAssignments = (lessonId) =>
  useAssignments().filter((assignment) => assignment.lessonId === lessonId);
