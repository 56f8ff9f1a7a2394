import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import { Column, Row } from '../../../components/ui/Stack';
import { Touchable } from '../../../components/ui/Touchable';
import { radii, sizes, spacingScale } from '../../../constants/tokens';
import { useAppearance } from '../../../contexts/AppearanceContext';
import { useHaptics } from '../../../hooks/useHaptics';
import { useStyles } from '../../../hooks/useStyles';
import { NextSong } from './NextSong';

const DIAMETERS = {
  short: { play: 56, skip: 48, side: sizes.touchTarget },
  phone: { play: 72, skip: 56, side: sizes.touchTarget },
  tablet: { play: 96, skip: 76, side: 64 },
};
const MIN_REGULAR_HEIGHT = 640;
const UNLOCK_ACTIONS = [{ name: 'longpress', label: 'Unlock' }];

function PlayButton({ gig: { player, chart, isLocked, togglePlayback }, diameter }) {
  const styles = useStyles(createStyles);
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
        size={diameter === DIAMETERS.tablet.play ? 'xxl' : 'xl'}
        color="background"
        style={!isPlaying && styles.playIcon}
      />
    </Touchable>
  );
}

function SkipButton({ gig, direction, diameter }) {
  const isNext = direction === 'next';
  return (
    <IconButton
      icon={isNext ? 'play-skip-forward' : 'play-skip-back'}
      accessibilityLabel={isNext ? 'Next song' : 'Previous song'}
      variant={isNext && gig.hasEnded ? 'filled' : 'raised'}
      diameter={diameter}
      isDisabled={gig.isLocked || !gig.canChangeSong(direction)}
      onPress={() => gig.changeSong(direction)}
    />
  );
}

function TrackButton({ gig: { hasTrack, isTrackOn, isLocked, toggleTrack }, diameter }) {
  return (
    <IconButton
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
function LockButton({ gig: { isLocked, setIsLocked, showPrompt }, diameter }) {
  const playHaptic = useHaptics();
  function unlockScreen() {
    playHaptic('success');
    setIsLocked(false);
    showPrompt(null);
  }
  const stateProps = isLocked
    ? {
        icon: 'lock-closed',
        variant: 'filled',
        onPress: () => showPrompt('unlock'),
        onLongPress: unlockScreen,
        accessibilityActions: UNLOCK_ACTIONS,
        onAccessibilityAction: unlockScreen,
      }
    : { icon: 'lock-open-outline', variant: 'raised', onPress: () => setIsLocked(true) };
  return (
    <IconButton
      accessibilityLabel={isLocked ? 'Hold to unlock' : 'Lock the screen'}
      diameter={diameter}
      {...stateProps}
    />
  );
}

export function GigDock({ gig, isWide }) {
  const styles = useStyles(createStyles);
  const { isTablet } = useAppearance();
  const phoneSize = useWindowDimensions().height < MIN_REGULAR_HEIGHT ? 'short' : 'phone';
  const diameters = DIAMETERS[isTablet ? 'tablet' : phoneSize];
  const nextSong = (
    <NextSong nextItem={gig.nextItem} isRequest={gig.isRequest} isStacked={isWide} />
  );
  const trackButton = <TrackButton gig={gig} diameter={diameters.side} />;
  const lockButton = <LockButton gig={gig} diameter={diameters.side} />;
  const transport = (
    <>
      <SkipButton gig={gig} direction="previous" diameter={diameters.skip} />
      <PlayButton gig={gig} diameter={diameters.play} />
      <SkipButton gig={gig} direction="next" diameter={diameters.skip} />
    </>
  );
  if (isWide) {
    return (
      <Row gap="xl" style={styles.wideDock}>
        {nextSong}
        {transport}
        <Row isFlexible gap="lg" justify="flex-end">
          {trackButton}
          {lockButton}
        </Row>
      </Row>
    );
  }
  return (
    <Column gap="sm" style={styles.dock}>
      {nextSong}
      <Row justify="space-between">
        {trackButton}
        {transport}
        {lockButton}
      </Row>
    </Column>
  );
}

const createStyles = ({ colors, gutter, isTablet }) => ({
  dock: { paddingHorizontal: gutter, paddingBottom: spacingScale.sm },
  wideDock: {
    paddingHorizontal: gutter,
    paddingVertical: isTablet ? spacingScale.md : spacingScale.xs,
    borderTopWidth: sizes.outline,
    borderColor: colors.surfaceElevated,
  },
  play: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.text,
  },
  // The triangle's centre of mass is left of its centre.
  playIcon: { marginLeft: spacingScale.xs },
});
