import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useAppearance } from '../../contexts/AppearanceContext';

/** A ring filled clockwise to `ratio` (0-1) around its children, which must state the value as text. */
export function ProgressRing({ ratio, diameter, thickness, color = 'accentText', children }) {
  const { colors } = useAppearance();
  const center = diameter / 2;
  const radius = center - thickness / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, fill: 'none', strokeWidth: thickness };
  return (
    <View style={[styles.ring, { width: diameter, height: diameter }]}>
      <Svg aria-hidden width={diameter} height={diameter} style={StyleSheet.absoluteFill}>
        <Circle {...circleProps} stroke={colors.outline} />
        {ratio > 0 && (
          <Circle
            {...circleProps}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[ratio * circumference, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ ring: { alignItems: 'center', justifyContent: 'center' } });
