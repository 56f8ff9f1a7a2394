import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { ChartView } from '../../components/music/chart/ChartView';
import { EmptyView } from '../../components/ui/EmptyView';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Column, Row } from '../../components/ui/Stack';
import { useAppearance } from '../../contexts/AppearanceContext';
import { useAppStore } from '../../contexts/StoresContext';
import { useChartFontSize } from '../../hooks/useChartFontSize';
import { useChordFormatter } from '../../hooks/useChordFormatter';
import { useClearEarlierToast } from '../../hooks/useClearEarlierToast';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useSetting } from '../../hooks/useSetting';
import { ControlPanel } from './ControlPanel';
import { CountInOverlay } from './CountInOverlay';
import { FingeringStrip } from './FingeringStrip';
import { StudioSheets } from './sheets/StudioSheets';
import { StudioHeader } from './StudioHeader';
import { StudioNotice } from './StudioNotice';
import { TransportDock } from './TransportDock';
import { useStudio } from './useStudio';

const MIN_WIDTH_FOR_PANEL = 900;
// Below this height the strip would leave the chart less than 60% of the screen.
const MIN_HEIGHT_FOR_STRIP = 720;

export function StudioScreen({ route }) {
  useClearEarlierToast();
  const song = useAppStore('songs', ({ songsById }) => songsById.get(route.params.songId));
  if (song && !song.deleted) return <Studio key={song.id} song={song} />;
  return (
    <Screen>
      <ScreenHeader />
      <EmptyView
        icon="trash-outline"
        title="This song was deleted"
        message="Go back to the library to choose another one."
      />
    </Screen>
  );
}

function StudioChart({ studio, onEdit }) {
  const [fontSize] = useChartFontSize();
  const { song, chart, player, loop, handlePressCell, handlePressSection } = studio;
  const formatChord = useChordFormatter(song, chart);
  if (chart.lines.length > 0)
    return (
      <Column isFlexible>
        <ChartView
          formatChord={formatChord}
          chart={chart}
          player={player}
          loop={loop}
          fontSize={fontSize}
          onPressCell={handlePressCell}
          onPressSection={handlePressSection}
        />
        <CountInOverlay player={player} />
      </Column>
    );
  return (
    <EmptyView
      icon="musical-notes-outline"
      title="This chart is empty"
      message="Add lyrics and chords, and they will scroll in time."
      action={{ label: 'Write the chart', onPress: onEdit }}
    />
  );
}

function Studio({ song }) {
  const navigation = useNavigation();
  const studio = useStudio(song);
  const { isTablet } = useAppearance();
  const { width, height } = useWindowDimensions();
  const [showsFingerings] = useSetting('showsFingerings');
  // `name` selects a sheet of StudioSheets; `symbol` is the chord of the "chord" sheet.
  const [sheet, setSheet] = useState({ name: null });
  useKeepAwake(studio.isPlaying);

  const hasPanel = isTablet && width >= MIN_WIDTH_FOR_PANEL;
  const openSheet = (name, symbol) => setSheet({ name, symbol });
  const openChordSheet = useCallback((symbol) => setSheet({ name: 'chord', symbol }), []);
  const openEditor = () => navigation.navigate('SongEditor', { songId: song.id });
  const strip = showsFingerings && height >= MIN_HEIGHT_FOR_STRIP && (
    <FingeringStrip chart={studio.chart} player={studio.player} onPressChord={openChordSheet} />
  );

  return (
    <Screen hasBottomBar={!hasPanel}>
      <Row isFlexible align="stretch">
        <Column isFlexible>
          <StudioHeader studio={studio} onEdit={openEditor} onOpenSheet={openSheet} />
          {!isTablet && strip}
          <StudioChart studio={studio} onEdit={openEditor} />
          <StudioNotice studio={studio} onOpenSheet={openSheet} />
          {isTablet && strip}
          {!hasPanel && <TransportDock studio={studio} onOpenSheet={openSheet} />}
        </Column>
        {hasPanel && <ControlPanel studio={studio} onOpenSheet={openSheet} />}
      </Row>
      <StudioSheets
        studio={studio}
        sheet={sheet}
        onEdit={openEditor}
        onOpenSheet={openSheet}
        onClose={() => setSheet({ ...sheet, name: null })}
      />
    </Screen>
  );
}
