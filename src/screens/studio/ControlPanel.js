import { useNavigation } from '@react-navigation/native';
import { ScrollView } from 'react-native';
import { FeaturedCard } from '../../components/ui/Card';
import { Column, Row } from '../../components/ui/Stack';
import { sizes, spacingScale } from '../../constants/tokens';
import { useStyles } from '../../hooks/useStyles';
import { ClickButton } from './ClickButton';
import { KeyControls } from './controls/KeyControls';
import { LoopSteppers } from './controls/LoopSteppers';
import { SectionLoops } from './controls/SectionLoops';
import { SpeedControl } from './controls/SpeedControl';
import { TrackRow } from './controls/TrackRow';
import { TrainerControls } from './controls/TrainerControls';
import { SectionScrubber } from './SectionScrubber';
import { LoopButton, MuteButton, PlayButton, RestartButton, SoundButton } from './TransportButtons';

const PANEL_WIDTH = 384;
const PLAY_BUTTON_DIAMETER = 68;

/** Every control at once, beside the chart on a wide tablet. */
export function ControlPanel({ studio, onOpenSheet }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { song, chart, loop, saveLoop } = studio;
  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      <FeaturedCard>
        <Row gap="xs">
          <Column isFlexible>
            <SectionScrubber studio={studio} />
          </Column>
          <MuteButton studio={studio} />
        </Row>
        <Row justify="space-between">
          <RestartButton studio={studio} />
          <LoopButton studio={studio} onPress={() => onOpenSheet('loop')} />
          <PlayButton studio={studio} diameter={PLAY_BUTTON_DIAMETER} />
          <ClickButton />
          <SoundButton studio={studio} onPress={() => onOpenSheet('sound')} />
        </Row>
      </FeaturedCard>
      <TrackRow
        song={song}
        onAlign={() => navigation.navigate('TrackAlignment', { songId: song.id })}
      />
      <SpeedControl studio={studio} />
      <LoopSteppers studio={studio} />
      <SectionLoops chart={chart} loop={loop} onChange={saveLoop} />
      <TrainerControls studio={studio} />
      <KeyControls studio={studio} />
    </ScrollView>
  );
}

const createStyles = ({ colors, gutter }) => ({
  panel: {
    width: PANEL_WIDTH,
    flexGrow: 0,
    borderLeftWidth: sizes.outline,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  content: { gap: spacingScale.md, padding: gutter },
});
