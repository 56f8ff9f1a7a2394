import { useRemoteQuery } from '../../../hooks/useRemoteQuery';
import {
  getEnrollmentsQuery,
  getReceivedAssignmentsQuery,
  getReceivedLessonsQuery,
} from '../../../lib/student/queries';

/** Returns the `results` for RemoteContent and ConnectionNotice. The enrollments store has the data. */
export const useStudentResults = () => [
  useRemoteQuery(getEnrollmentsQuery),
  useRemoteQuery(getReceivedAssignmentsQuery),
  useRemoteQuery(getReceivedLessonsQuery),
];
