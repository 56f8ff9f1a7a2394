import { AppText } from '../../../components/ui/AppText';
import { BottomSheet } from '../../../components/ui/BottomSheet';
import { Notice } from '../../../components/ui/Notice';
import { useLessonAssignments } from '../hooks/useAssignments';

function describeLock(entry, { number, lesson }) {
  return entry.number === number + 1
    ? `Score ${lesson.passScore}% in lesson ${number}, “${lesson.title}”, to open this one.`
    : `Lessons open in order. Your next one is lesson ${number}, “${lesson.title}”.`;
}

export function LockedLessonSheet({ entry, currentEntry, isVisible, onClose }) {
  const [assignment] = useLessonAssignments(entry.lesson.id);
  return (
    <BottomSheet
      title={entry.lesson.title}
      subtitle={`Lesson ${entry.number}`}
      isVisible={isVisible}
      onClose={onClose}
    >
      <AppText color="textSecondary">{entry.lesson.summary}</AppText>
      <Notice icon="lock-closed" message={describeLock(entry, currentEntry)} />
      {assignment && (
        <Notice
          icon="easel"
          message={`${assignment.teacherName} assigned it to you, so you can open it now from Teachers.`}
        />
      )}
    </BottomSheet>
  );
}
