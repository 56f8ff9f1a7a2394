import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 660;

/** Returns whether headings must shrink to leave room: on a small phone, or a phone in landscape. */
export const useIsShort = () => useWindowDimensions().height < MIN_REGULAR_HEIGHT;
