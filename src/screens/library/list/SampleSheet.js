import { useMemo } from 'react';
import { SongCover } from '../../../components/music/SongCover';
import { Badge } from '../../../components/ui/Badge';
import { BottomSheet } from '../../../components/ui/BottomSheet';
import { Button } from '../../../components/ui/Button';
import { ListRow } from '../../../components/ui/ListRow';
import { Column } from '../../../components/ui/Stack';
import { SAMPLE_SONGS } from '../../../constants/sampleSongs';
import { sizes } from '../../../constants/tokens';
import { useAppStore, useStoreActions } from '../../../contexts/StoresContext';
import { useBusyAction } from '../../../hooks/useBusyAction';
import { importCharts } from '../../../lib/chart/importCharts';
import { joinDetails } from '../../../lib/format';

function SampleRow({ draft }) {
  const { title, artist, timeSig } = draft;
  const isAdded = useAppStore('songs', ({ songs }) => songs.some((song) => song.title === title));
  const { addSongs } = useStoreActions('songs');
  const [addSample, isAdding] = useBusyAction(() => addSongs([draft]));
  const addButton = (
    <Button
      label="Add"
      accessibilityLabel={`Add ${title}`}
      icon="add"
      variant="tinted"
      isCompact
      isBusy={isAdding}
      onPress={addSample}
    />
  );
  return (
    <ListRow
      leading={<SongCover title={title} size={sizes.button} />}
      title={title}
      subtitle={joinDetails(artist, timeSig)}
      trailing={isAdded ? <Badge label="Added" icon="checkmark" color="success" /> : addButton}
    />
  );
}

function SampleList() {
  const drafts = useMemo(() => SAMPLE_SONGS.flatMap((text) => importCharts(text)), []);
  return (
    <Column>
      {drafts.map((draft) => (
        <SampleRow key={draft.title} draft={draft} />
      ))}
    </Column>
  );
}

export function SampleSheet(sheetProps) {
  return (
    <BottomSheet
      title="Try a sample"
      subtitle="Public-domain songs, with every bar marked"
      doneLabel="Done"
      {...sheetProps}
    >
      <SampleList />
    </BottomSheet>
  );
}
