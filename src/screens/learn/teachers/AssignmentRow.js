import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { IconCircle } from '../../../components/ui/IconCircle';
import { Column } from '../../../components/ui/Stack';
import { Touchable } from '../../../components/ui/Touchable';
import { spacingScale } from '../../../constants/tokens';
import { joinDetails } from '../../../lib/format';
import { describeDeadline, describeStatus } from '../../../lib/student/describeAssignments';
import { isOverdue } from '../../../lib/teaching/dueDates';
import { isCompleted } from '../../../lib/teaching/results';

function getIconProps(assignment, todayId) {
  if (isCompleted(assignment)) return { name: 'checkmark', color: 'success' };
  if (isOverdue(assignment, todayId)) return { name: 'alarm', color: 'warning' };
  return { name: 'easel', color: 'accentSecondaryText' };
}

/** A row of a CardList that opens the lesson of an `assignment` from useAssignments. */
export function AssignmentRow({ assignment, todayId, showsTeacher = false }) {
  const navigation = useNavigation();
  const { lessonId, title, teacherName } = assignment;
  const iconProps = getIconProps(assignment, todayId);
  const deadline = describeDeadline(assignment, todayId);
  const details = joinDetails(describeStatus(assignment), showsTeacher && `From ${teacherName}`);
  return (
    <Touchable
      testID="assignment"
      accessibilityLabel={`${title}, ${deadline}, ${details}`}
      onPress={() => navigation.navigate('Lesson', { lessonId })}
      style={styles.row}
    >
      <IconCircle {...iconProps} />
      <Column isFlexible>
        <AppText variant="overline" color={iconProps.color}>
          {deadline}
        </AppText>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {details}
        </AppText>
      </Column>
      <Icon name="chevron-forward" color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
    paddingVertical: spacingScale.md,
  },
});
