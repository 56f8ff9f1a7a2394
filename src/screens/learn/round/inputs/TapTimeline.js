import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/ui/AppText';
import { Card } from '../../../../components/ui/Card';
import { Column } from '../../../../components/ui/Stack';
import { radii, spacingScale } from '../../../../constants/tokens';
import { useAppearance } from '../../../../contexts/AppearanceContext';

const DOT_DIAMETER = 12;

/** Plots the taps of a graded rhythm below its targets. Taps during the count-in are left out. */
export function TapTimeline({ input, outcome }) {
  const { colors } = useAppearance();
  const startMs = input.countInMs - input.cellDurationMs / 2;
  const getLeft = (timeMs) => `${(100 * (timeMs - startMs)) / (input.audio.durationMs - startMs)}%`;
  const tracks = [
    { label: 'The rhythm', timesMs: input.targetTimesMs, color: 'accentSecondaryText' },
    {
      label: 'Your taps',
      timesMs: outcome.answer.tapTimesMs.filter((timeMs) => timeMs >= startMs),
      color: outcome.isCorrect ? 'success' : 'error',
    },
  ];
  return (
    <Card>
      {tracks.map(({ label, timesMs, color }) => (
        <Column key={label} gap="sm">
          <AppText variant="overline" color={color}>{`${label} · ${timesMs.length}`}</AppText>
          <View style={[styles.track, { backgroundColor: colors.surfaceElevated }]}>
            {timesMs.map((timeMs, index) => (
              <View
                key={index}
                style={[styles.dot, { left: getLeft(timeMs), backgroundColor: colors[color] }]}
              />
            ))}
          </View>
        </Column>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { height: spacingScale.xl, justifyContent: 'center', borderRadius: radii.badge },
  dot: {
    position: 'absolute',
    width: DOT_DIAMETER,
    height: DOT_DIAMETER,
    marginLeft: -DOT_DIAMETER / 2,
    borderRadius: radii.full,
  },
});
