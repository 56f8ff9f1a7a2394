import { useWindowDimensions } from 'react-native';

const MIN_WIDTH_FOR_COVER = 360;

/** Returns whether a song row with controls is wide enough for a cover, at the system's text size. */
export function useHasRowCover() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= MIN_WIDTH_FOR_COVER;
}
