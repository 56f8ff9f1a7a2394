import { ScrollView } from 'react-native';
import { FeaturedCard } from '../../components/ui/Card';
import { Row } from '../../components/ui/Stack';
import { sizes, spacingScale } from '../../constants/tokens';
import { useStyles } from '../../hooks/useStyles';
import { KeyControls } from './controls/KeyControls';
import { LoopSteppers } from './controls/LoopSteppers';
import { SpeedControl } from './controls/SpeedControl';
import { SectionScrubber } from './SectionScrubber';
import { LoopButton, PlayButton, RestartButton } from './TransportButtons';

const PANEL_WIDTH = 384;
const PLAY_BUTTON_DIAMETER = 68;

/** Every control at once, beside the chart on a wide tablet. */
export function ControlPanel({ studio, onOpenSheet }) {
  const styles = useStyles(createStyles);
  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      <FeaturedCard>
        <SectionScrubber studio={studio} />
        <Row gap="lg" justify="center">
          <RestartButton studio={studio} />
          <PlayButton studio={studio} diameter={PLAY_BUTTON_DIAMETER} />
          <LoopButton studio={studio} onPress={() => onOpenSheet('loop')} />
        </Row>
      </FeaturedCard>
      <SpeedControl studio={studio} />
      <LoopSteppers studio={studio} />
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
