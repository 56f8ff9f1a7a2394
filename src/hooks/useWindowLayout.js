import { useWindowDimensions } from 'react-native';

const MIN_SPLIT_WIDTH = 700;
const MIN_REGULAR_WIDTH = 360;

/**
 * Returns the width breakpoints that screens share. `isSplit` has room for SplitPanes: a tablet,
 * or a phone in landscape. `isNarrow` is a small phone, where decoration gives way to text.
 */
export function useWindowLayout() {
  const { width, height } = useWindowDimensions();
  return {
    isSplit: width >= MIN_SPLIT_WIDTH,
    isNarrow: width < MIN_REGULAR_WIDTH,
    isLandscape: width > height,
  };
}
