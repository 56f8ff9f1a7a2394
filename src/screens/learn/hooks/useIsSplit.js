import { useWindowDimensions } from 'react-native';

const MIN_SPLIT_WIDTH = 700;

/** Returns whether a screen has two columns: on a tablet or a large phone in landscape. */
export function useIsSplit() {
  const { width, height } = useWindowDimensions();
  return width >= MIN_SPLIT_WIDTH && width > height;
}
