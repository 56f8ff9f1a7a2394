import { IconButton } from '../../components/ui/IconButton';
import { formatLoop } from '../../lib/playback/loops';

export function PlayButton({ studio: { chart, isPlaying, togglePlayback }, diameter }) {
  return (
    <IconButton
      icon={isPlaying ? 'pause' : 'play'}
      variant="filled"
      diameter={diameter}
      haptic="impact"
      accessibilityLabel={isPlaying ? 'Pause' : 'Play'}
      isDisabled={chart.bars.length === 0}
      onPress={togglePlayback}
    />
  );
}

export function RestartButton({ studio: { player }, variant = 'raised' }) {
  return (
    <IconButton
      icon="play-skip-back"
      variant={variant}
      accessibilityLabel="Back to the start"
      onPress={() => player.getState().seekToTop()}
    />
  );
}

export function LoopButton({ studio: { chart, loop }, onPress }) {
  return (
    <IconButton
      icon="repeat"
      variant={loop ? 'active' : 'raised'}
      accessibilityLabel={loop ? `Loop: ${formatLoop(loop)}` : 'Loop'}
      isDisabled={chart.bars.length < 2}
      onPress={onPress}
    />
  );
}

/** Opens the Sound sheet. Its icon says whether a track, another sound or nothing will play. */
export function SoundButton({ studio: { song, sound }, onPress }) {
  const playsTrack = sound.hasTrack && song.backingTrackId !== null;
  const otherIcon = sound.hasGuitar || sound.hasClick ? 'volume-high' : 'volume-mute';
  return (
    <IconButton
      icon={playsTrack ? 'headset' : otherIcon}
      variant={playsTrack ? 'active' : 'raised'}
      accessibilityLabel="Sound"
      onPress={onPress}
    />
  );
}
