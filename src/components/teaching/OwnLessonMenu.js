import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useStoreActions } from '../../contexts/StoresContext';
import { useRemoteQuery } from '../../hooks/useRemoteQuery';
import { useRunAction } from '../../hooks/useRunAction';
import { getOwnLessonId } from '../../lib/teaching/lessonCatalog';
import { getPublishedLessonsQuery } from '../../lib/teaching/queries';
import { ActionSheet } from '../ui/ActionSheet';
import { DeletePublishedLessonSheet } from './DeletePublishedLessonSheet';

/** The actions of an own `lesson`. It offers to assign the lesson if `onAssign` is given. */
export function OwnLessonMenu({ lesson, onAssign, ...sheetProps }) {
  const navigation = useNavigation();
  const { duplicateLesson, deleteLesson, restoreLesson } = useStoreActions('ownLessons');
  const { showToast } = useStoreActions('toasts');
  const runAction = useRunAction();
  const [isConfirming, setIsConfirming] = useState(false);
  const { documents } = useRemoteQuery(getPublishedLessonsQuery);
  const publishedDocument = documents?.find((document) => getOwnLessonId(document) === lesson.id);

  async function addCopy() {
    const copy = await duplicateLesson(lesson);
    showToast({ message: `Added “${copy.title}”` });
  }

  async function deleteWithUndo() {
    await deleteLesson(lesson.id);
    showToast({
      message: `Deleted “${lesson.title}”`,
      action: { label: 'Undo', onPress: () => runAction(() => restoreLesson(lesson.id)) },
    });
  }

  const actions = [
    onAssign && { label: 'Assign', icon: 'paper-plane-outline', onPress: onAssign },
    {
      label: 'Edit',
      icon: 'create-outline',
      onPress: () => navigation.navigate('LessonBuilder', { lessonId: lesson.id }),
    },
    {
      label: 'Preview',
      subtitle: 'Try it without keeping a score',
      icon: 'eye-outline',
      onPress: () => navigation.navigate('Lesson', { previewLesson: lesson }),
    },
    { label: 'Duplicate', icon: 'copy-outline', onPress: () => runAction(addCopy) },
    {
      label: 'Delete',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => (publishedDocument ? setIsConfirming(true) : runAction(deleteWithUndo)),
    },
  ];
  return (
    <>
      <ActionSheet title={lesson.title} actions={actions} {...sheetProps} />
      {publishedDocument && (
        <DeletePublishedLessonSheet
          document={publishedDocument}
          isVisible={isConfirming}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
