import { Column, Row } from '../../../components/ui/Stack';
import { sizes, spacingScale } from '../../../constants/tokens';
import { useStyles } from '../../../hooks/useStyles';
import { ExitButton } from './GigButtons';
import { SetProgress, SetStatus } from './SetStatus';
import { SongHeading, SongRemarks } from './SongHeading';
import { TempoNudge } from './TempoNudge';
import { useGigLayout } from './useGigLayout';

/** Everything above the chart. An upright phone has its tempo controls in the dock. */
export function GigHeader({ onOpenSheet }) {
  const styles = useStyles(createStyles);
  const { isLandscape, isShort, isTablet, isUprightPhone } = useGigLayout();
  return (
    <Column style={[styles.header, isShort && styles.short]}>
      <Row gap={isUprightPhone ? 'sm' : 'md'}>
        <ExitButton diameter={isTablet ? sizes.row : sizes.touchTarget} />
        <SongHeading includesRemarks={isLandscape} />
        {!isUprightPhone && <TempoNudge />}
        <SetStatus onPress={() => onOpenSheet('songs')} />
      </Row>
      {!isLandscape && <SongRemarks />}
      <SetProgress />
    </Column>
  );
}

const createStyles = ({ gutter, isTablet }) => ({
  header: {
    gap: isTablet ? spacingScale.sm : spacingScale.xs,
    paddingHorizontal: gutter,
    paddingTop: isTablet ? spacingScale.md : spacingScale.xs,
    paddingBottom: spacingScale.xs,
  },
  short: { gap: spacingScale.xs / 2, paddingBottom: 0 },
});
