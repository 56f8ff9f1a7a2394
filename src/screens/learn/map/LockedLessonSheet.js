import { AppText } from '../../../components/ui/AppText';
import { BottomSheet } from '../../../components/ui/BottomSheet';
import { Notice } from '../../../components/ui/Notice';

export function LockedLessonSheet({ entry, previousEntry, isVisible, onClose }) {
  const { number, lesson } = previousEntry;
  return (
    <BottomSheet
      title={entry.lesson.title}
      subtitle={`Lesson ${entry.number}`}
      isVisible={isVisible}
      onClose={onClose}
    >
      <AppText color="textSecondary">{entry.lesson.summary}</AppText>
      <Notice
        icon="lock-closed"
        message={`Score ${lesson.passScore}% in lesson ${number}, “${lesson.title}”, to open this one.`}
      />
    </BottomSheet>
  );
}
