import { useNavigation } from '@react-navigation/native';
import { EmptyView } from '../../../components/ui/EmptyView';
import { Screen, ScreenBody } from '../../../components/ui/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { useLessonAssignments } from '../hooks/useAssignments';

function describeReason(assignment) {
  if (!assignment) {
    return {
      icon: 'lock-closed-outline',
      title: 'This lesson is no longer assigned to you',
      message: 'Your own progress is kept. If this is a surprise, ask your teacher.',
    };
  }
  if (assignment.isLessonMalformed) {
    return {
      icon: 'alert-circle-outline',
      title: 'This lesson can’t be opened',
      message: `Update Strumcue, or ask ${assignment.teacherName} to check “${assignment.title}” and save it again.`,
    };
  }
  return {
    icon: 'cloud-download-outline',
    title: 'This lesson hasn’t arrived yet',
    message: `It opens here once it has downloaded. If you’re online and it doesn’t, tell ${assignment.teacherName}.`,
  };
}

/** Replaces a screen whose lesson `lessonId` is withdrawn, malformed or not downloaded. */
export function UnavailableLesson({ lessonId }) {
  const navigation = useNavigation();
  const [assignment] = useLessonAssignments(lessonId);
  return (
    <Screen>
      <ScreenHeader isModal />
      <ScreenBody>
        <EmptyView
          {...describeReason(assignment)}
          color="warning"
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      </ScreenBody>
    </Screen>
  );
}
