import { memo } from 'react';
import { Path } from 'react-native-svg';
import { getColumnLevels } from '../../../lib/audio/waveform';

const COLUMN_PITCH = 4;
const COLUMN_WIDTH = 2.4;

/** Draws a range of `peaks` as columns in an Svg, in `color` from `splitMs` and `mutedColor` before. */
export const WaveformColumns = memo(function WaveformColumns({
  peaks,
  startMs,
  durationMs,
  splitMs,
  width,
  centerY,
  height,
  color,
  mutedColor,
}) {
  const columnCount = Math.floor(width / COLUMN_PITCH);
  const columns = getColumnLevels(peaks, { startMs, durationMs, columnCount }).map(
    (level, index) => {
      const x = ((index + 0.5) * width) / columnCount;
      const length = Math.max(level * height, 0.1);
      return `M${x.toFixed(1)} ${(centerY - length / 2).toFixed(1)}v${length.toFixed(1)}`;
    },
  );
  const splitIndex = Math.max(Math.round(((splitMs - startMs) / durationMs) * columnCount), 0);
  const strokeProps = { strokeWidth: COLUMN_WIDTH, strokeLinecap: 'round' };
  return (
    <>
      <Path d={columns.slice(0, splitIndex).join('')} stroke={mutedColor} {...strokeProps} />
      <Path d={columns.slice(splitIndex).join('')} stroke={color} {...strokeProps} />
    </>
  );
});
