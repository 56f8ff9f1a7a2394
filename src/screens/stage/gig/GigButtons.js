import { useStore } from 'zustand';
import { Icon } from '../../../components/ui/Icon';
import { Touchable } from '../../../components/ui/Touchable';
import { radii, spacingScale } from '../../../constants/tokens';
import { useAppearance } from '../../../contexts/AppearanceContext';
import { useHaptics } from '../../../hooks/useHaptics';
import { useStyles } from '../../../hooks/useStyles';
import { GigIconButton } from './GigIconButton';
import { useStableCallback } from '../../../hooks/useStableCallback';

const UNLOCK_ACTIONS = [{ name: 'longpress', label: 'Unlock' }];

export function PlayButton({ gig: { player, chart, isLocked, togglePlayback }, diameter }) {
  const styles = useStyles(createStyles);
  const { isTablet } = useAppearance();
  const isPlaying = useStore(player, (state) => state.isPlaying);
  return (
    <Touchable
      accessibilityLabel={isPlaying ? 'Pause' : 'Play'}
      haptic="impact"
      isDisabled={isLocked || chart.bars.length === 0}
      onPress={togglePlayback}
      style={[styles.play, { width: diameter, height: diameter }]}
    >
      <Icon
        name={isPlaying ? 'pause' : 'play'}
        size={isTablet ? 'xxl' : 'xl'}
        color="background"
        style={!isPlaying && styles.playIcon}
      />
    </Touchable>
  );
}

export function SkipButton({ gig, direction, diameter }) {
  const isNext = direction === 'next';
  return (
    <GigIconButton
      icon={isNext ? 'play-skip-forward' : 'play-skip-back'}
      accessibilityLabel={isNext ? 'Next song' : 'Previous song'}
      variant={isNext && gig.hasEnded ? 'filled' : 'raised'}
      diameter={diameter}
      isDisabled={gig.isLocked || !gig.canChangeSong(direction)}
      onPress={() => gig.changeSong(direction)}
    />
  );
}

export function TrackButton({ gig: { hasTrack, isTrackOn, isLocked, toggleTrack }, diameter }) {
  return (
    <GigIconButton
      icon={isTrackOn ? 'headset' : 'headset-outline'}
      role="switch"
      aria-checked={isTrackOn}
      accessibilityLabel="Backing track"
      variant={isTrackOn ? 'active' : 'raised'}
      diameter={diameter}
      isDisabled={isLocked || !hasTrack}
      onPress={toggleTrack}
    />
  );
}

// Unlocking takes a long press, so that the touch which the lock guards against cannot lift it.
export function LockButton({ gig: { isLocked, setIsLocked, showPrompt }, diameter }) {
  const playHaptic = useHaptics();
  function unlockScreen() {
    playHaptic('success');
    setIsLocked(false);
    showPrompt(null);
  }
  const lockScreen = useStableCallback(() => setIsLocked(true));
  // Both states need onLongPress. Without it, lifting the finger that unlocked counts as a press.
  const stateProps = isLocked
    ? {
        icon: 'lock-closed',
        variant: 'filled',
        onPress: () => showPrompt('unlock'),
        onLongPress: unlockScreen,
        accessibilityActions: UNLOCK_ACTIONS,
        onAccessibilityAction: unlockScreen,
      }
    : {
        icon: 'lock-open-outline',
        variant: 'raised',
        onPress: lockScreen,
        onLongPress: lockScreen,
      };
  return (
    <GigIconButton
      accessibilityLabel={isLocked ? 'Hold to unlock' : 'Lock the screen'}
      diameter={diameter}
      {...stateProps}
    />
  );
}

const createStyles = ({ colors }) => ({
  play: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.text,
  },
  // The triangle's centre of mass is left of its centre.
  playIcon: { marginLeft: spacingScale.xs },
});
