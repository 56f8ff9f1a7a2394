import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Row } from '../../components/ui/Stack';
import { ValueTile } from '../../components/ui/ValueTile';
import { radii, sizes, spacingScale } from '../../constants/tokens';
import { useStyles } from '../../hooks/useStyles';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { formatPercent } from '../../lib/format';
import { formatAccidentals } from '../../lib/music/notes';
import { SectionScrubber } from './SectionScrubber';
import { LoopButton, MuteButton, PlayButton, RestartButton, SoundButton } from './TransportButtons';

const TRAINER_TILE_PROPS = {
  valueColor: 'accentSecondaryText',
  icon: 'arrow-up',
  accessibilityHint: 'Speed trainer is on',
};

const MIN_WIDTH_FOR_ONE_ROW = 640;
const CONTROLS_WIDTH = 380;

/** The controls beneath the chart. A wide window puts the scrubber beside them. */
export function TransportDock({ studio, onOpenSheet }) {
  const styles = useStyles(createStyles);
  const { width } = useWindowDimensions();
  const { isNarrow } = useWindowLayout();
  const bottomInset = useSafeAreaInsets().bottom;
  const isOneRow = width >= MIN_WIDTH_FOR_ONE_ROW;
  return (
    <View
      style={[
        styles.dock,
        isOneRow && styles.oneRow,
        { paddingBottom: Math.max(bottomInset, spacingScale.sm) },
      ]}
    >
      <Row gap="xs" isFlexible={isOneRow}>
        <RestartButton studio={studio} variant="quiet" />
        <Column isFlexible>
          <SectionScrubber studio={studio} />
        </Column>
        <MuteButton studio={studio} />
      </Row>
      <Row gap={isNarrow ? 'xs' : 'sm'} style={isOneRow && styles.controls}>
        <PlayButton studio={studio} diameter={isNarrow ? sizes.touchTarget : sizes.row} />
        <LoopButton studio={studio} onPress={() => onOpenSheet('loop')} />
        <SoundButton studio={studio} onPress={() => onOpenSheet('sound')} />
        <Row style={styles.speedTile}>
          <ValueTile
            label={isNarrow && studio.trainer.isOn ? 'Trainer' : 'Speed'}
            value={formatPercent(studio.speed)}
            {...(studio.trainer.isOn && TRAINER_TILE_PROPS)}
            {...(isNarrow && { icon: null })}
            onPress={() => onOpenSheet('speed')}
          />
        </Row>
        <ValueTile
          label="Key"
          value={formatAccidentals(studio.chart.soundingKey)}
          onPress={() => onOpenSheet('key')}
        />
        <ValueTile label="Capo" value={studio.song.capo} onPress={() => onOpenSheet('key')} />
      </Row>
    </View>
  );
}

const createStyles = ({ colors }) => ({
  dock: {
    paddingTop: spacingScale.sm,
    paddingHorizontal: spacingScale.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: sizes.outline,
    borderBottomWidth: 0,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  oneRow: { flexDirection: 'row-reverse', alignItems: 'center', gap: spacingScale.xl },
  // "100%" and the trainer's arrow are wider than a key or a capo fret.
  speedTile: { flex: 1.4 },
  controls: { width: CONTROLS_WIDTH },
});
