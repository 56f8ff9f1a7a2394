import { useMemo } from 'react';
import { useAppStore } from '../contexts/StoresContext';
import { createLessonCatalog } from '../lib/teaching/lessonCatalog';
import {
  getPublishedLessonsQuery,
  getRosterAssignmentsQuery,
  getRosterQuery,
} from '../lib/teaching/queries';
import { useRemoteQuery, useUid } from './useRemoteQuery';

/**
 * Observes the teacher's documents. Returns the query `results`, and `records`, which is the input of
 * buildDashboard or null until every query has documents.
 */
export function useTeachingRecords() {
  const uid = useUid();
  const ownRecordsById = useAppStore('ownLessons', ({ recordsById }) => recordsById);
  const results = [
    useRemoteQuery(getRosterQuery),
    useRemoteQuery(getRosterAssignmentsQuery),
    useRemoteQuery(getPublishedLessonsQuery),
  ];
  const [{ documents: students }, { documents: assignments }, { documents }] = results;
  const records = useMemo(
    () =>
      students &&
      assignments &&
      documents && {
        students,
        assignments,
        catalog: createLessonCatalog({ uid, ownRecordsById, documents }),
      },
    [students, assignments, documents, uid, ownRecordsById],
  );
  return { results, records };
}
