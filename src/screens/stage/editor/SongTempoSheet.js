import { TempoField } from '../../../components/music/TempoField';
import { BottomSheet } from '../../../components/ui/BottomSheet';
import { Button } from '../../../components/ui/Button';
import { useStoreActions } from '../../../contexts/StoresContext';
import { useBusyAction } from '../../../hooks/useBusyAction';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { songDetailsSchema } from '../../../lib/library/songForm';

const tempoSchema = songDetailsSchema.pick({ bpm: true });

function MissingTempoForm({ songId, submitLabel, onDone }) {
  const { updateSong } = useStoreActions('songs');
  const { control, handleSubmit } = useSchemaForm(tempoSchema, { bpm: '' });
  const [saveTempo, isBusy] = useBusyAction(async ({ bpm }) => {
    await updateSong(songId, { bpm });
    onDone();
  });
  return (
    <>
      <TempoField control={control} />
      <Button label={submitLabel} isBusy={isBusy} onPress={handleSubmit(saveTempo)} />
    </>
  );
}

/** Asks for the tempo of `song`. With a `nextSong` that lacks one too, saving calls `onNext(nextSong)`. */
export function SongTempoSheet({ song, nextSong, isVisible, onNext, onClose }) {
  return (
    <BottomSheet
      title={song?.title}
      subtitle="The tempo is saved with the song in your library."
      isVisible={isVisible}
      onClose={onClose}
    >
      <MissingTempoForm
        key={song?.id}
        songId={song?.id}
        submitLabel={nextSong ? 'Save and go to the next song' : 'Save tempo'}
        onDone={nextSong ? () => onNext(nextSong) : onClose}
      />
    </BottomSheet>
  );
}
