import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { EmptyView } from '../../../components/ui/EmptyView';
import { ScreenBody } from '../../../components/ui/Screen';
import { SearchField } from '../../../components/ui/SearchField';
import { SectionLabel } from '../../../components/ui/SectionLabel';
import { SplitPanes } from '../../../components/ui/SplitPanes';
import { Column, Row } from '../../../components/ui/Stack';
import { spacingScale } from '../../../constants/tokens';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { formatCount } from '../../../lib/format';
import { MIN_SEARCHABLE_STUDENT_COUNT, searchStudents } from '../../../lib/teaching/search';
import { AssignFooter } from '../common/AssignFooter';
import { GroupedList } from '../common/GroupedList';
import { NoMatchView } from '../common/NoMatchView';
import { FIGURE_COLUMN_WIDTH } from '../common/ResultFigures';
import { DashboardCard } from './DashboardCard';
import { StudentDetails } from './StudentDetails';
import { StudentRow } from './StudentRow';

function RosterHeading() {
  return (
    <Row gap="md" align="flex-end" style={styles.heading}>
      <Column isFlexible>
        <SectionLabel label="Students" />
      </Column>
      {['Done', 'Score'].map((label) => (
        <AppText
          key={label}
          aria-hidden
          variant="overline"
          color="textMuted"
          align="center"
          allowFontScaling={false}
          style={styles.columnLabel}
        >
          {label}
        </AppText>
      ))}
    </Row>
  );
}

export function StudentsPane({ dashboard, onAddStudent, onShowInvite }) {
  const navigation = useNavigation();
  const { isSplit } = useWindowLayout();
  const [query, setQuery] = useState('');
  const [showsFormer, setShowsFormer] = useState(false);
  const [selectedId, setSelectedId] = useState(dashboard.currentSummaries[0]?.id);
  const { currentSummaries, formerSummaries, summariesById } = dashboard;

  const invitation = (
    <EmptyView
      icon="people-outline"
      title={formerSummaries.length > 0 ? 'No students at the moment' : 'Invite your first student'}
      message="Add a name to get a link, a QR code and a short code. Students join on any plan, and their results appear here."
      action={{
        label: 'Add a student',
        icon: 'person-add-outline',
        variant: 'filled',
        onPress: onAddStudent,
      }}
    />
  );
  if (summariesById.size === 0) return <ScreenBody>{invitation}</ScreenBody>;

  const isSearching = query.trim() !== '';
  const hasStudents = currentSummaries.length > 0;
  const selectedSummary = isSplit && (summariesById.get(selectedId) ?? currentSummaries[0]);
  const sections = [
    { id: 'current', heading: <RosterHeading />, items: searchStudents(currentSummaries, query) },
    {
      id: 'former',
      label: 'Former students',
      items: showsFormer || isSearching ? searchStudents(formerSummaries, query) : [],
    },
  ];
  const openStudent = (studentId) =>
    isSplit ? setSelectedId(studentId) : navigation.navigate('RosterStudent', { studentId });

  const header = (
    <>
      {!isSearching && (hasStudents ? <DashboardCard dashboard={dashboard} /> : invitation)}
      {(summariesById.size >= MIN_SEARCHABLE_STUDENT_COUNT || isSearching) && (
        <SearchField label="Search students" value={query} onChangeText={setQuery} />
      )}
    </>
  );
  const formerToggle = formerSummaries.length > 0 && !isSearching && (
    <Button
      label={
        showsFormer
          ? 'Hide former students'
          : `Show ${formatCount(formerSummaries.length, 'former student')}`
      }
      variant="plain"
      isCompact
      onPress={() => setShowsFormer(!showsFormer)}
    />
  );

  return (
    <SplitPanes
      secondPane={
        selectedSummary && (
          <StudentDetails
            key={selectedSummary.id}
            dashboard={dashboard}
            summary={selectedSummary}
            isPane
          />
        )
      }
    >
      <GroupedList
        sections={sections}
        header={header}
        footer={formerToggle || null}
        emptyView={
          isSearching ? <NoMatchView noun="students" onClear={() => setQuery('')} /> : null
        }
        renderItem={(summary) => (
          <StudentRow
            summary={summary}
            isSelected={summary === selectedSummary}
            onPress={() => openStudent(summary.id)}
            onShowInvite={() => onShowInvite(summary.id)}
          />
        )}
      />
      {hasStudents && !isSearching && <AssignFooter />}
    </SplitPanes>
  );
}

const styles = StyleSheet.create({
  heading: { paddingRight: spacingScale.md },
  columnLabel: { width: FIGURE_COLUMN_WIDTH, letterSpacing: 0.6 },
});
