import { useNavigation } from '@react-navigation/native';
import { OwnLessonMenu } from '../../../components/teaching/OwnLessonMenu';
import { ActionSheet } from '../../../components/ui/ActionSheet';
import { useStoreActions } from '../../../contexts/StoresContext';
import { useRunAction } from '../../../hooks/useRunAction';
import { getLessonSummary } from '../../../lib/teaching/lessonCatalog';

/** The actions of a catalog `entry`. */
export function LessonMenu({ entry, onAssign, ...sheetProps }) {
  const navigation = useNavigation();
  const { importPublishedLesson } = useStoreActions('teaching');
  const runAction = useRunAction();
  if (entry.source === 'own')
    return <OwnLessonMenu lesson={entry.lesson} onAssign={onAssign} {...sheetProps} />;

  async function editOnThisDevice() {
    const { id } = await importPublishedLesson(entry.document);
    navigation.navigate('LessonBuilder', { lessonId: id });
  }

  const actions = [
    { label: 'Assign', icon: 'paper-plane-outline', onPress: onAssign },
    entry.source === 'course'
      ? {
          label: 'Preview',
          subtitle: 'Try it without keeping a score',
          icon: 'eye-outline',
          onPress: () => navigation.navigate('Lesson', { previewLesson: entry.lesson }),
        }
      : {
          label: 'Edit on this device',
          subtitle: 'You built this lesson on another device',
          icon: 'create-outline',
          onPress: () => runAction(editOnThisDevice),
        },
  ];
  return (
    <ActionSheet
      title={entry.title}
      subtitle={getLessonSummary(entry) || undefined}
      actions={actions}
      {...sheetProps}
    />
  );
}
