import { useAppearance } from '../../../contexts/AppearanceContext';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { useWindowLayout } from '../../../hooks/useWindowLayout';

/** `isShort` gives the chart room by shrinking the controls. `isUprightPhone` has the least width. */
export function useGigLayout() {
  const { isLandscape, isNarrow } = useWindowLayout();
  const { isTablet } = useAppearance();
  const isShort = useIsShortWindow() && !isTablet;
  return { isLandscape, isNarrow, isShort, isTablet, isUprightPhone: !isLandscape && !isTablet };
}
