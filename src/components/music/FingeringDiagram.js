import { memo } from 'react';
import Svg, { Circle, G, Path, Rect, Text as SvgText } from 'react-native-svg';
import { fontFamilies } from '../../constants/tokens';
import { useAppearance } from '../../contexts/AppearanceContext';
import { createRange } from '../../lib/numbers';

// Lengths are in units of the view box.
const VIEW_BOX = { width: 100, height: 100 };
const GRID = { left: 17, top: 15, width: 70, height: 82 };
const STRING_COUNT = 6;
const MIN_FRET_COUNT = 4;
const DOT_RADIUS = 6.5;
const MARKER_RADIUS = 3.2;
const MARKER_Y = 6;
const FINGER_LABEL_SIZE = 9;
const FRET_LABEL_SIZE = 13;
const MIN_WIDTH_FOR_FINGERS = 80;

/** A chord box with the low E on the left, or on the right if `isMirrored`. See getFingerings. */
export const FingeringDiagram = memo(function FingeringDiagram({
  fingering,
  width,
  isHighlighted = false,
  isMirrored = false,
}) {
  const { colors } = useAppearance();
  const { frets, fingers, baseFret, barres } = fingering;
  const fretCount = Math.max(MIN_FRET_COUNT, ...frets);
  const getX = (stringIndex) =>
    GRID.left +
    (GRID.width / (STRING_COUNT - 1)) * (isMirrored ? STRING_COUNT - 1 - stringIndex : stringIndex);
  const getY = (fret) => GRID.top + (GRID.height / fretCount) * fret;
  const dotColor = isHighlighted ? colors.accentText : colors.text;
  const gridPath = [
    ...frets.map((_, stringIndex) => `M${getX(stringIndex)} ${GRID.top}v${GRID.height}`),
    ...createRange(0, fretCount).map((fret) => `M${GRID.left} ${getY(fret)}h${GRID.width}`),
  ].join('');

  function renderStop(fret, firstString, lastString) {
    const [left, right] = [getX(firstString), getX(lastString)].sort((a, b) => a - b);
    const y = getY(fret - 0.5);
    return (
      <G key={`${fret}-${firstString}`}>
        <Rect
          x={left - DOT_RADIUS}
          y={y - DOT_RADIUS}
          width={right - left + 2 * DOT_RADIUS}
          height={2 * DOT_RADIUS}
          rx={DOT_RADIUS}
          fill={dotColor}
        />
        {width >= MIN_WIDTH_FOR_FINGERS && fingers[firstString] > 0 && (
          <SvgText
            x={(left + right) / 2}
            y={y + FINGER_LABEL_SIZE / 3}
            fill={colors.background}
            fontFamily={fontFamilies.extraBold}
            fontSize={FINGER_LABEL_SIZE}
            textAnchor="middle"
          >
            {fingers[firstString]}
          </SvgText>
        )}
      </G>
    );
  }

  function renderUnfrettedString(fret, stringIndex) {
    const x = getX(stringIndex);
    if (fret === 0) return <Circle key={stringIndex} cx={x} cy={MARKER_Y} r={MARKER_RADIUS} />;
    const size = 2 * MARKER_RADIUS;
    return (
      <Path
        key={stringIndex}
        d={`M${x - MARKER_RADIUS} ${MARKER_Y - MARKER_RADIUS}l${size} ${size}m0 ${-size}l${-size} ${size}`}
      />
    );
  }

  return (
    <Svg
      aria-hidden
      width={width}
      height={width}
      viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
    >
      <Path d={gridPath} stroke={colors.textMuted} strokeOpacity={0.7} strokeWidth={1.1} />
      {baseFret === 1 ? (
        <Path
          d={`M${GRID.left - 0.5} ${GRID.top}h${GRID.width + 1}`}
          stroke={colors.textSecondary}
          strokeWidth={3}
        />
      ) : (
        <SvgText
          x={0}
          y={GRID.top + 2}
          fill={colors.text}
          fontFamily={fontFamilies.bold}
          fontSize={FRET_LABEL_SIZE}
        >
          {baseFret}
        </SvgText>
      )}
      <G fill="none" stroke={colors.textSecondary} strokeWidth={1.4}>
        {frets.map((fret, stringIndex) =>
          fret > 0 ? null : renderUnfrettedString(fret, stringIndex),
        )}
      </G>
      {barres.map((fret) => renderStop(fret, frets.indexOf(fret), frets.lastIndexOf(fret)))}
      {frets.map((fret, stringIndex) =>
        fret > 0 && !barres.includes(fret) ? renderStop(fret, stringIndex, stringIndex) : null,
      )}
    </Svg>
  );
});
