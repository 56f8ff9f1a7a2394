import { useState } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { AppText } from '../../components/ui/AppText';
import { FeaturedCard } from '../../components/ui/Card';
import { Column } from '../../components/ui/Stack';
import { Stepper } from '../../components/ui/Stepper';
import { Touchable } from '../../components/ui/Touchable';
import { DEFAULT_BPM, MAX_BPM, MIN_BPM } from '../../constants/music';
import { alphaSuffixes, durationsMs, radii, spacingScale } from '../../constants/tokens';
import { useServices } from '../../contexts/ServicesContext';
import { useStyles } from '../../hooks/useStyles';
import { appendTap, getTappedBpm, roundBpm } from '../../lib/music/tempo';
import { clampNumber } from '../../lib/numbers';
import { isTappingSteady } from '../../lib/timing/tapSteadiness';

const CIRCLE_DIAMETER = 116;
const PULSE_SCALE = 1.07;

function getHint(bpm, tapTimesMs) {
  if (isTappingSteady(tapTimesMs))
    return { color: 'success', text: `Steady over your last ${tapTimesMs.length} taps` };
  if (tapTimesMs.length > 0) return { color: 'textSecondary', text: 'Keep tapping…' };
  if (bpm === null)
    return { color: 'warning', text: `No tempo yet, so it plays at ${DEFAULT_BPM}` };
  return { color: 'textSecondary', text: 'Four taps or more set the tempo' };
}

/** Sets `bpm`, which is null if the song has none, by tapping or in steps of one. */
export function TempoCard({ bpm, onChange }) {
  const styles = useStyles(createStyles);
  const { clock } = useServices();
  const [tapTimesMs, setTapTimesMs] = useState([]);
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const shownBpm = bpm ?? DEFAULT_BPM;
  const hint = getHint(bpm, tapTimesMs);

  function handleTap() {
    const nextTimesMs = appendTap(tapTimesMs, clock.getMonotonicMs());
    setTapTimesMs(nextTimesMs);
    scale.set(
      withSequence(
        withTiming(PULSE_SCALE, { duration: 0 }),
        withTiming(1, { duration: durationsMs.enter }),
      ),
    );
    const tappedBpm = getTappedBpm(nextTimesMs);
    if (tappedBpm !== null) onChange(tappedBpm);
  }

  function handleStep(nextBpm) {
    setTapTimesMs([]);
    onChange(roundBpm(clampNumber(nextBpm, MIN_BPM, MAX_BPM)));
  }

  return (
    <FeaturedCard>
      <Stepper
        label="tempo"
        value={shownBpm}
        minimum={MIN_BPM}
        maximum={MAX_BPM}
        onChange={handleStep}
        style={styles.stepper}
      >
        <Touchable
          accessibilityLabel={`Tap tempo, ${shownBpm} BPM`}
          haptic="impact"
          onPress={handleTap}
        >
          <Animated.View style={[styles.ring, pulseStyle]}>
            <View style={styles.ring}>
              <Column align="center" style={styles.circle}>
                <AppText
                  variant={Number.isInteger(shownBpm) ? 'hero' : 'largeTitle'}
                  color="onAccent"
                  allowFontScaling={false}
                >
                  {shownBpm}
                </AppText>
                <AppText variant="overline" color="onAccent" allowFontScaling={false}>
                  BPM
                </AppText>
              </Column>
            </View>
          </Animated.View>
        </Touchable>
      </Stepper>
      <Column>
        <AppText variant="bodyStrong" align="center">
          Tap the circle on every beat
        </AppText>
        <AppText variant="caption" color={hint.color} align="center">
          {hint.text}
        </AppText>
      </Column>
    </FeaturedCard>
  );
}

const createStyles = ({ colors }) => ({
  stepper: { justifyContent: 'space-around', gap: 0 },
  ring: {
    padding: spacingScale.sm,
    borderRadius: radii.full,
    backgroundColor: colors.accent + alphaSuffixes.tint,
  },
  circle: {
    width: CIRCLE_DIAMETER,
    height: CIRCLE_DIAMETER,
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accentFill,
  },
});
