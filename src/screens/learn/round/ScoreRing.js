import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '../../../components/ui/AppText';
import { ProgressRing } from '../../../components/ui/ProgressRing';
import { spacingScale } from '../../../constants/tokens';
import { useAppearance } from '../../../contexts/AppearanceContext';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';

const REGULAR_RING = { diameter: 204, thickness: 12, scoreVariant: 'hero' };
const SHORT_RING = { diameter: 128, thickness: 8, scoreVariant: 'display' };
const FRAME = { width: 320, height: 196 };
const PICK_PATH = 'M0 9C-4 6-8-1-8-5C-8-10 8-10 8-5C8-1 4 6 0 9Z';
const PICKS = [
  { color: 'success', transform: 'translate(66 14) rotate(-15)' },
  { color: 'accent', transform: 'translate(26 48) rotate(30) scale(0.7)' },
  { color: 'warning', transform: 'translate(50 116) rotate(80)' },
  { color: 'violet', transform: 'translate(22 168) rotate(50) scale(0.75)' },
  { color: 'warning', transform: 'translate(262 22) rotate(20) scale(0.7)' },
  { color: 'violet', transform: 'translate(294 76) rotate(-40)' },
  { color: 'accent', transform: 'translate(270 138) rotate(10) scale(0.7)' },
  { color: 'success', transform: 'translate(296 178) rotate(60)' },
];

export function ScoreRing({ score, label, isSuccess }) {
  const { colors } = useAppearance();
  const { diameter, thickness, scoreVariant } = useIsShortWindow() ? SHORT_RING : REGULAR_RING;
  const color = isSuccess ? 'success' : 'warning';
  return (
    <View style={styles.frame}>
      {isSuccess && (
        <Animated.View entering={ZoomIn} style={StyleSheet.absoluteFill}>
          <Svg
            aria-hidden
            width="100%"
            height="100%"
            viewBox={`0 0 ${FRAME.width} ${FRAME.height}`}
          >
            {PICKS.map((pick) => (
              <Path
                key={pick.transform}
                d={PICK_PATH}
                fill={colors[pick.color]}
                transform={pick.transform}
              />
            ))}
          </Svg>
        </Animated.View>
      )}
      <ProgressRing ratio={score / 100} diameter={diameter} thickness={thickness} color={color}>
        <AppText
          testID="score"
          variant={scoreVariant}
          maxFontSizeMultiplier={1}
        >{`${score}%`}</AppText>
        <AppText variant="overline" color={color} maxFontSizeMultiplier={1.2}>
          {label}
        </AppText>
      </ProgressRing>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', paddingVertical: spacingScale.xs },
});
