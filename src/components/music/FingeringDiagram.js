import { memo } from 'react';
import Svg, { Path, Rect, Text as SvgText } from 'react-native-svg';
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

// Returns `{ fret, firstString, lastString }` for each barre and each single finger.
function listStops({ frets, barres }) {
  return [
    ...barres.map((fret) => ({
      fret,
      firstString: frets.indexOf(fret),
      lastString: frets.lastIndexOf(fret),
    })),
    ...frets.flatMap((fret, stringIndex) =>
      fret > 0 && !barres.includes(fret)
        ? [{ fret, firstString: stringIndex, lastString: stringIndex }]
        : [],
    ),
  ];
}

// A ring above an open string, a cross above a muted one, and nothing above a fretted one.
function getMarkerPath(fret, x) {
  if (fret > 0) return '';
  const size = 2 * MARKER_RADIUS;
  const arc = `a${MARKER_RADIUS} ${MARKER_RADIUS} 0 0 1`;
  return fret === 0
    ? `M${x - MARKER_RADIUS} ${MARKER_Y}${arc} ${size} 0${arc} ${-size} 0`
    : `M${x - MARKER_RADIUS} ${MARKER_Y - MARKER_RADIUS}l${size} ${size}m0 ${-size}l${-size} ${size}`;
}

/** A chord box with the low E on the left, or on the right if `isMirrored`. See getFingerings. */
export const FingeringDiagram = memo(function FingeringDiagram({
  fingering,
  width,
  isHighlighted = false,
  isMirrored = false,
}) {
  const { colors } = useAppearance();
  const { frets, fingers, baseFret } = fingering;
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
  const stops = listStops(fingering).map(({ fret, firstString, lastString }) => {
    const [left, right] = [getX(firstString), getX(lastString)].sort((a, b) => a - b);
    return { left, right, y: getY(fret - 0.5), finger: fingers[firstString] };
  });
  const labelledStops =
    width >= MIN_WIDTH_FOR_FINGERS ? stops.filter(({ finger }) => finger > 0) : [];

  // Each SVG element is a native view, so the grid and the markers are one Path each.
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
      <Path
        d={frets.map((fret, stringIndex) => getMarkerPath(fret, getX(stringIndex))).join('')}
        fill="none"
        stroke={colors.textSecondary}
        strokeWidth={1.4}
      />
      {stops.map(({ left, right, y }) => (
        <Rect
          key={`${left}-${y}`}
          x={left - DOT_RADIUS}
          y={y - DOT_RADIUS}
          width={right - left + 2 * DOT_RADIUS}
          height={2 * DOT_RADIUS}
          rx={DOT_RADIUS}
          fill={dotColor}
        />
      ))}
      {labelledStops.map(({ left, right, y, finger }) => (
        <SvgText
          key={`${left}-${y}`}
          x={(left + right) / 2}
          y={y + FINGER_LABEL_SIZE / 3}
          fill={colors.background}
          fontFamily={fontFamilies.extraBold}
          fontSize={FINGER_LABEL_SIZE}
          textAnchor="middle"
        >
          {finger}
        </SvgText>
      ))}
    </Svg>
  );
});
