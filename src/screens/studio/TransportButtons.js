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

export function RestartButton({ studio: { player, loop } }) {
  return (
    <IconButton
      icon="play-skip-back"
      variant="raised"
      accessibilityLabel="Back to the start"
      onPress={() => player.getState().seekToBar(loop ? loop.startBar - 1 : 0)}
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
