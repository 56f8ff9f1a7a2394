import { z } from 'zod';
import { Button } from '../../components/ui/Button';
import { FormTextField } from '../../components/ui/FormTextField';
import { IconCircle } from '../../components/ui/IconCircle';
import { Notice } from '../../components/ui/Notice';
import { StepLayout } from '../../components/ui/StepLayout';
import { useServices } from '../../contexts/ServicesContext';
import { useAppStore, useStoreActions } from '../../contexts/StoresContext';
import { useRunAction } from '../../hooks/useRunAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { formatInviteCode, inviteCodeSchema } from '../../lib/student/inviteCodes';

const formSchema = z.object({ code: inviteCodeSchema });

export function CodeStep() {
  const { clipboard } = useServices();
  const { submitCode } = useStoreActions('invite');
  const { code, isChecking, errorMessage } = useAppStore('invite', (invite) => invite);
  const runAction = useRunAction();
  const form = useSchemaForm(formSchema, { code: formatInviteCode(code ?? '') });
  const handleSubmit = form.handleSubmit((values) => submitCode(values.code));

  async function pasteCode() {
    form.setValue('code', await clipboard.readText());
    await handleSubmit();
  }

  return (
    <StepLayout
      artwork={<IconCircle name="easel" color="accentSecondaryText" isLarge />}
      title="Join a teacher"
      message="Type the code from your teacher, or paste their link. It’s free on every plan."
    >
      <FormTextField
        control={form.control}
        name="code"
        label="Invite code"
        placeholder="8 letters and numbers"
        icon="key-outline"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint="go"
        onSubmitEditing={isChecking ? undefined : handleSubmit}
        trailing={
          <Button label="Paste" variant="plain" isCompact onPress={() => runAction(pasteCode)} />
        }
      />
      {errorMessage && !form.formState.errors.code && (
        <Notice tone="error" message={errorMessage} />
      )}
      <Button label="Continue" isBusy={isChecking} onPress={handleSubmit} />
    </StepLayout>
  );
}
