import { useWindowDimensions } from 'react-native';
import { sizes } from '../../constants/tokens';
import { useAppearance } from '../../contexts/AppearanceContext';
import { clampNumber } from '../../lib/numbers';

// At scale 1 the gauge and the headstock are each this wide.
const BASE_WIDTH = 340;
// The window height that scale 1 needs in each arrangement.
const BASE_HEIGHTS = { stacked: 820, sideBySide: 540 };
// A tablet also shows the row of tunings.
const TUNING_ROW_HEIGHT = 64;
// At MIN_SCALE the string buttons just keep their touch target.
const MIN_SCALE = 0.74;
const MAX_SCALE = 1.5;

/** Returns the arrangement and size of the gauge and the headstock that fit the window. */
export function useTunerLayout() {
  const { width, height } = useWindowDimensions();
  const { gutter, isTablet } = useAppearance();
  const isSideBySide = width > height;
  const columnWidth = Math.min(width - 2 * gutter, sizes.wideContentWidth) / (isSideBySide ? 2 : 1);
  const availableHeight = height - (isTablet ? TUNING_ROW_HEIGHT : 0);
  const baseHeight = BASE_HEIGHTS[isSideBySide ? 'sideBySide' : 'stacked'];
  const scale = clampNumber(
    Math.min(columnWidth / BASE_WIDTH, availableHeight / baseHeight),
    MIN_SCALE,
    MAX_SCALE,
  );
  return { isSideBySide, isCompact: scale === MIN_SCALE, scale, gaugeWidth: BASE_WIDTH * scale };
}
