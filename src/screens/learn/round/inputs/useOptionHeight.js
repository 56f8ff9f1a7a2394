import { sizes } from '../../../../constants/tokens';
import { useAppearance } from '../../../../contexts/AppearanceContext';
import { useIsShortWindow } from '../../../../hooks/useIsShortWindow';

const LARGE_OPTION_HEIGHTS = { phone: 68, tablet: 88 };

/** Returns the minimum height of an answer option. `isLarge` options grow where the window has room. */
export function useOptionHeight(isLarge) {
  const { isTablet } = useAppearance();
  const isShortWindow = useIsShortWindow();
  if (!isLarge || isShortWindow) return sizes.row;
  return LARGE_OPTION_HEIGHTS[isTablet ? 'tablet' : 'phone'];
}
