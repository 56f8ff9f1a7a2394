import { Column, Row } from '../../../components/ui/Stack';
import { sizes, spacingScale } from '../../../constants/tokens';
import { useStyles } from '../../../hooks/useStyles';
import { LockButton, PlayButton, SkipButton, TrackButton } from './GigButtons';
import { NextSong } from './NextSong';
import { QuickActions } from './QuickActions';
import { useGigLayout } from './useGigLayout';

const DIAMETERS = {
  short: { play: 56, skip: 48, side: sizes.touchTarget },
  phone: { play: 72, skip: 56, side: sizes.touchTarget },
  tablet: { play: 96, skip: 76, side: 64 },
};

/** Everything below the chart. A phone in landscape has room for one row only. */
export function GigDock({ gig, onOpenSheet }) {
  const styles = useStyles(createStyles);
  const { isWide, isShort, isTablet } = useGigLayout();
  const phoneDiameters = isShort ? DIAMETERS.short : DIAMETERS.phone;
  const diameters = isTablet ? DIAMETERS.tablet : phoneDiameters;
  const quickActions = <QuickActions gig={gig} onOpenSheet={onOpenSheet} />;
  const nextSong = <NextSong nextItem={gig.nextItem} isRequest={gig.isRequest} />;
  const trackButton = <TrackButton gig={gig} diameter={diameters.side} />;
  const lockButton = <LockButton gig={gig} diameter={diameters.side} />;
  const transport = (
    <Row
      gap={isTablet ? 'xl' : 'sm'}
      justify="space-evenly"
      style={!isWide && !isTablet && styles.growing}
    >
      <SkipButton gig={gig} direction="previous" diameter={diameters.skip} />
      <PlayButton gig={gig} diameter={diameters.play} />
      <SkipButton gig={gig} direction="next" diameter={diameters.skip} />
    </Row>
  );

  if (isWide && isShort) {
    return (
      <Row gap="sm" style={styles.dock}>
        {nextSong}
        <Column style={styles.inlineActions}>{quickActions}</Column>
        {trackButton}
        {transport}
        {lockButton}
      </Row>
    );
  }
  if (isWide) {
    return (
      <Column gap="xs" style={styles.dock}>
        {quickActions}
        <Row gap="xl">
          {nextSong}
          {transport}
          <Row isFlexible gap="lg" justify="flex-end">
            {trackButton}
            {lockButton}
          </Row>
        </Row>
      </Column>
    );
  }
  return (
    <Column gap={isShort ? 'xs' : 'sm'} style={styles.dock}>
      {quickActions}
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
  dock: {
    paddingHorizontal: gutter,
    paddingTop: spacingScale.xs,
    paddingBottom: isTablet ? spacingScale.md : spacingScale.sm,
    borderTopWidth: sizes.outline,
    borderColor: colors.surfaceElevated,
  },
  growing: { flexGrow: 1 },
  inlineActions: { flex: 2 },
});
