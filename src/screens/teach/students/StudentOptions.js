import { ActionSheet } from '../../../components/ui/ActionSheet';
import { ConfirmSheet } from '../../../components/ui/ConfirmSheet';
import { IconButton } from '../../../components/ui/IconButton';
import { useStoreActions } from '../../../contexts/StoresContext';
import { useRunAction } from '../../../hooks/useRunAction';
import { useSheetGroup } from '../../../hooks/useSheetGroup';
import { RenameStudentSheet } from './RenameStudentSheet';

const REMOVAL_MESSAGES = {
  invited: 'Their code stops working at once.',
  joined:
    'They lose access to your assignments and lessons at once. Their results so far stay in your records.',
};

/** The button that renames or removes a current `student`, with its sheets. */
export function StudentOptions({ dashboard, student, onRemoved }) {
  const { removeStudent } = useStoreActions('teaching');
  const { showToast } = useStoreActions('toasts');
  const runAction = useRunAction();
  const { openSheet, getSheetProps } = useSheetGroup();

  async function confirmRemoval() {
    await removeStudent(student);
    showToast({ message: `Removed ${student.displayName}` });
    onRemoved?.();
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        accessibilityLabel={`Options for ${student.displayName}`}
        onPress={() => openSheet('menu')}
      />
      <ActionSheet
        title={student.displayName}
        actions={[
          { label: 'Rename', icon: 'create-outline', onPress: () => openSheet('rename') },
          {
            label: 'Remove',
            icon: 'person-remove-outline',
            isDestructive: true,
            onPress: () => openSheet('remove'),
          },
        ]}
        {...getSheetProps('menu')}
      />
      <RenameStudentSheet dashboard={dashboard} student={student} {...getSheetProps('rename')} />
      <ConfirmSheet
        title={`Remove ${student.displayName}?`}
        message={REMOVAL_MESSAGES[student.status]}
        confirmLabel="Remove student"
        onConfirm={() => runAction(confirmRemoval)}
        {...getSheetProps('remove')}
      />
    </>
  );
}
