import { Notice } from '../../../components/ui/Notice';
import { useAppStore } from '../../../contexts/StoresContext';
import { useLessonAssignments } from '../hooks/useAssignments';

function describeDelivery({ teacherName, isResultPending }, isOffline) {
  if (!isResultPending) return { tone: 'success', message: `${teacherName} has your result.` };
  if (!isOffline)
    return { icon: 'cloud-upload', message: `Sending your result to ${teacherName}.` };
  return {
    tone: 'warning',
    icon: 'cloud-offline',
    message: `Saved on this device. ${teacherName} gets your result when you’re back online.`,
  };
}

/** Says, for each teacher who assigned the lesson `lessonId`, whether they have its result. */
export function DeliveryNotice({ lessonId }) {
  const isOffline = useAppStore('progressSync', ({ status }) => status === 'offline');
  return useLessonAssignments(lessonId).map((assignment) => (
    <Notice key={assignment.id} {...describeDelivery(assignment, isOffline)} />
  ));
}
