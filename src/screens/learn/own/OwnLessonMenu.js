import { useNavigation } from '@react-navigation/native';
import { ActionSheet } from '../../../components/ui/ActionSheet';
import { useStoreActions } from '../../../contexts/StoresContext';
import { useRunAction } from '../../../hooks/useRunAction';

export function OwnLessonMenu({ lesson, ...sheetProps }) {
  const navigation = useNavigation();
  const { duplicateLesson, deleteLesson, restoreLesson } = useStoreActions('ownLessons');
  const { showToast } = useStoreActions('toasts');
  const runAction = useRunAction();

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
      onPress: () => runAction(deleteWithUndo),
    },
  ];
  return <ActionSheet title={lesson.title} actions={actions} {...sheetProps} />;
}
