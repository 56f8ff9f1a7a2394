import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Card, FeaturedCard } from '../../../components/ui/Card';
import { Row } from '../../../components/ui/Stack';
import { useSheet } from '../../../hooks/useSheet';
import { useSheetGroup } from '../../../hooks/useSheetGroup';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { listAssignmentSections } from '../../../lib/teaching/dashboard';
import { describeGroupDueDates } from '../../../lib/teaching/describeAssignments';
import { isAssignable } from '../../../lib/teaching/lessonCatalog';
import { listUnfinished } from '../../../lib/teaching/results';
import { GroupedList } from '../common/GroupedList';
import { PaneHeader } from '../common/PaneHeader';
import { ResultStatistics } from '../common/ResultFigures';
import { StudentAvatar } from '../common/StudentAvatar';
import { AssignmentMenu } from './AssignmentMenu';
import { AssignmentRow } from './AssignmentRow';
import { AssignmentSheets } from './AssignmentSheets';

/** Who has passed one lesson. With `isPane` it stands beside the list and has its own title. */
export function LessonGroupDetails({ dashboard: { todayId, catalog }, group, isPane = false }) {
  const navigation = useNavigation();
  const { isNarrow } = useWindowLayout();
  const menu = useSheet();
  const { openSheet, getSheetProps } = useSheetGroup();
  const SummaryCard = isPane ? Card : FeaturedCard;

  const header = (
    <>
      {isPane && <PaneHeader title={group.title} />}
      <SummaryCard>
        <ResultStatistics results={group.results} />
        <AppText variant="captionStrong" color="textSecondary" align="center">
          {describeGroupDueDates(group, todayId)}
        </AppText>
      </SummaryCard>
      <Row gap="sm" style={styles.actions}>
        {!group.isFinished && (
          <Button
            label="Due date"
            accessibilityLabel="Change the due date"
            icon={isNarrow ? undefined : 'calendar-outline'}
            variant="raised"
            isCompact
            style={styles.action}
            onPress={() => openSheet('dueDate')}
          />
        )}
        {isAssignable(catalog.get(group.id)) && (
          <Button
            label="Assign"
            accessibilityLabel="Assign to more students"
            icon={isNarrow ? undefined : 'add'}
            variant="raised"
            isCompact
            style={styles.action}
            onPress={() => navigation.navigate('AssignLesson', { lessonId: group.id })}
          />
        )}
        {!group.isFinished && (
          <Button
            label="Withdraw"
            accessibilityLabel="Withdraw from those who haven’t passed"
            variant="destructive"
            isCompact
            style={styles.action}
            onPress={() => openSheet('withdrawal')}
          />
        )}
      </Row>
    </>
  );

  return (
    <>
      <GroupedList
        sections={listAssignmentSections(group.assignments)}
        header={header}
        renderItem={(assignment) => (
          <AssignmentRow
            assignment={assignment}
            leading={<StudentAvatar student={assignment.student} />}
            title={assignment.student.displayName}
            todayId={todayId}
            onPress={() => menu.openSheet(assignment)}
          />
        )}
      />
      <AssignmentSheets
        lessonTitle={group.title}
        assignments={listUnfinished(group.assignments)}
        todayId={todayId}
        getSheetProps={getSheetProps}
      />
      {menu.subject && (
        <AssignmentMenu
          assignment={menu.subject}
          todayId={todayId}
          onOpenStudent={() =>
            navigation.navigate('RosterStudent', { studentId: menu.subject.studentId })
          }
          {...menu.sheetProps}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ actions: { flexWrap: 'wrap' }, action: { flexGrow: 1 } });
