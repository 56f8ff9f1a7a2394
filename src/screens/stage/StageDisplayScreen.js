import { useWindowDimensions, View } from 'react-native';
import { ChartViewport } from '../../components/music/chart/ChartViewport';
import { Teleprompter } from '../../components/music/chart/Teleprompter';
import { StageSettings } from '../../components/music/StageSettings';
import { Screen, ScreenBody } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SplitPanes } from '../../components/ui/SplitPanes';
import { FLEXIBLE } from '../../components/ui/Stack';
import { radii, sizes } from '../../constants/tokens';
import { StageAppearanceProvider } from '../../contexts/AppearanceContext';
import { useChart } from '../../hooks/useChart';
import { useChordFormatter } from '../../hooks/useChordFormatter';
import { usePlayer } from '../../hooks/usePlayer';
import { useStageFontSize } from '../../hooks/useStageFontSize';
import { useStyles } from '../../hooks/useStyles';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { BLANK_DRAFT } from '../../lib/library/songs';

const PREVIEW_HEIGHT_RATIO = 0.34;
const PREVIEW_SONG = {
  ...BLANK_DRAFT,
  originalKey: 'G',
  chordPro:
    '[G]Amazing [G7]grace, how [C]sweet the [G]sound\nThat [G]saved a [Em]wretch like [D]me\nI [G]once was [G7]lost, but [C]now am [G]found',
};

function StagePreview({ isFlexible }) {
  const styles = useStyles(createStyles);
  const height = useWindowDimensions().height * PREVIEW_HEIGHT_RATIO;
  const [fontSize] = useStageFontSize();
  const chart = useChart(PREVIEW_SONG);
  const formatChord = useChordFormatter(PREVIEW_SONG, chart);
  const player = usePlayer({ chart, speed: 1 });
  return (
    <View
      accessible
      role="img"
      aria-label="Preview of the stage display"
      style={[styles.preview, isFlexible ? FLEXIBLE : { height }]}
    >
      <ChartViewport
        screenRatio={0}
        renderContent={(viewport) => (
          <Teleprompter
            chart={chart}
            player={player}
            speed={1}
            fontSize={fontSize}
            formatChord={formatChord}
            isLocked
            {...viewport}
          />
        )}
      />
    </View>
  );
}

export function StageDisplayScreen({ navigation }) {
  const { isSplit } = useWindowLayout();
  const preview = (
    <StageAppearanceProvider>
      <StagePreview isFlexible={isSplit} />
    </StageAppearanceProvider>
  );
  return (
    <Screen>
      <ScreenHeader title="Stage display" subtitle="Check it from where you will stand" />
      <SplitPanes
        secondPane={isSplit && <ScreenBody isWide>{preview}</ScreenBody>}
        isSecondPaneWide
      >
        <ScreenBody>
          {!isSplit && preview}
          <StageSettings onOpenPedals={() => navigation.navigate('Pedals')} />
        </ScreenBody>
      </SplitPanes>
    </Screen>
  );
}

const createStyles = ({ colors }) => ({
  preview: {
    borderRadius: radii.card,
    borderWidth: sizes.outline,
    borderColor: colors.outline,
    backgroundColor: colors.background,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
