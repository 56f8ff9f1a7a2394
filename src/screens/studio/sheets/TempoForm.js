import { TempoField } from '../../../components/music/TempoField';
import { Button } from '../../../components/ui/Button';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { getSongFormValues, songDetailsSchema } from '../../../lib/library/songForm';

const tempoSchema = songDetailsSchema.pick({ bpm: true });

export function TempoForm({ studio: { song, saveSong }, onDone }) {
  const form = useSchemaForm(tempoSchema, getSongFormValues(song));
  const handleSave = form.handleSubmit(async ({ bpm }) => {
    if (await saveSong({ bpm })) onDone();
  });
  return (
    <>
      <TempoField control={form.control} />
      <Button label="Save tempo" onPress={handleSave} />
    </>
  );
}
