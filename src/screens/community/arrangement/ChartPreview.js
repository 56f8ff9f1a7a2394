import { ScrollView } from 'react-native';
import { ChartView } from '../../../components/music/chart/ChartView';
import { KeySummary } from '../../../components/music/KeySummary';
import { AppText } from '../../../components/ui/AppText';
import { ErrorView } from '../../../components/ui/EmptyView';
import { ScreenBody, ScreenFooter } from '../../../components/ui/Screen';
import { SplitPanes } from '../../../components/ui/SplitPanes';
import { Column } from '../../../components/ui/Stack';
import { defaultChartFontSizes, sizes, spacingScale } from '../../../constants/tokens';
import { useAppearance } from '../../../contexts/AppearanceContext';
import { useStyles } from '../../../hooks/useStyles';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { formatCount, joinDetails } from '../../../lib/format';
import { ChordShapes } from './ChordShapes';

const TABLET_FONT_SIZE = 22;

// The user's chord notation is not applied: it can hide the chords that a share would upload.
function Chart({ chart, fields }) {
  const styles = useStyles(createStyles);
  const { isTablet } = useAppearance();
  return (
    <>
      <AppText variant="caption" color="textSecondary" align="center" style={styles.summary}>
        <KeySummary chart={chart} capo={fields.capo} />
        {fields.capo > 0 ? '\n' : ' · '}
        {joinDetails(
          fields.timeSig,
          fields.bpm && `${fields.bpm} BPM`,
          formatCount(chart.bars.length, 'bar'),
        )}
      </AppText>
      <ChartView
        chart={chart}
        fontSize={isTablet ? TABLET_FONT_SIZE : defaultChartFontSizes.phone}
      />
    </>
  );
}

/**
 * The `chart` of an arrangement's `fields`, or `error` under `errorTitle`, between `details` and
 * `actions`. A wide window moves those two to a side panel.
 */
export function ChartPreview({ chart, fields, error, errorTitle, details, actions }) {
  const styles = useStyles(createStyles);
  const { isSplit, isLandscape } = useWindowLayout();
  const content = error ? (
    <ScrollView contentContainerStyle={styles.error}>
      <ErrorView title={errorTitle} message={error.message} />
    </ScrollView>
  ) : (
    <Chart chart={chart} fields={fields} />
  );

  if (isSplit) {
    return (
      <SplitPanes isSecondPaneWide={isLandscape} secondPane={content}>
        <ScreenBody>
          {details}
          {actions}
          {chart && <ChordShapes chart={chart} />}
        </ScreenBody>
      </SplitPanes>
    );
  }
  return (
    <>
      <Column gap="sm" style={styles.details}>
        {details}
      </Column>
      <Column isFlexible style={styles.band}>
        {content}
      </Column>
      <ScreenFooter>{actions}</ScreenFooter>
    </>
  );
}

const createStyles = ({ colors, gutter }) => ({
  details: { paddingHorizontal: gutter, paddingBottom: spacingScale.md },
  summary: { paddingHorizontal: gutter, paddingVertical: spacingScale.sm },
  error: { flexGrow: 1 },
  band: {
    borderTopWidth: sizes.outline,
    borderBottomWidth: sizes.outline,
    borderColor: colors.outline,
  },
});
