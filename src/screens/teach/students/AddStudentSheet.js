import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { AppText } from '../../../components/ui/AppText';
import { BottomSheet } from '../../../components/ui/BottomSheet';
import { Button } from '../../../components/ui/Button';
import { FLEXIBLE, Row } from '../../../components/ui/Stack';
import { useStoreActions } from '../../../contexts/StoresContext';
import { useBusyAction } from '../../../hooks/useBusyAction';
import { listStudentNames } from '../../../lib/teaching/dashboard';
import { createStudentFormSchema } from '../../../lib/teaching/studentForms';
import { NameField } from './NameField';

/** Calls `onInvite(studentId)` once it has closed. Text that was typed survives closing the sheet. */
export function AddStudentSheet({ dashboard, onInvite, isVisible, onClose }) {
  const { addStudent } = useStoreActions('teaching');
  const { showToast } = useStoreActions('toasts');
  const [asksTeacherName, setAsksTeacherName] = useState(dashboard.teacherName === null);
  const [addedStudentId, setAddedStudentId] = useState(null);
  const { control, handleSubmit, reset } = useForm({
    defaultValues: { displayName: '', teacherName: dashboard.teacherName ?? '' },
    resolver: zodResolver(createStudentFormSchema(listStudentNames(dashboard))),
  });
  const teacherName = useWatch({ control, name: 'teacherName' });

  const [saveStudent] = useBusyAction(async (names, onSaved) => {
    const studentId = await addStudent(names);
    reset({ ...names, displayName: '' });
    setAsksTeacherName(false);
    onSaved(studentId);
  });
  const saveAndInvite = handleSubmit((names) =>
    saveStudent(names, (studentId) => {
      setAddedStudentId(studentId);
      onClose();
    }),
  );
  const saveAndContinue = handleSubmit((names) =>
    saveStudent(names, () => showToast({ message: `Added ${names.displayName}` })),
  );

  function handleClosed() {
    if (addedStudentId !== null) onInvite(addedStudentId);
    setAddedStudentId(null);
  }

  return (
    <BottomSheet
      title="Add a student"
      subtitle="Each one gets their own code"
      isVisible={isVisible}
      onClose={onClose}
      onClosed={handleClosed}
    >
      <NameField
        control={control}
        name="displayName"
        label="Student’s name"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={saveAndInvite}
      />
      {asksTeacherName ? (
        <NameField
          control={control}
          name="teacherName"
          label="Your name, as students see it"
          enterKeyHint="done"
          onSubmitEditing={saveAndInvite}
        />
      ) : (
        <Row gap="sm">
          <AppText variant="caption" color="textSecondary" style={FLEXIBLE}>
            The invite is from {teacherName}
          </AppText>
          <Button
            label="Change"
            accessibilityLabel="Change your name"
            variant="plain"
            isCompact
            onPress={() => setAsksTeacherName(true)}
          />
        </Row>
      )}
      <Button label="Create invite" icon="qr-code-outline" onPress={saveAndInvite} />
      <Button label="Save and add another" variant="plain" onPress={saveAndContinue} />
    </BottomSheet>
  );
}
