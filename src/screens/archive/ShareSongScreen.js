import { ChartView } from '../../components/music/chart/ChartView';
import { SongCover } from '../../components/music/SongCover';
import { SummaryLayout } from '../../components/SummaryLayout';
import { AppText } from '../../components/ui/AppText';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Column, Row } from '../../components/ui/Stack';
import { chartFontSizes, radii, sizes, spacingScale } from '../../constants/tokens';
import { useAppearance } from '../../contexts/AppearanceContext';
import { useAppStore } from '../../contexts/StoresContext';
import { useChart } from '../../hooks/useChart';
import { useStyles } from '../../hooks/useStyles';
import { formatChartDetails } from '../../lib/print/formatChartsHtml';
import { ShareSongButtons } from './ShareSongButtons';

/** Previews the song `route.params.songId` in the key in which it is shared and printed. */
export function ShareSongScreen({ route }) {
  const styles = useStyles(createStyles);
  const { isTablet } = useAppearance();
  const song = useAppStore('songs', ({ songsById }) => songsById.get(route.params.songId));
  const chart = useChart(song);

  const summary = (
    <Row gap="md">
      <SongCover title={song.title} size={sizes.button} />
      <Column isFlexible>
        <AppText variant="heading" numberOfLines={2}>
          {song.title}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={3}>
          {formatChartDetails(song, chart)}
        </AppText>
      </Column>
    </Row>
  );
  const renderPage = (header) => (
    <Column isFlexible gap="md" style={[styles.preview, !header && styles.sidePreview]}>
      {header}
      <Column isFlexible style={styles.page}>
        <ChartView
          chart={chart}
          fontSize={chartFontSizes[isTablet ? 1 : 0]}
          showsBarNumbers={false}
        />
      </Column>
    </Column>
  );
  return (
    <Screen>
      <ScreenHeader title="Share or print" />
      <SummaryLayout
        summary={summary}
        actions={<ShareSongButtons song={song} />}
        renderDetails={renderPage}
      />
    </Screen>
  );
}

const createStyles = ({ colors, gutter }) => ({
  preview: { paddingHorizontal: gutter, paddingTop: spacingScale.xs },
  sidePreview: { paddingBottom: gutter },
  page: {
    borderRadius: radii.card,
    borderWidth: sizes.outline,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
});
