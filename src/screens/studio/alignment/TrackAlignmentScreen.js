import { EmptyView } from '../../../components/ui/EmptyView';
import { LoadingIndicator } from '../../../components/ui/LoadingIndicator';
import { Screen } from '../../../components/ui/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { useAppStore } from '../../../contexts/StoresContext';
import { useAttachTrack } from '../../../hooks/useAttachTrack';
import { useSongTrack } from '../../../hooks/useSongTrack';
import { formatDuration } from '../../../lib/format';
import { AlignmentEditor } from './AlignmentEditor';
import { TrackMenu } from './TrackMenu';

const NO_TRACK_PROPS = {
  icon: 'headset-outline',
  color: 'accentSecondaryText',
  title: 'No backing track',
  message: 'Choose an MP3, M4A, WAV or FLAC file, and the chart will follow it.',
};
const MISSING_TRACK_PROPS = {
  icon: 'alert-circle-outline',
  color: 'warning',
  title: 'Track not found',
  message: 'Its file is not on this device. Choose it again and it stays lined up.',
};

export function TrackAlignmentScreen({ route }) {
  const { songId } = route.params;
  const song = useAppStore('songs', ({ songsById }) => songsById.get(songId));
  const { track, hasTrack, isMissing } = useSongTrack(song);
  const [attachTrack, isAttaching] = useAttachTrack();
  const pickTrack = () => attachTrack(songId);

  return (
    <Screen>
      <ScreenHeader
        title="Line up the track"
        subtitle={track ? `${track.fileName} · ${formatDuration(track.durationMs)}` : song?.title}
      >
        {song?.backingTrackId && <TrackMenu songId={songId} onReplace={pickTrack} />}
      </ScreenHeader>
      {hasTrack && isAttaching && <LoadingIndicator label="Reading the new track…" />}
      {hasTrack ? (
        <AlignmentEditor key={track.id} song={song} track={track} />
      ) : (
        <EmptyView
          {...(isMissing ? MISSING_TRACK_PROPS : NO_TRACK_PROPS)}
          action={{ label: 'Choose a file', isBusy: isAttaching, onPress: pickTrack }}
        />
      )}
    </Screen>
  );
}
