import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { IconButton } from '../../../components/ui/IconButton';
import { ListRow } from '../../../components/ui/ListRow';
import { Column } from '../../../components/ui/Stack';
import { spacingScale } from '../../../constants/tokens';
import { useAppStore } from '../../../contexts/StoresContext';
import { describeProgress } from '../../../lib/learning/progress/describeProgress';
import { EMPTY_PROGRESS, isLessonDone } from '../../../lib/learning/progress/lessonProgress';

export function OwnLessonRow({ lesson, handle, isDragging, onShowMenu }) {
  const navigation = useNavigation();
  const progress = useAppStore(
    'lessonProgress',
    ({ progressById }) => progressById.get(lesson.id) ?? EMPTY_PROGRESS,
  );
  const isDone = isLessonDone(progress);
  return (
    <Card testID="own-lesson" isSelected={isDragging} style={styles.card}>
      {handle}
      <Column isFlexible>
        <ListRow
          icon={isDone ? 'checkmark' : 'play'}
          iconColor={isDone ? 'success' : 'accentText'}
          title={lesson.title}
          subtitle={describeProgress(lesson, progress)}
          trailing={null}
          onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
        />
      </Column>
      <IconButton
        icon="ellipsis-horizontal"
        accessibilityLabel={`Options for ${lesson.title}`}
        onPress={onShowMenu}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    marginBottom: spacingScale.sm,
    padding: spacingScale.xs,
    paddingLeft: 0,
  },
});
