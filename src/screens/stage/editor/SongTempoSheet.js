import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { TempoField } from '../../../components/music/TempoField';
import { BottomSheet } from '../../../components/ui/BottomSheet';
import { Button } from '../../../components/ui/Button';
import { useStoreActions } from '../../../contexts/StoresContext';
import { useBusyAction } from '../../../hooks/useBusyAction';
import { songDetailsSchema } from '../../../lib/library/songForm';

const tempoSchema = songDetailsSchema.pick({ bpm: true });

function MissingTempoForm({ songId, onDone }) {
  const { updateSong } = useStoreActions('songs');
  const { control, handleSubmit } = useForm({
    defaultValues: { bpm: '' },
    resolver: zodResolver(tempoSchema),
    shouldFocusError: false,
  });
  const [saveTempo, isBusy] = useBusyAction(async ({ bpm }) => {
    await updateSong(songId, { bpm });
    onDone();
  });
  return (
    <>
      <TempoField control={control} />
      <Button label="Save tempo" isBusy={isBusy} onPress={handleSubmit(saveTempo)} />
    </>
  );
}

export function SongTempoSheet({ song, isVisible, onClose }) {
  return (
    <BottomSheet
      title={song?.title}
      subtitle="The tempo is saved with the song in your library."
      isVisible={isVisible}
      onClose={onClose}
    >
      <MissingTempoForm songId={song?.id} onDone={onClose} />
    </BottomSheet>
  );
}
