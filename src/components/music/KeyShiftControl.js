import { View } from 'react-native';
import { MAX_TRANSPOSE } from '../../constants/music';
import { radii, sizes, spacingScale } from '../../constants/tokens';
import { useStyles } from '../../hooks/useStyles';
import { formatSignedNumber } from '../../lib/format';
import { formatAccidentals } from '../../lib/music/notes';
import { createRange } from '../../lib/numbers';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/Stack';
import { Stepper } from '../ui/Stepper';

const SHIFTS = createRange(-MAX_TRANSPOSE, MAX_TRANSPOSE);
const MAJOR_TICK_INTERVAL = 3;

function describeShift(transpose) {
  if (transpose === 0) return '0 · original key';
  return `${formatSignedNumber(transpose)} ${Math.abs(transpose) === 1 ? 'semitone' : 'semitones'}`;
}

/** Shifts the key by semitones. The marker on the scale names the resulting `soundingKey`. */
export function KeyShiftControl({ transpose, soundingKey, onChange }) {
  const styles = useStyles(createStyles);
  return (
    <Column gap="xs">
      <Stepper
        label="key"
        value={transpose}
        minimum={-MAX_TRANSPOSE}
        maximum={MAX_TRANSPOSE}
        onChange={onChange}
      >
        <Row isFlexible justify="space-between" style={styles.scale}>
          {SHIFTS.map((shift) =>
            shift === transpose ? (
              <View key={shift} style={styles.marker}>
                <AppText variant="captionStrong" color="onAccent" allowFontScaling={false}>
                  {formatAccidentals(soundingKey)}
                </AppText>
              </View>
            ) : (
              <View
                key={shift}
                style={[styles.tick, shift % MAJOR_TICK_INTERVAL === 0 && styles.majorTick]}
              />
            ),
          )}
        </Row>
      </Stepper>
      <Row justify="space-between" style={styles.legend}>
        {[
          formatSignedNumber(-MAX_TRANSPOSE),
          describeShift(transpose),
          formatSignedNumber(MAX_TRANSPOSE),
        ].map((label) => (
          <AppText key={label} variant="micro" color="textSecondary" aria-live="polite">
            {label}
          </AppText>
        ))}
      </Row>
    </Column>
  );
}

const createStyles = ({ colors }) => ({
  scale: { paddingHorizontal: spacingScale.sm },
  marker: {
    width: sizes.iconCircle,
    height: sizes.iconCircle,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accentFill,
  },
  tick: { width: 3, height: 10, borderRadius: radii.full, backgroundColor: colors.textMuted },
  majorTick: { height: 18 },
  legend: { paddingHorizontal: sizes.button },
});
