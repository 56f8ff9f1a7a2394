import { useState } from 'react';
import { AppText } from '../../../components/ui/AppText';
import { BottomSheet } from '../../../components/ui/BottomSheet';
import { Icon } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';
import { SearchField } from '../../../components/ui/SearchField';
import { SectionLabel } from '../../../components/ui/SectionLabel';
import { Column } from '../../../components/ui/Stack';
import { useSongSearch } from '../../../hooks/useSongSearch';
import { formatCount, joinDetails } from '../../../lib/format';
import { formatAccidentals } from '../../../lib/music/notes';
import { getSoundingKey } from '../../../lib/music/songKeys';
import { formatItemKey } from '../../../lib/stage/setlistItems';
import { useGig } from './GigContext';

const MAX_RESULT_COUNT = 15;
const CURRENT_MARK = <Icon name="musical-notes" color="accentText" />;

function SetRows({ onClose }) {
  const gig = useGig();
  return gig.items.map((item, index) => {
    const isCurrent = item.id === gig.item?.id;
    function handlePress() {
      if (!isCurrent) gig.openEntry(index);
      onClose();
    }
    return (
      <ListRow
        key={item.id}
        title={`${index + 1}. ${item.title}`}
        titleColor={isCurrent ? 'accentText' : undefined}
        subtitle={formatItemKey(item)}
        trailing={isCurrent ? CURRENT_MARK : undefined}
        aria-selected={isCurrent}
        onPress={handlePress}
      />
    );
  });
}

function RequestRows({ songs, onChoose }) {
  const hiddenCount = songs.length - MAX_RESULT_COUNT;
  return (
    <>
      {songs.slice(0, MAX_RESULT_COUNT).map((song) => (
        <ListRow
          key={song.id}
          title={song.title}
          subtitle={joinDetails(formatAccidentals(getSoundingKey(song)), song.artist)}
          onPress={() => onChoose(song.id)}
        />
      ))}
      {songs.length === 0 && (
        <ListRow
          icon="search"
          title="No songs found"
          subtitle="Try a word from the title or the lyrics."
        />
      )}
      {hiddenCount > 0 && (
        <AppText variant="caption" color="textSecondary">
          Search to reach {formatCount(hiddenCount, 'more song')}.
        </AppText>
      )}
    </>
  );
}

function SongChoices({ onClose }) {
  const gig = useGig();
  const [query, setQuery] = useState('');
  const songs = useSongSearch(query, 'title');
  const showsSet = query.trim() === '' && gig.items.length > 1;
  function handleChooseRequest(songId) {
    gig.openRequest(songId);
    onClose();
  }
  return (
    <>
      <SearchField label="Search your library" value={query} onChangeText={setQuery} />
      <Column>
        <SectionLabel label={showsSet ? gig.name : 'Your library'} />
        {showsSet ? (
          <SetRows onClose={onClose} />
        ) : (
          <RequestRows songs={songs} onChoose={handleChooseRequest} />
        )}
      </Column>
    </>
  );
}

/** Jumps within the set, or opens a library song as a request. The setlist is not changed. */
export function GigSongsSheet({ isVisible, onClose }) {
  return (
    <BottomSheet
      title="Find a song"
      subtitle="A request keeps your place in the set."
      isVisible={isVisible}
      onClose={onClose}
    >
      <SongChoices onClose={onClose} />
    </BottomSheet>
  );
}
