import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { BottomSheet } from '../../../components/ui/BottomSheet';
import { Button } from '../../../components/ui/Button';
import { useStoreActions } from '../../../contexts/StoresContext';
import { useBusyAction } from '../../../hooks/useBusyAction';
import { listStudentNames } from '../../../lib/teaching/dashboard';
import { createRenameFormSchema } from '../../../lib/teaching/studentForms';
import { NameField } from './NameField';

export function RenameStudentSheet({ dashboard, student, isVisible, onClose }) {
  const { renameStudent } = useStoreActions('teaching');
  const takenNames = listStudentNames(dashboard).filter((name) => name !== student.displayName);
  const { control, handleSubmit } = useForm({
    values: { displayName: student.displayName },
    resolver: zodResolver(createRenameFormSchema(takenNames)),
  });
  const [saveName] = useBusyAction(async ({ displayName }) => {
    if (displayName !== student.displayName) await renameStudent(student, displayName);
    onClose();
  });
  const submitForm = handleSubmit((values) => saveName(values));
  return (
    <BottomSheet title="Rename student" isVisible={isVisible} onClose={onClose}>
      <NameField
        control={control}
        name="displayName"
        label="Student’s name"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <Button label="Save name" onPress={submitForm} />
    </BottomSheet>
  );
}
