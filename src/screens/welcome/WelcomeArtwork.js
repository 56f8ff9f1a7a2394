import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop, Text } from 'react-native-svg';
import { colorSchemes, coverGradients, fontFamilies, radii } from '../../constants/tokens';

// Lengths are in units of the view box. The drawing extends past it to fill any aspect ratio.
const SIDE = 360;
const CENTER = SIDE / 2;
const BLEED = 2 * SIDE;
const HOLE_RADIUS = 92;
const HALO_RADII = [250, 205, 162];
const STRING_SPACING = 24;
const STRING_WIDTHS = [1, 1.3, 1.7, 2.2, 2.7, 3.2];
const CHORD = { width: 62, height: 46, radius: 13, textSize: 23 };
const CHORDS = [
  { symbol: 'G', x: 58, stringIndex: 4 },
  { symbol: 'C', x: 139, stringIndex: 1, isCurrent: true },
  { symbol: 'Em', x: 221, stringIndex: 4 },
  { symbol: 'D', x: 302, stringIndex: 1 },
];
const MIN_HEIGHT = 150;
// Like a song's cover, the drawing is the same in both colour schemes.
const { onAccent: LIGHT, background: DARK, warning: GOLD } = colorSchemes.dark;
const [START_COLOR, END_COLOR] = coverGradients[0];

const getStringY = (index) => CENTER + (index - (STRING_WIDTHS.length - 1) / 2) * STRING_SPACING;

function ChordLabel({ symbol, x, stringIndex, isCurrent }) {
  const y = getStringY(stringIndex);
  return (
    <G>
      <Rect
        x={x - CHORD.width / 2}
        y={y - CHORD.height / 2}
        width={CHORD.width}
        height={CHORD.height}
        rx={CHORD.radius}
        fill={isCurrent ? GOLD : LIGHT}
      />
      <Text
        x={x}
        y={y + CHORD.textSize * 0.36}
        fill={DARK}
        fontFamily={fontFamilies.black}
        fontSize={CHORD.textSize}
        textAnchor="middle"
      >
        {symbol}
      </Text>
    </G>
  );
}

/** A guitar's sound hole with chords on its strings. It fills the free space of its parent. */
export function WelcomeArtwork() {
  const gradientId = useId();
  const circleProps = { cx: CENTER, cy: CENTER };
  const ringProps = { ...circleProps, fill: 'none', stroke: GOLD };
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 ${CENTER / 2} ${SIDE} ${CENTER}`}
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <LinearGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            x1={0}
            y1={0}
            x2={SIDE}
            y2={SIDE}
          >
            <Stop offset={0} stopColor={START_COLOR} />
            <Stop offset={1} stopColor={END_COLOR} />
          </LinearGradient>
        </Defs>
        <Circle {...circleProps} r={BLEED} fill={`url(#${gradientId})`} />
        {HALO_RADII.map((radius) => (
          <Circle key={radius} {...circleProps} r={radius} fill={LIGHT} fillOpacity={0.06} />
        ))}
        <Circle {...ringProps} r={HOLE_RADIUS + 28} strokeWidth={1.5} />
        <Circle {...ringProps} r={HOLE_RADIUS + 18} strokeWidth={9} strokeDasharray={[2.4, 4.8]} />
        <Circle {...ringProps} r={HOLE_RADIUS + 8} strokeWidth={1.5} />
        <Circle {...circleProps} r={HOLE_RADIUS} fill={DARK} />
        {STRING_WIDTHS.map((strokeWidth, index) => (
          <Path
            key={strokeWidth}
            d={`M${-BLEED} ${getStringY(index)}H${BLEED}`}
            stroke={LIGHT}
            strokeOpacity={0.75}
            strokeWidth={strokeWidth}
          />
        ))}
        {CHORDS.map((chord) => (
          <ChordLabel key={chord.symbol} {...chord} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, minHeight: MIN_HEIGHT, borderRadius: radii.sheet, overflow: 'hidden' },
});
