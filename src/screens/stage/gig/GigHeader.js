import { memo } from 'react';
import { useStore } from 'zustand';
import { AppText } from '../../../components/ui/AppText';
import { ElapsedTime } from '../../../components/ui/ElapsedTime';
import { SegmentedProgress } from '../../../components/ui/SegmentedProgress';
import { Column, Row } from '../../../components/ui/Stack';
import { Touchable } from '../../../components/ui/Touchable';
import { sizes, spacingScale } from '../../../constants/tokens';
import { useAppearance } from '../../../contexts/AppearanceContext';
import { useStyles } from '../../../hooks/useStyles';
import { formatDuration } from '../../../lib/format';
import { GigIconButton } from './GigIconButton';
import { SongHeading, SongRemarks } from './SongHeading';
import { TempoNudge } from './TempoNudge';
import { useGigLayout } from './useGigLayout';

function SetProgress({ gig: { player, chart, state, items, isRequest, hasEnded } }) {
  const barIndex = useStore(player, (playerState) => playerState.barIndex);
  const playedBarCount = isRequest ? 0 : barIndex + Number(hasEnded);
  return (
    <SegmentedProgress
      accessibilityLabel="Progress through the set"
      value={state.cue.index + playedBarCount / Math.max(chart.bars.length, 1)}
      total={Math.max(items.length, 1)}
    />
  );
}

const SetTimer = memo(function SetTimer({ startedAt, durationMs }) {
  const { isTablet } = useAppearance();
  return (
    <Row gap="xs">
      <ElapsedTime
        accessibilityLabel="Time on stage"
        startedAt={startedAt}
        variant={isTablet ? 'display' : 'title'}
      />
      <AppText
        variant={isTablet ? 'heading' : 'captionStrong'}
        color="textSecondary"
        allowFontScaling={false}
      >
        / {formatDuration(durationMs)}
      </AppText>
    </Row>
  );
});

export function GigHeader({ gig, onExit, onOpenSheet }) {
  const styles = useStyles(createStyles);
  const { isWide, isShort, isTablet } = useGigLayout();
  const position = gig.isRequest ? 'Request' : `${gig.state.cue.index + 1} of ${gig.items.length}`;
  const song = (
    <>
      <SongHeading gig={gig} includesRemarks={isWide} />
      {gig.chart.bars.length > 0 && <TempoNudge gig={gig} />}
    </>
  );
  return (
    <Column gap={isShort ? 'xs' : 'sm'} style={[styles.header, !isWide && styles.divided]}>
      <Row gap={isWide ? 'md' : undefined} justify="space-between">
        <GigIconButton
          icon="close"
          variant="raised"
          diameter={isTablet ? sizes.row : sizes.touchTarget}
          accessibilityLabel="Leave gig mode"
          isDisabled={gig.isLocked}
          onPress={onExit}
        />
        {isWide && song}
        <SetTimer startedAt={gig.state.startedAt} durationMs={gig.durationMs} />
        <Touchable
          accessibilityLabel={`${position}, show the set`}
          disabled={gig.isLocked}
          onPress={() => onOpenSheet('songs')}
          style={styles.position}
        >
          <AppText
            variant={isTablet ? 'title' : 'button'}
            color={gig.isRequest ? 'accentText' : 'text'}
            align="right"
            allowFontScaling={false}
          >
            {position}
          </AppText>
        </Touchable>
      </Row>
      <SetProgress gig={gig} />
      {!isWide && <Row gap="sm">{song}</Row>}
      {!isWide && <SongRemarks gig={gig} />}
    </Column>
  );
}

const createStyles = ({ colors, gutter, isTablet }) => ({
  header: {
    paddingHorizontal: gutter,
    paddingTop: isTablet ? spacingScale.lg : spacingScale.sm,
    paddingBottom: spacingScale.xs,
  },
  divided: {
    paddingBottom: spacingScale.sm,
    borderBottomWidth: sizes.outline,
    borderColor: colors.surfaceElevated,
  },
  position: {
    minWidth: sizes.row,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginLeft: isTablet ? spacingScale.md : 0,
  },
});
