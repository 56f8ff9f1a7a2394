import { useEffect, useMemo, useState } from 'react';
import { SongChoiceList } from '../../../components/music/SongChoiceList';
import { SongCover } from '../../../components/music/SongCover';
import { SummaryLayout } from '../../../components/SummaryLayout';
import { Badge } from '../../../components/ui/Badge';
import { ConfirmSheet } from '../../../components/ui/ConfirmSheet';
import { EmptyView } from '../../../components/ui/EmptyView';
import { ListRow } from '../../../components/ui/ListRow';
import { LoadingIndicator } from '../../../components/ui/LoadingIndicator';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { sizes } from '../../../constants/tokens';
import { useServices } from '../../../contexts/ServicesContext';
import { useAppStore } from '../../../contexts/StoresContext';
import { useAttachTrack } from '../../../hooks/useAttachTrack';
import { useSongSearch } from '../../../hooks/useSongSearch';
import { joinDetails } from '../../../lib/format';
import { findSongsForTrack } from '../../../lib/library/importReview';
import { TrackSummary } from './TrackSummary';
import { useHardwareBack } from './useHardwareBack';

const NO_TAGS = { title: null, artist: null };
const SUGGESTED_BADGE = <Badge label="Suggested" color="success" />;

function SongChoices({ file, onChoose }) {
  const { tagReader } = useServices();
  const [query, setQuery] = useState('');
  const [tags, setTags] = useState(NO_TAGS);
  useEffect(() => {
    tagReader.readTags(file).then(setTags);
  }, [tagReader, file]);
  const songs = useSongSearch(query, 'title');
  const suggestions = useMemo(
    () => findSongsForTrack(songs, [file.name, tags.title]),
    [songs, file, tags],
  );
  const orderedSongs = useMemo(
    () => [...new Set([...suggestions, ...songs])],
    [suggestions, songs],
  );

  const renderSong = (song) => (
    <ListRow
      leading={<SongCover title={song.title} size={sizes.touchTarget} />}
      title={song.title}
      subtitle={joinDetails(song.artist, song.backingTrackId && 'Has a track') || null}
      trailing={suggestions.includes(song) ? SUGGESTED_BADGE : undefined}
      onPress={() => onChoose(song)}
    />
  );
  const renderSongs = () => (
    <SongChoiceList
      songs={orderedSongs}
      query={query}
      onChangeQuery={setQuery}
      renderSong={renderSong}
    />
  );
  return (
    <SummaryLayout summary={<TrackSummary file={file} tags={tags} />} renderDetails={renderSongs} />
  );
}

/** Asks which song an audio `file` belongs to, and attaches it. */
export function TrackPairing({ file, onBack, onPaired }) {
  useHardwareBack(onBack);
  const hasSongs = useAppStore('songs', ({ songs }) => songs.length > 0);
  const [attachTrack, isAttaching] = useAttachTrack();
  const [replacement, setReplacement] = useState({ song: null, isVisible: false });

  async function pairSong(song) {
    if (await attachTrack(song.id, file)) onPaired(song);
  }
  const chooseSong = (song) =>
    song.backingTrackId ? setReplacement({ song, isVisible: true }) : pairSong(song);

  return (
    <>
      <ScreenHeader title="Which song is it for?" subtitle={file.name} onBack={onBack} />

      {isAttaching && <LoadingIndicator label="Adding the track…" />}
      {hasSongs && !isAttaching && <SongChoices file={file} onChoose={chooseSong} />}
      {!hasSongs && (
        <EmptyView
          icon="headset"
          color="accentSecondaryText"
          title="Add the song first"
          message="A backing track plays along with a chart. Import the chord sheet, then add this track."
          action={{ label: 'Import a chord sheet', onPress: onBack }}
        />
      )}

      <ConfirmSheet
        title="Replace its track?"
        message={`“${replacement.song?.title}” already has a backing track. The new one takes its place.`}
        confirmLabel="Replace track"
        isVisible={replacement.isVisible}
        onClose={() => setReplacement({ ...replacement, isVisible: false })}
        onConfirm={() => pairSong(replacement.song)}
      />
    </>
  );
}
