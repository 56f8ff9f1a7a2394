import { memo, useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { colorSchemes, coverGradients } from '../../constants/tokens';
import { getCoverDesign } from '../../lib/library/covers';

const LIGHT = colorSchemes.dark.onAccent;
const CORNER_RATIO = 0.22;

// Drawn in a 100 by 100 view box. `shade` is the darker colour of the cover's gradient.
const MOTIFS = {
  rings: () => (
    <G fill={LIGHT} fillOpacity={0.13}>
      {[66, 50, 34, 18].map((radius) => (
        <Circle key={radius} cx={70} cy={72} r={radius} />
      ))}
    </G>
  ),
  sunset: (shade) => (
    <>
      <Circle cx={50} cy={62} r={38} fill={LIGHT} fillOpacity={0.15} />
      <Circle cx={50} cy={62} r={24} fill={LIGHT} fillOpacity={0.75} />
      <Rect y={62} width={100} height={38} fill={shade} />
      <Path
        d="M28 73h44M37 84h26"
        stroke={LIGHT}
        strokeOpacity={0.45}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </>
  ),
  petals: () => (
    <G fill={LIGHT} fillOpacity={0.2}>
      <Circle cx={50} cy={31} r={22} />
      <Circle cx={69} cy={50} r={22} />
      <Circle cx={50} cy={69} r={22} />
      <Circle cx={31} cy={50} r={22} />
    </G>
  ),
  peaks: (shade) => (
    <>
      <Circle cx={73} cy={27} r={10} fill={LIGHT} fillOpacity={0.8} />
      <Path d="M-8 100 36 38 82 100z" fill={LIGHT} fillOpacity={0.3} />
      <Path d="M30 100 69 54 110 100z" fill={shade} fillOpacity={0.85} />
    </>
  ),
  moon: (shade) => (
    <>
      <Path d="M60 18a23 23 0 1 0 21 32 19 19 0 0 1-21-32z" fill={LIGHT} fillOpacity={0.8} />
      <Path d="M0 76q25-14 50-2t50-4v30H0z" fill={shade} fillOpacity={0.8} />
    </>
  ),
  waves: () => (
    <G fill={LIGHT} fillOpacity={0.14}>
      {[34, 52, 70].map((y) => (
        <Path key={y} d={`M0 ${y}q25-16 50 0t50 0V100H0z`} />
      ))}
    </G>
  ),
  strings: (shade) => (
    <>
      <Circle cx={50} cy={52} r={36} fill={LIGHT} fillOpacity={0.16} />
      <Circle cx={50} cy={52} r={28} fill={shade} />
      <Path
        d="M30 0v100M38 0v100M46 0v100M54 0v100M62 0v100M70 0v100"
        stroke={LIGHT}
        strokeOpacity={0.6}
        strokeWidth={1.6}
      />
    </>
  ),
};

/** The artwork of a song, determined by `title` unless `design` is given (see getCoverDesign). */
export const SongCover = memo(function SongCover({ title, size, design = getCoverDesign(title) }) {
  const [startColor, endColor] = coverGradients[design.gradientIndex];
  const gradientId = useId();
  return (
    <View
      aria-hidden
      style={{ width: size, height: size, borderRadius: size * CORNER_RATIO, overflow: 'hidden' }}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={1}>
            <Stop offset={0} stopColor={startColor} />
            <Stop offset={1} stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
        {MOTIFS[design.motif](endColor)}
      </Svg>
    </View>
  );
});
