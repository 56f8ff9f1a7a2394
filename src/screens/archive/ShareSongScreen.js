import { useWindowDimensions } from 'react-native';
import { ChartView } from '../../components/music/chart/ChartView';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Divider } from '../../components/ui/Card';
import { Screen, ScreenFooter } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Column, FLEXIBLE, Row } from '../../components/ui/Stack';
import { chartFontSizes, radii, sizes, spacingScale } from '../../constants/tokens';
import { useAppearance } from '../../contexts/AppearanceContext';
import { useAppStore, useStoreActions } from '../../contexts/StoresContext';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useChart } from '../../hooks/useChart';
import { useStyles } from '../../hooks/useStyles';
import { formatChartDetails } from '../../lib/print/formatChartsHtml';

const MIN_HEIGHT_FOR_STACKED_BUTTONS = 480;

function ShareButtons({ song }) {
  const actions = useStoreActions('songSharing');
  const [shareSongFile, isSharingFile] = useBusyAction(() => actions.shareSongFile(song));
  const [sharePdf, isSharingPdf] = useBusyAction(() => actions.shareSongPdf(song));
  const [printSong, isPrinting] = useBusyAction(() => actions.printSong(song));
  const isStacked = useWindowDimensions().height >= MIN_HEIGHT_FOR_STACKED_BUTTONS;
  const fileButton = (
    <Button
      label="Share ChordPro file"
      icon="share-outline"
      isBusy={isSharingFile}
      onPress={shareSongFile}
    />
  );
  return (
    <ScreenFooter>
      <Row gap="sm">
        <Button
          label="Print"
          icon="print-outline"
          variant="raised"
          isBusy={isPrinting}
          onPress={printSong}
          style={FLEXIBLE}
        />
        <Button
          label="Save PDF"
          icon="document-outline"
          variant="raised"
          isBusy={isSharingPdf}
          onPress={sharePdf}
          style={FLEXIBLE}
        />
        {!isStacked && fileButton}
      </Row>
      {isStacked && fileButton}
    </ScreenFooter>
  );
}

/** Previews the song `route.params.songId` in the key in which it is shared and printed. */
export function ShareSongScreen({ route }) {
  const styles = useStyles(createStyles);
  const { isTablet } = useAppearance();
  const song = useAppStore('songs', ({ songsById }) => songsById.get(route.params.songId));
  const chart = useChart(song);
  return (
    <Screen>
      <ScreenHeader title="Share or print" />
      <Column isFlexible style={styles.column}>
        <Column isFlexible style={styles.page}>
          <Column gap="xs" style={styles.heading}>
            <AppText variant="title" numberOfLines={2}>
              {song.title}
            </AppText>
            <AppText variant="caption" color="textSecondary" numberOfLines={2}>
              {formatChartDetails(song, chart)}
            </AppText>
          </Column>
          <Divider />
          <ChartView
            chart={chart}
            fontSize={chartFontSizes[isTablet ? 1 : 0]}
            showsBarNumbers={false}
          />
        </Column>
      </Column>
      <ShareButtons song={song} />
    </Screen>
  );
}

const createStyles = ({ colors, gutter }) => ({
  column: {
    width: '100%',
    maxWidth: sizes.contentWidth + 2 * gutter,
    alignSelf: 'center',
    paddingHorizontal: gutter,
  },
  page: {
    borderRadius: radii.card,
    borderWidth: sizes.outline,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  heading: { paddingHorizontal: spacingScale.lg, paddingVertical: spacingScale.md },
});
