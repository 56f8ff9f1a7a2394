import { useState } from 'react';
import { AppText } from '../../../components/ui/AppText';
import { Avatar } from '../../../components/ui/Avatar';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { ConfirmSheet } from '../../../components/ui/ConfirmSheet';
import { Column, Row } from '../../../components/ui/Stack';
import { useAppearance } from '../../../contexts/AppearanceContext';
import { useStoreActions } from '../../../contexts/StoresContext';
import { useRunAction } from '../../../hooks/useRunAction';
import { describeWorkload } from '../../../lib/student/describeAssignments';

/** One teacher, with the state of their `assignments` and the way to leave. */
export function TeacherSummary({ enrollment, assignments, todayId }) {
  const { leaveTeacher } = useStoreActions('enrollments');
  const { showToast } = useStoreActions('toasts');
  const runAction = useRunAction();
  const { isTextCrowded } = useAppearance();
  const Layout = isTextCrowded ? Column : Row;
  const [isConfirming, setIsConfirming] = useState(false);
  const { teacherName } = enrollment;

  async function handleLeave() {
    if (await runAction(() => leaveTeacher(enrollment)))
      showToast({ message: `You left ${teacherName}` });
  }

  return (
    <Card>
      <Layout gap="md">
        {!isTextCrowded && <Avatar name={teacherName} />}
        <Column isFlexible={!isTextCrowded}>
          <AppText variant="bodyStrong">{teacherName}</AppText>
          <AppText variant="caption" color="textSecondary">
            {describeWorkload(assignments, todayId)}
          </AppText>
        </Column>
        <Button
          label="Leave"
          accessibilityLabel={`Leave ${teacherName}`}
          variant="raised"
          isCompact
          onPress={() => setIsConfirming(true)}
        />
      </Layout>
      <ConfirmSheet
        title={`Leave ${teacherName}?`}
        message="Their assignments and their own lessons disappear from Learn. You keep your progress, and they keep the results they already have. To come back, you need a new invite."
        confirmLabel="Leave this teacher"
        cancelLabel="Stay"
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={handleLeave}
      />
    </Card>
  );
}
