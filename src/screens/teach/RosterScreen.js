import { useState } from 'react';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { TabHeader } from '../../components/ui/TabHeader';
import { spacingScale } from '../../constants/tokens';
import { useHasFeature } from '../../hooks/useHasFeature';
import { useSheet } from '../../hooks/useSheet';
import { useStyles } from '../../hooks/useStyles';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { AssignmentsPane } from './assignments/AssignmentsPane';
import { DashboardGate } from './common/DashboardGate';
import { useDashboard } from './hooks/useDashboard';
import { LessonsPane } from './lessons/LessonsPane';
import { AddStudentSheet } from './students/AddStudentSheet';
import { InviteSheet } from './students/InviteSheet';
import { StudentsPane } from './students/StudentsPane';

const SEGMENTS = [
  { value: 'students', label: 'Students' },
  { value: 'lessons', label: 'Lessons' },
  { value: 'assignments', label: 'Assignments' },
];
const HEADER_SEGMENTS_WIDTH = 360;

export function RosterScreen() {
  const styles = useStyles(createStyles);
  const { isSplit } = useWindowLayout();
  const { results, dashboard } = useDashboard();
  const canTeach = useHasFeature('teach') && dashboard !== null;
  const [segment, setSegment] = useState('students');
  const addSheet = useSheet();
  const inviteSheet = useSheet();

  const segments = canTeach && (
    <SegmentedControl
      accessibilityLabel="Show"
      options={SEGMENTS}
      value={segment}
      onChange={setSegment}
      style={isSplit ? styles.headerSegments : styles.segments}
    />
  );
  const openAddSheet = () => addSheet.openSheet();

  return (
    <Screen hasBottomBar>
      <TabHeader title="Teach">
        {isSplit && segments}
        {canTeach && (
          <IconButton
            icon="person-add-outline"
            accessibilityLabel="Add student"
            onPress={openAddSheet}
          />
        )}
      </TabHeader>
      {!isSplit && segments}
      <DashboardGate results={results} dashboard={dashboard}>
        {() => (
          <>
            {segment === 'students' && (
              <StudentsPane
                dashboard={dashboard}
                onAddStudent={openAddSheet}
                onShowInvite={inviteSheet.openSheet}
              />
            )}
            {segment === 'lessons' && <LessonsPane dashboard={dashboard} />}
            {segment === 'assignments' && (
              <AssignmentsPane dashboard={dashboard} onAddStudent={openAddSheet} />
            )}
            <AddStudentSheet
              dashboard={dashboard}
              onInvite={inviteSheet.openSheet}
              {...addSheet.sheetProps}
            />
            <InviteSheet
              student={dashboard.summariesById.get(inviteSheet.subject)?.student}
              {...inviteSheet.sheetProps}
            />
          </>
        )}
      </DashboardGate>
    </Screen>
  );
}

const createStyles = ({ gutter }) => ({
  segments: { marginHorizontal: gutter, marginBottom: spacingScale.sm },
  headerSegments: { width: HEADER_SEGMENTS_WIDTH, marginRight: spacingScale.md },
});
