import { memo } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useAppearance } from '../../contexts/AppearanceContext';

// Lengths are in units of the view box.
export const HEADSTOCK_BOX = { width: 200, height: 290 };
/** The vertical centres of the three rows of pegs, from the top. */
export const PEG_ROW_YS = [60, 122, 184];
const OUTLINE_PATH =
  'M100 3C82 15 56 22 31 21Q25 21 25 28L32 190C33 214 58 222 59 250V290H141V250C142 222 167 214 168 190L175 28Q175 21 169 21C144 22 118 15 100 3Z';
const NUT = { x: 59, y: 249, width: 82, height: 6 };
const STRING_SPACING = 13;
const POST_XS = [60, 57, 55];
// From the lowest string, which winds on the bass-side peg nearest the nut.
const STRING_ROW_INDEXES = [2, 1, 0, 0, 1, 2];
const BASS_STRING_COUNT = 3;

function TuningMachine({ stringIndex, colorName }) {
  const { colors } = useAppearance();
  const rowIndex = STRING_ROW_INDEXES[stringIndex];
  const isBassSide = stringIndex < BASS_STRING_COUNT;
  const reflectX = (x) => (isBassSide ? x : HEADSTOCK_BOX.width - x);
  const [postX, y] = [reflectX(POST_XS[rowIndex]), PEG_ROW_YS[rowIndex]];
  const nutX = NUT.x + NUT.width / 2 + (stringIndex - 2.5) * STRING_SPACING;
  const color = colors[colorName];
  return (
    <G>
      <Path
        d={`M${reflectX(14)} ${y}H${reflectX(25.5 + 2.7 * rowIndex)}`}
        stroke={colors.textMuted}
        strokeWidth={6}
      />
      <Rect x={reflectX(10) - 7} y={y - 13} width={14} height={26} rx={6} fill={color} />
      <Path
        d={`M${postX} ${y}L${nutX} ${NUT.y}V${HEADSTOCK_BOX.height}`}
        fill="none"
        stroke={color}
        strokeWidth={2.8 - 0.32 * stringIndex}
      />
      <Circle cx={postX} cy={y} r={10} fill={colors.background} stroke={color} strokeWidth={2} />
      <Circle cx={postX} cy={y} r={4} fill={color} />
    </G>
  );
}

/** A three-a-side headstock with the bass strings on the left, or on the right if `isMirrored`. */
export const HeadstockDrawing = memo(function HeadstockDrawing({
  scale,
  activeIndex,
  activeColor,
  isMirrored,
}) {
  const { colors } = useAppearance();
  const { width, height } = HEADSTOCK_BOX;
  return (
    <Svg
      aria-hidden
      width={width * scale}
      height={height * scale}
      viewBox={`0 0 ${width} ${height}`}
    >
      <G transform={isMirrored ? `translate(${width} 0) scale(-1 1)` : undefined}>
        <Path
          d={OUTLINE_PATH}
          fill={colors.surfaceElevated}
          stroke={colors.outline}
          strokeWidth={1.5}
        />
        <Rect {...NUT} rx={2} fill={colors.textSecondary} />
        {STRING_ROW_INDEXES.map((_, stringIndex) => (
          <TuningMachine
            key={stringIndex}
            stringIndex={stringIndex}
            colorName={stringIndex === activeIndex ? activeColor : 'textMuted'}
          />
        ))}
      </G>
    </Svg>
  );
});
