import { useWindowDimensions } from 'react-native';
import { useAppearance } from '../../../contexts/AppearanceContext';

const MIN_REGULAR_HEIGHT = 640;

/** Returns `{ isWide, isShort, isTablet }`. A short window gives the chart room by shrinking the controls. */
export function useGigLayout() {
  const { width, height } = useWindowDimensions();
  const { isTablet } = useAppearance();
  return { isWide: width > height, isShort: !isTablet && height < MIN_REGULAR_HEIGHT, isTablet };
}
