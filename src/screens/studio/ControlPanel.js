import { useNavigation } from '@react-navigation/native';
import { startTransition, useState } from 'react';
import { ScrollView } from 'react-native';
import { ClickButton } from '../../components/music/ClickButton';
import { FeaturedCard } from '../../components/ui/Card';
import { Column, Row } from '../../components/ui/Stack';
import { sizes, spacingScale } from '../../constants/tokens';
import { useSetting } from '../../hooks/useSetting';
import { useStyles } from '../../hooks/useStyles';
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

/** Every control at once, beside the chart on a wide tablet. The transport does not scroll. */
export function ControlPanel({ studio, onOpenSheet }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const [hasClick, saveHasClick] = useSetting('studioPlaysClick');
  const { song, chart, loop, saveLoop } = studio;
  // KeyControls ranks the fingerings of every capo position, so it mounts after the chart, which
  // renders on the same layout pass.
  const [showsKeyControls, setShowsKeyControls] = useState(false);
  const handleLayout = () => startTransition(() => setShowsKeyControls(true));
  return (
    <Column onLayout={handleLayout} style={styles.panel}>
      <FeaturedCard style={styles.transport}>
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
          <ClickButton isOn={hasClick} onChange={saveHasClick} />
          <SoundButton studio={studio} onPress={() => onOpenSheet('sound')} />
        </Row>
      </FeaturedCard>
      <ScrollView contentContainerStyle={styles.content}>
        <TrackRow
          song={song}
          onAlign={() => navigation.navigate('TrackAlignment', { songId: song.id })}
        />
        <SpeedControl studio={studio} />
        <LoopSteppers studio={studio} />
        <SectionLoops chart={chart} loop={loop} onChange={saveLoop} />
        <TrainerControls studio={studio} />
        {showsKeyControls && <KeyControls studio={studio} />}
      </ScrollView>
    </Column>
  );
}

const createStyles = ({ colors, gutter }) => ({
  panel: {
    width: PANEL_WIDTH,
    borderLeftWidth: sizes.outline,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  transport: {
    marginHorizontal: gutter,
    marginTop: spacingScale.md,
    marginBottom: spacingScale.sm,
    gap: spacingScale.xs,
  },
  content: { gap: spacingScale.md, paddingHorizontal: gutter, paddingBottom: gutter },
});
