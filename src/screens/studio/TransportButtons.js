import { IconButton } from '../../components/ui/IconButton';
import { formatLoop, MIN_LOOP_BAR_COUNT } from '../../lib/playback/loops';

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
      isDisabled={chart.bars.length < MIN_LOOP_BAR_COUNT}
      onPress={onPress}
    />
  );
}

export function SoundButton({ studio: { accompaniment }, onPress }) {
  return (
    <IconButton
      icon="headset"
      variant={accompaniment.isTrack ? 'active' : 'raised'}
      accessibilityLabel="Sound"
      onPress={onPress}
    />
  );
}

export function MuteButton({ studio: { accompaniment } }) {
  const { isTrack, isOn, saveIsOn } = accompaniment;
  return (
    <IconButton
      icon={isOn ? 'volume-high' : 'volume-mute'}
      accessibilityLabel={`${isOn ? 'Mute' : 'Unmute'} the ${isTrack ? 'track' : 'guitar'}`}
      onPress={() => saveIsOn(!isOn)}
    />
  );
}
