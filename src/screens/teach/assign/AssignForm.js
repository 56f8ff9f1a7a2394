import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../../components/ui/Button';
import { CardList } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { Notice } from '../../../components/ui/Notice';
import { ScreenBody, ScreenFooter } from '../../../components/ui/Screen';
import { SectionLabel } from '../../../components/ui/SectionLabel';
import { SplitPanes } from '../../../components/ui/SplitPanes';
import { useStoreActions } from '../../../contexts/StoresContext';
import { useBusyAction } from '../../../hooks/useBusyAction';
import { useSheet } from '../../../hooks/useSheet';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { formatCount } from '../../../lib/format';
import { getDefaultDueDate } from '../../../lib/teaching/calendar';
import { describeDueDate } from '../../../lib/teaching/dueDates';
import { getInitialSelection, splitRecipients } from '../../../lib/teaching/recipients';
import { findSharingProblem } from '../../../lib/teaching/sharedLessons';
import { DueDateChoices, DueDateSheet } from '../common/DueDateSheet';
import { LessonMark } from '../common/LessonMark';
import { RecipientList } from './RecipientList';

/** Chooses the due date and the students for the catalog `entry`. */
export function AssignForm({ dashboard, entry, initialStudentId }) {
  const navigation = useNavigation();
  const { assignLesson } = useStoreActions('teaching');
  const { showToast } = useStoreActions('toasts');
  const { isSplit } = useWindowLayout();
  const { todayId } = dashboard;
  const [dueDate, setDueDate] = useState(getDefaultDueDate(todayId));
  const [selectedIds, setSelectedIds] = useState(() =>
    getInitialSelection(dashboard, initialStudentId),
  );
  const calendar = useSheet();

  const recipients = splitRecipients(dashboard, entry.id, initialStudentId);
  const chosenSummaries = recipients.available.filter(({ id }) => selectedIds.has(id));
  const problem = entry.source === 'own' ? findSharingProblem(entry.lesson) : null;
  const recipientText =
    chosenSummaries.length === 1
      ? chosenSummaries[0].student.displayName
      : formatCount(chosenSummaries.length, 'student');

  const [submitForm, isSaving] = useBusyAction(async () => {
    await assignLesson({ entry, studentIds: chosenSummaries.map(({ id }) => id), dueDate });
    showToast({ message: `Assigned to ${recipientText}` });
    navigation.goBack();
  });

  const settings = (
    <>
      <CardList>
        <ListRow
          leading={<LessonMark entry={entry} />}
          title={entry.title}
          subtitle="Tap to change the lesson"
          onPress={() => navigation.navigate('ChooseLesson', { studentId: initialStudentId })}
        />
        {!isSplit && (
          <ListRow
            icon="calendar"
            iconColor="warning"
            title={describeDueDate(dueDate, todayId)}
            subtitle="Tap to change the due date"
            onPress={() => calendar.openSheet()}
          />
        )}
      </CardList>
      {problem && (
        <Notice
          tone="error"
          message={problem}
          action={{
            label: 'Edit',
            onPress: () => navigation.navigate('LessonBuilder', { lessonId: entry.lesson.id }),
          }}
        />
      )}
    </>
  );
  const studentPane = (
    <>
      <RecipientList
        recipients={recipients}
        todayId={todayId}
        header={!isSplit && settings}
        selectedIds={selectedIds}
        onChange={setSelectedIds}
      />
      <ScreenFooter>
        <Button
          label={
            chosenSummaries.length > 0
              ? `Assign to ${formatCount(chosenSummaries.length, 'student')}`
              : 'Select students'
          }
          isDisabled={chosenSummaries.length === 0 || problem !== null}
          isBusy={isSaving}
          onPress={() => submitForm()}
        />
      </ScreenFooter>
    </>
  );

  if (isSplit) {
    return (
      <SplitPanes secondPane={studentPane}>
        <ScreenBody>
          {settings}
          <SectionLabel label="Due date" value={describeDueDate(dueDate, todayId)} />
          <DueDateChoices value={dueDate} todayId={todayId} onChange={setDueDate} />
        </ScreenBody>
      </SplitPanes>
    );
  }
  return (
    <>
      {studentPane}
      <DueDateSheet
        value={dueDate}
        todayId={todayId}
        onChange={setDueDate}
        {...calendar.sheetProps}
      />
    </>
  );
}
