import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useAppearance } from '../../../contexts/AppearanceContext';
import { STRING_NUMBERS } from '../../../lib/learning/fretboard';
import { NECK_HEIGHT, STRING_SPACING } from './fretboardLayout';

const INLAY_RADIUS = 6;
const NUT_WIDTH = 6;
const FRET_WIRE_WIDTH = 2;
// Vertical positions of a fret's inlays, in string spacings from the top edge.
const INLAY_ROWS = { 3: [3], 5: [3], 7: [3], 9: [3], 12: [2, 4] };

const getStringThickness = (string) => 0.7 + 0.4 * string;

/** The board, frets, inlays and strings. `frets` is in display order. */
export const NeckDrawing = memo(function NeckDrawing({
  frets,
  fretWidth,
  highlightedString,
  isMirrored,
}) {
  const { colors } = useAppearance();
  const width = frets.length * fretWidth;
  const wirePath = frets
    .slice(1)
    .map((_, index) => `M${(index + 1) * fretWidth} 0v${NECK_HEIGHT}`)
    .join('');

  function renderString(string) {
    const isHighlighted = string === highlightedString;
    const top = (string - 1) * STRING_SPACING;
    return (
      <G key={string}>
        {isHighlighted && (
          <Rect
            y={top}
            width={width}
            height={STRING_SPACING}
            fill={colors.accent}
            fillOpacity={0.16}
          />
        )}
        <Path
          d={`M0 ${top + STRING_SPACING / 2}h${width}`}
          stroke={isHighlighted ? colors.accentText : colors.textMuted}
          strokeWidth={getStringThickness(string)}
        />
      </G>
    );
  }

  return (
    <Svg aria-hidden width={width} height={NECK_HEIGHT} style={StyleSheet.absoluteFill}>
      <Rect width={width} height={NECK_HEIGHT} rx={NUT_WIDTH} fill={colors.surfaceElevated} />
      <Path
        d={wirePath}
        stroke={colors.textMuted}
        strokeOpacity={0.5}
        strokeWidth={FRET_WIRE_WIDTH}
      />
      {frets.flatMap((fret, index) =>
        (INLAY_ROWS[fret] ?? []).map((row) => (
          <Circle
            key={`${fret}-${row}`}
            cx={(index + 0.5) * fretWidth}
            cy={row * STRING_SPACING}
            r={INLAY_RADIUS}
            fill={colors.textMuted}
            fillOpacity={0.45}
          />
        )),
      )}
      {STRING_NUMBERS.map(renderString)}

      <Rect
        x={isMirrored ? width - NUT_WIDTH : 0}
        width={NUT_WIDTH}
        height={NECK_HEIGHT}
        rx={2}
        fill={colors.text}
        fillOpacity={0.9}
      />
    </Svg>
  );
});
