import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useStore } from 'zustand';
import { Icon } from '../../../components/ui/Icon';
import { Touchable } from '../../../components/ui/Touchable';
import { radii, spacingScale } from '../../../constants/tokens';
import { useAppearance } from '../../../contexts/AppearanceContext';
import { useHaptics } from '../../../hooks/useHaptics';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { useStyles } from '../../../hooks/useStyles';
import { useGig } from './GigContext';
import { GigIconButton } from './GigIconButton';

const UNLOCK_ACTIONS = [{ name: 'longpress', label: 'Unlock' }];

const PlaybackToggle = memo(function PlaybackToggle({ player, diameter, isDisabled, onPress }) {
  const styles = useStyles(createStyles);
  const { isTablet } = useAppearance();
  const isPlaying = useStore(player, (state) => state.isPlaying);
  return (
    <Touchable
      accessibilityLabel={isPlaying ? 'Pause' : 'Play'}
      haptic="impact"
      isDisabled={isDisabled}
      onPress={onPress}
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
});

export function PlayButton({ diameter }) {
  const { player, chart, isLocked, togglePlayback } = useGig();
  const handlePress = useStableCallback(togglePlayback);
  return (
    <PlaybackToggle
      player={player}
      diameter={diameter}
      isDisabled={isLocked || chart.bars.length === 0}
      onPress={handlePress}
    />
  );
}

export function ExitButton({ diameter }) {
  const navigation = useNavigation();
  const { isLocked } = useGig();
  return (
    <GigIconButton
      icon="close"
      variant="raised"
      diameter={diameter}
      accessibilityLabel="Leave gig mode"
      isDisabled={isLocked}
      onPress={() => navigation.goBack()}
    />
  );
}

export function SkipButton({ direction, diameter }) {
  const gig = useGig();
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

export function TrackButton({ diameter }) {
  const { hasTrack, isTrackOn, isLocked, toggleTrack } = useGig();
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
export function LockButton({ diameter }) {
  const { isLocked, setIsLocked, showPrompt } = useGig();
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
