import { useWindowDimensions } from 'react-native';

const MIN_SPLIT_WIDTH = 700;
const MIN_REGULAR_WIDTH = 360;

/** `isSplit` puts a list beside its details. `isNarrow` drops decoration in favour of text. */
export function useTeachLayout() {
  const { width } = useWindowDimensions();
  return { isSplit: width >= MIN_SPLIT_WIDTH, isNarrow: width < MIN_REGULAR_WIDTH };
}
