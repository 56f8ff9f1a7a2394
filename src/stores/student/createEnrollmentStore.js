import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';
import { getQueryKey } from '../../lib/remote/queries';
import { resolveAssignments } from '../../lib/student/assignments';
import { listStudentQueries } from '../../lib/student/queries';

const NO_DOCUMENTS = [];

/**
 * Holds the user's teachers and assignments. It observes them for as long as an account is signed
 * in, so that a removal also empties the stored copies while no Learn screen is open.
 */
export function createEnrollmentStore({ outboxStore, queryStore }) {
  return createStore((setState) => {
    let stopFunctions = [];
    let documentLists = [];

    function observeAccount({ uid, observeQuery }) {
      for (const stop of stopFunctions) stop();
      stopFunctions = uid === null ? [] : listStudentQueries(uid).map(observeQuery);
    }

    function publishResults() {
      const { uid, resultsByKey } = queryStore.getState();
      const nextDocumentLists = listStudentQueries(uid).map(
        (query) => resultsByKey.get(getQueryKey(query))?.documents ?? NO_DOCUMENTS,
      );
      if (shallow(nextDocumentLists, documentLists)) return;
      documentLists = nextDocumentLists;
      const [enrollments, assignments, lessonDocuments] = documentLists;
      setState({
        enrollments: [...enrollments].sort((a, b) => a.joinedAt - b.joinedAt),
        assignments: resolveAssignments({ enrollments, assignments, lessonDocuments }),
      });
    }

    queryStore.subscribe(publishResults);

    return {
      /** The user's document of `students` for each teacher, in the order of joining. */
      enrollments: [],
      /** See resolveAssignments. */
      assignments: [],

      // Observing loads Firebase, which must not delay the first screen.
      runMaintenance() {
        queryStore.subscribe((state, previousState) => {
          if (state.uid !== previousState.uid) observeAccount(state);
        });
        observeAccount(queryStore.getState());
      },

      /** Hides the teacher at once, also offline. The server keeps the teacher's records. */
      leaveTeacher: ({ id, teacherName }) =>
        outboxStore.getState().enqueueChange({
          label: `Leave ${teacherName}`,
          call: { name: 'leaveTeacher', request: { studentId: id } },
          writes: [{ type: 'delete', collection: 'students', id }],
        }),
    };
  });
}
