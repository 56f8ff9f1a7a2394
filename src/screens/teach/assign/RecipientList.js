import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { AppText } from '../../../components/ui/AppText';
import { Button, FLUSH_END } from '../../../components/ui/Button';
import { EmptyView } from '../../../components/ui/EmptyView';
import { Icon } from '../../../components/ui/Icon';
import { SearchField } from '../../../components/ui/SearchField';
import { Row } from '../../../components/ui/Stack';
import { describeAssignment } from '../../../lib/teaching/describeAssignments';
import { MIN_SEARCHABLE_STUDENT_COUNT, searchStudents } from '../../../lib/teaching/search';
import { GroupedList } from '../common/GroupedList';
import { NoMatchView } from '../common/NoMatchView';
import { RecordRow } from '../common/RecordRow';
import { StudentAvatar } from '../common/StudentAvatar';

/** The students of splitRecipients. `onChange` receives the next Set of `selectedIds`. */
export function RecipientList({
  recipients: { available, assigned },
  todayId,
  header,
  selectedIds,
  onChange,
}) {
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const visibleSummaries = searchStudents(available, searchText);
  const visibleIds = visibleSummaries.map(({ id }) => id);
  const areAllSelected = visibleIds.every((id) => selectedIds.has(id));
  const studentCount = available.length + assigned.length;

  function setSelected(ids, isSelected) {
    const nextIds = new Set(selectedIds);
    for (const id of ids) {
      if (isSelected) nextIds.add(id);
      else nextIds.delete(id);
    }
    onChange(nextIds);
  }

  function renderStudent({ id, student, status, assignment }) {
    const rowProps = { leading: <StudentAvatar student={student} />, title: student.displayName };
    if (assignment)
      return <RecordRow {...rowProps} detail={describeAssignment(assignment, todayId).text} />;
    const isChecked = selectedIds.has(id);
    return (
      <RecordRow
        {...rowProps}
        role="checkbox"
        aria-checked={isChecked}
        accessibilityLabel={student.displayName}
        detail={status.text}
        detailColor={status.color}
        trailing={
          <Icon
            name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
            color={isChecked ? 'accentText' : 'textMuted'}
            size="lg"
          />
        }
        onPress={() => setSelected([id], !isChecked)}
      />
    );
  }

  const heading = (
    <Row justify="space-between">
      <AppText role="heading" variant="overline" color="textMuted">
        Students
      </AppText>
      <Button
        label={areAllSelected ? 'Select none' : 'Select all'}
        variant="plain"
        isCompact
        onPress={() => setSelected(visibleIds, !areAllSelected)}
        style={FLUSH_END}
      />
    </Row>
  );
  const noStudentsView = (
    <EmptyView
      icon="people-outline"
      title="No students yet"
      message="Add a student first. You can assign lessons before they join."
      action={{ label: 'Back to Teach', onPress: () => navigation.goBack() }}
    />
  );

  return (
    <GroupedList
      sections={[
        { id: 'available', heading, items: visibleSummaries },
        { id: 'assigned', label: 'Already assigned', items: searchStudents(assigned, searchText) },
      ]}
      header={
        <>
          {header}
          {studentCount >= MIN_SEARCHABLE_STUDENT_COUNT && (
            <SearchField label="Search students" value={searchText} onChangeText={setSearchText} />
          )}
        </>
      }
      emptyView={
        studentCount === 0 ? (
          noStudentsView
        ) : (
          <NoMatchView noun="students" onClear={() => setSearchText('')} />
        )
      }
      renderItem={renderStudent}
    />
  );
}
