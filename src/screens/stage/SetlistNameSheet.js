import { z } from 'zod';
import { BottomSheet } from '../../components/ui/BottomSheet';
import { Button } from '../../components/ui/Button';
import { FormTextField } from '../../components/ui/FormTextField';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { setlistNameSchema } from '../../lib/stage/setlistSchema';

const formSchema = z.object({ name: setlistNameSchema });

function NameForm({ initialName, submitLabel, onSubmit, onDone }) {
  const form = useSchemaForm(formSchema, { name: initialName });
  const [submitName, isBusy] = useBusyAction(onSubmit);
  const handleSubmit = form.handleSubmit(async ({ name }) => {
    if (await submitName(name)) onDone();
  });
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Venue, band or date"
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={handleSubmit}
      />
      <Button label={submitLabel} isBusy={isBusy} onPress={handleSubmit} />
    </>
  );
}

/** Asks for a setlist's name. It stays open, with the typed name, if `onSubmit(name)` rejects. */
export function SetlistNameSheet({ initialName = '', submitLabel, onSubmit, ...sheetProps }) {
  return (
    <BottomSheet {...sheetProps}>
      <NameForm
        initialName={initialName}
        submitLabel={submitLabel}
        onSubmit={onSubmit}
        onDone={sheetProps.onClose}
      />
    </BottomSheet>
  );
}
