import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { TempoField } from '../../../components/music/TempoField';
import { Button } from '../../../components/ui/Button';
import { getSongFormValues, songDetailsSchema } from '../../../lib/library/songForm';

const tempoSchema = songDetailsSchema.pick({ bpm: true });

export function TempoForm({ studio: { song, saveSong }, onDone }) {
  const form = useForm({
    defaultValues: getSongFormValues(song),
    resolver: zodResolver(tempoSchema),
    shouldFocusError: false,
  });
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
