import { useWindowDimensions } from 'react-native';

const MIN_TALL_HEIGHT = 700;

/** Whether the window is too short for large decoration, which would push the content out of view. */
export const useIsShortWindow = () => useWindowDimensions().height < MIN_TALL_HEIGHT;
