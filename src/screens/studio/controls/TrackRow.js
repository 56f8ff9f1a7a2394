import { Button } from '../../../components/ui/Button';
import { ListRow } from '../../../components/ui/ListRow';
import { useAttachTrack } from '../../../hooks/useAttachTrack';
import { useSongTrack } from '../../../hooks/useSongTrack';
import { formatDuration, formatNumber } from '../../../lib/format';

/** The song's backing track with its next step. `onAlign` opens the alignment screen. */
export function TrackRow({ song, onAlign }) {
  const { track, isMissing } = useSongTrack(song);
  const [attachTrack, isAttaching] = useAttachTrack();

  async function handlePick() {
    // A track that is picked again keeps its alignment.
    if ((await attachTrack(song.id)) && !isMissing) onAlign();
  }

  const renderButton = (props) => (
    <Button variant="tinted" isCompact isBusy={isAttaching} {...props} />
  );
  if (isMissing)
    return (
      <ListRow
        icon="alert"
        iconColor="warning"
        title="Track not found"
        subtitle={track?.fileName ?? 'Its file is not on this device'}
        trailing={renderButton({ label: 'Pick again', onPress: handlePick })}
      />
    );
  if (!track)
    return (
      <ListRow
        icon="headset"
        iconColor="accentSecondaryText"
        title="Backing track"
        subtitle="MP3, M4A, WAV or FLAC"
        trailing={renderButton({
          label: 'Add',
          accessibilityLabel: 'Add a backing track',
          icon: 'add',
          onPress: handlePick,
        })}
      />
    );
  return (
    <ListRow
      icon="headset"
      iconColor="accentSecondaryText"
      title={track.fileName}
      subtitle={`${formatDuration(track.durationMs)} · Bar 1 at ${formatNumber(song.trackOffsetMs)} ms`}
      trailing={renderButton({ label: 'Line up', onPress: onAlign })}
    />
  );
}
