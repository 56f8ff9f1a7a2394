import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../../components/ui/Button';
import { EmptyView } from '../../../components/ui/EmptyView';
import { ScreenBody } from '../../../components/ui/Screen';
import { SearchField } from '../../../components/ui/SearchField';
import { SplitPanes } from '../../../components/ui/SplitPanes';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { formatCount } from '../../../lib/format';
import { MIN_SEARCHABLE_STUDENT_COUNT, searchStudents } from '../../../lib/teaching/search';
import { AssignFooter } from '../common/AssignFooter';
import { GroupedList } from '../common/GroupedList';
import { NoMatchView } from '../common/NoMatchView';
import { DashboardCard } from './DashboardCard';
import { RosterHeading } from './RosterHeading';
import { StudentDetails } from './StudentDetails';
import { StudentRow } from './StudentRow';

export function StudentsPane({ dashboard, onAddStudent, onShowInvite }) {
  const navigation = useNavigation();
  const { isSplit } = useWindowLayout();
  // On a phone in landscape the card would fill the pane, so it follows the students.
  const isCardLast = useIsShortWindow() && isSplit;
  const [searchText, setSearchText] = useState('');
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

  const isSearching = searchText.trim() !== '';
  const hasStudents = currentSummaries.length > 0;
  const selectedSummary = isSplit && (summariesById.get(selectedId) ?? currentSummaries[0]);
  const sections = [
    {
      id: 'current',
      heading: <RosterHeading />,
      items: searchStudents(currentSummaries, searchText),
    },
    {
      id: 'former',
      label: 'Former students',
      items: showsFormer || isSearching ? searchStudents(formerSummaries, searchText) : [],
    },
  ];
  const openStudent = (studentId) =>
    isSplit ? setSelectedId(studentId) : navigation.navigate('RosterStudent', { studentId });

  const card = hasStudents && !isSearching && <DashboardCard dashboard={dashboard} />;
  const header = (
    <>
      {!isSearching && !hasStudents && invitation}
      {!isCardLast && card}
      {(summariesById.size >= MIN_SEARCHABLE_STUDENT_COUNT || isSearching) && (
        <SearchField label="Search students" value={searchText} onChangeText={setSearchText} />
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
        footer={
          <>
            {formerToggle}
            {isCardLast && card}
          </>
        }
        emptyView={
          isSearching ? <NoMatchView noun="students" onClear={() => setSearchText('')} /> : null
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
