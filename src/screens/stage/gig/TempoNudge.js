import { AppText } from '../../../components/ui/AppText';
import { Column, Row } from '../../../components/ui/Stack';
import { sizes } from '../../../constants/tokens';
import { useAppearance } from '../../../contexts/AppearanceContext';
import { useGig } from './GigContext';
import { BeatDots } from './BeatDots';
import { GigIconButton } from './GigIconButton';

const DOT_SIZES = {
  phone: { width: 58, maxDiameter: 11 },
  tablet: { width: 104, maxDiameter: 18 },
};

/** Shows the beat and changes the tempo of this performance. The song's own tempo stays as it is. */
export function TempoNudge() {
  const { player, chart, tempo, isLocked, nudgeTempo } = useGig();
  const { isTablet } = useAppearance();
  const { stepCount, minStepCount, maxStepCount } = tempo;
  const diameter = isTablet ? sizes.button : sizes.touchTarget;
  if (chart.bars.length === 0) return null;
  return (
    <Row>
      <GigIconButton
        icon="remove"
        variant="raised"
        diameter={diameter}
        accessibilityLabel="Slower"
        isDisabled={isLocked || stepCount <= minStepCount}
        onPress={() => nudgeTempo(stepCount - 1)}
      />
      <Column align="center" gap="xs">
        <BeatDots
          player={player}
          chart={chart}
          speed={tempo.speed}
          {...DOT_SIZES[isTablet ? 'tablet' : 'phone']}
        />
        <AppText
          variant={isTablet ? 'bodyStrong' : 'micro'}
          color={stepCount === 0 ? 'textSecondary' : 'accentText'}
          isTabular
          allowFontScaling={false}
        >
          {Math.round(tempo.bpm)} BPM
        </AppText>
      </Column>
      <GigIconButton
        icon="add"
        variant="raised"
        diameter={diameter}
        accessibilityLabel="Faster"
        isDisabled={isLocked || stepCount >= maxStepCount}
        onPress={() => nudgeTempo(stepCount + 1)}
      />
    </Row>
  );
}
