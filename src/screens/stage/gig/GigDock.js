import { Column, Row } from '../../../components/ui/Stack';
import { sizes, spacingScale } from '../../../constants/tokens';
import { useStyles } from '../../../hooks/useStyles';
import { LockButton, PlayButton, SkipButton, TrackButton } from './GigButtons';
import { NextSong } from './NextSong';
import { QuickActions } from './QuickActions';
import { TempoNudge } from './TempoNudge';
import { useGigLayout } from './useGigLayout';

const DIAMETERS = {
  short: { play: 56, skip: 48, side: sizes.touchTarget },
  phone: { play: 72, skip: 56, side: sizes.touchTarget },
  tablet: { play: 96, skip: 76, side: 64 },
};

/** Everything below the chart: one row on a phone in landscape, two on a tablet, else three. */
export function GigDock({ onOpenSheet }) {
  const styles = useStyles(createStyles);
  const { isShort, isTablet, isUprightPhone } = useGigLayout();
  const phoneDiameters = isShort ? DIAMETERS.short : DIAMETERS.phone;
  const diameters = isTablet ? DIAMETERS.tablet : phoneDiameters;
  const quickActions = <QuickActions onOpenSheet={onOpenSheet} />;
  const trackButton = <TrackButton diameter={diameters.side} />;
  const lockButton = <LockButton diameter={diameters.side} />;
  const transport = (
    <Row
      gap={isTablet ? 'xl' : 'sm'}
      justify="space-evenly"
      style={isUprightPhone && styles.growing}
    >
      <SkipButton direction="previous" diameter={diameters.skip} />
      <PlayButton diameter={diameters.play} />
      <SkipButton direction="next" diameter={diameters.skip} />
    </Row>
  );

  if (isTablet) {
    return (
      <Column style={[styles.dock, styles.padded]}>
        {quickActions}
        <Row gap="xl">
          <NextSong />
          {transport}
          <Row isFlexible gap="lg" justify="flex-end">
            {trackButton}
            {lockButton}
          </Row>
        </Row>
      </Column>
    );
  }
  if (isUprightPhone) {
    return (
      <Column gap={isShort ? undefined : 'xs'} style={[styles.dock, !isShort && styles.padded]}>
        {quickActions}
        <Row gap="sm">
          <NextSong />
          <TempoNudge />
        </Row>
        <Row justify="space-between" style={styles.transportRow}>
          {trackButton}
          {transport}
          {lockButton}
        </Row>
      </Column>
    );
  }
  return (
    <Row gap="sm" style={[styles.dock, styles.padded]}>
      <NextSong />
      <Column style={styles.inlineActions}>{quickActions}</Column>
      {trackButton}
      {transport}
      {lockButton}
    </Row>
  );
}

const createStyles = ({ colors, gutter, isTablet }) => ({
  dock: {
    paddingHorizontal: gutter,
    borderTopWidth: sizes.outline,
    borderColor: colors.surfaceElevated,
  },
  padded: {
    paddingTop: spacingScale.xs,
    paddingBottom: isTablet ? spacingScale.sm : spacingScale.xs,
  },
  transportRow: { paddingVertical: spacingScale.xs / 2 },
  growing: { flexGrow: 1 },
  inlineActions: { flex: 2 },
});
