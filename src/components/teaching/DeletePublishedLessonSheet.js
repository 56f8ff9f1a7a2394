import { useStoreActions } from '../../contexts/StoresContext';
import { useRemoteQuery } from '../../hooks/useRemoteQuery';
import { useRunAction } from '../../hooks/useRunAction';
import { UserFacingError } from '../../lib/errors';
import { getRosterAssignmentsQuery } from '../../lib/teaching/queries';
import { ConfirmSheet } from '../ui/ConfirmSheet';

/** Asks before deleting the own lesson that `document` publishes. */
export function DeletePublishedLessonSheet({ document, ...sheetProps }) {
  const { deletePublishedLesson } = useStoreActions('teaching');
  const { showToast } = useStoreActions('toasts');
  const { documents: assignments } = useRemoteQuery(getRosterAssignmentsQuery);
  const runAction = useRunAction();

  async function deleteLesson() {
    if (assignments === null)
      throw new UserFacingError(
        'assignments-unknown',
        'Connect to the internet to delete a lesson that you have assigned.',
      );
    await deletePublishedLesson(
      document,
      assignments.filter(({ lessonId }) => lessonId === document.id),
    );
    showToast({ message: `Deleted “${document.title}”` });
  }

  return (
    <ConfirmSheet
      title={`Delete “${document.title}”?`}
      message="You have assigned this lesson. It is withdrawn from students who haven’t passed it. Those who have passed keep it, and their results stay in your records."
      confirmLabel="Delete lesson"
      onConfirm={() => runAction(deleteLesson)}
      {...sheetProps}
    />
  );
}
