import { memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Line, Text as SvgText } from 'react-native-svg';
import { fontFamilies, radii, textStyles } from '../../constants/tokens';
import { useAppearance } from '../../contexts/AppearanceContext';
import { formatSignedNumber } from '../../lib/format';
import { clampNumber, createRange } from '../../lib/numbers';
import { IN_TUNE_CENTS } from '../../lib/tuner/readings';

// Lengths are in units of the view box.
const VIEW_BOX = { width: 340, height: 128 };
const RADIUS = 194;
const CENTER = { x: VIEW_BOX.width / 2, y: RADIUS + 12 };
const TICK_LENGTHS = { minor: 14, major: 23 };
const NEEDLE = { width: 5, length: 56 };
const LABEL_RADIUS = RADIUS - 42;
const MAX_CENTS = 50;
const CENTS_PER_TICK = 2;
const MAJOR_TICK_CENTS = 10;
const DEGREES_PER_CENT = 1.1;
const NEEDLE_DURATION_MS = 120;
const TICK_CENTS = createRange(-MAX_CENTS / CENTS_PER_TICK, MAX_CENTS / CENTS_PER_TICK).map(
  (index) => index * CENTS_PER_TICK,
);

function getPoint(cents, radius) {
  const radians = (cents * DEGREES_PER_CENT * Math.PI) / 180;
  return { x: CENTER.x + radius * Math.sin(radians), y: CENTER.y - radius * Math.cos(radians) };
}

const GaugeScale = memo(function GaugeScale() {
  const { colors } = useAppearance();
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}>
      {TICK_CENTS.map((cents) => {
        const isMajor = cents % MAJOR_TICK_CENTS === 0;
        const isInTune = Math.abs(cents) <= IN_TUNE_CENTS;
        const outer = getPoint(cents, RADIUS);
        const inner = getPoint(cents, RADIUS - TICK_LENGTHS[isMajor ? 'major' : 'minor']);
        return (
          <Line
            key={cents}
            x1={outer.x}
            y1={outer.y}
            x2={inner.x}
            y2={inner.y}
            stroke={isInTune ? colors.success : colors.textMuted}
            strokeOpacity={isInTune || isMajor ? 1 : 0.5}
            strokeWidth={2.4}
            strokeLinecap="round"
          />
        );
      })}
      {[-MAX_CENTS, MAX_CENTS].map((cents) => (
        <SvgText
          key={cents}
          {...getPoint(cents, LABEL_RADIUS)}
          fill={colors.textMuted}
          fontFamily={fontFamilies.semiBold}
          fontSize={textStyles.micro.fontSize}
          textAnchor="middle"
        >
          {formatSignedNumber(cents)}
        </SvgText>
      ))}
    </Svg>
  );
});

/** An arc from -50 to +50 cents. The needle is hidden while `cents` is undefined. */
export function TunerGauge({ width, cents, color }) {
  const { colors } = useAppearance();
  const scale = width / VIEW_BOX.width;
  const degrees = useSharedValue(0);
  useEffect(() => {
    const targetDegrees = clampNumber(cents ?? 0, -MAX_CENTS, MAX_CENTS) * DEGREES_PER_CENT;
    degrees.set(withTiming(targetDegrees, { duration: NEEDLE_DURATION_MS }));
  }, [cents, degrees]);
  // The needle is moved to the arc's centre, rotated, and moved back out.
  const pivotOffset = (CENTER.y - NEEDLE.length / 2) * scale;
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: pivotOffset },
      { rotate: `${degrees.get()}deg` },
      { translateY: -pivotOffset },
    ],
  }));
  const needleStyle = {
    left: (width - NEEDLE.width) / 2,
    height: NEEDLE.length * scale,
    backgroundColor: cents === undefined ? colors.transparent : colors[color],
  };
  return (
    <View aria-hidden style={{ width, height: VIEW_BOX.height * scale }}>
      <GaugeScale />
      <Animated.View style={[styles.needle, needleStyle, rotationStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  needle: { position: 'absolute', top: 0, width: NEEDLE.width, borderRadius: radii.full },
});
