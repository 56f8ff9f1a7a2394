import { useState } from 'react';
import { AppText } from '../../components/ui/AppText';
import { BottomSheet } from '../../components/ui/BottomSheet';
import { Button } from '../../components/ui/Button';
import { ListRow } from '../../components/ui/ListRow';
import { Column } from '../../components/ui/Stack';
import { DELETED_SONG_RETENTION_DAYS } from '../../constants/limits';
import { useAppStore, useStoreActions } from '../../contexts/StoresContext';
import { formatCount } from '../../lib/format';

function DeletionQuestion({ song, setlists }) {
  const { answerQuestion } = useStoreActions('songDeletion');
  // null until the user has chosen. The store is told once the sheet has closed.
  const [isConfirmed, setIsConfirmed] = useState(null);
  return (
    <BottomSheet
      title={`Delete “${song.title}”?`}
      subtitle={`It is in ${formatCount(setlists.length, 'setlist')}`}
      isVisible={isConfirmed === null}
      onClose={() => setIsConfirmed(false)}
      onClosed={() => answerQuestion(isConfirmed)}
    >
      <Column>
        {setlists.map(({ id, name }) => (
          <ListRow key={id} icon="list" iconColor="warning" title={name} />
        ))}
      </Column>
      <AppText color="textSecondary">
        Restore the song within {DELETED_SONG_RETENTION_DAYS} days and it returns to its place, with
        its key and notes.
      </AppText>
      <Button label="Delete song" variant="destructive" onPress={() => setIsConfirmed(true)} />
      <Button label="Keep it" variant="raised" onPress={() => setIsConfirmed(false)} />
    </BottomSheet>
  );
}

/** Names the setlists that use a song before it is deleted, from any screen. */
export function SongDeletionSheet() {
  const question = useAppStore('songDeletion', (state) => state.question);
  return question && <DeletionQuestion song={question.song} setlists={question.setlists} />;
}
