import { useWindowDimensions } from 'react-native';
import { defaultStageFontSizes } from '../constants/tokens';
import { useAppearance } from '../contexts/AppearanceContext';
import { useSetting } from './useSetting';

const MIN_REGULAR_PHONE_SIDE = 360;

/** Returns `[fontSize, saveFontSize]` of the chart in gig mode. */
export function useStageFontSize() {
  const [fontSize, saveFontSize] = useSetting('stageFontSize');
  const { isTablet } = useAppearance();
  const { width, height } = useWindowDimensions();
  const phoneClass = Math.min(width, height) < MIN_REGULAR_PHONE_SIDE ? 'smallPhone' : 'phone';
  return [fontSize ?? defaultStageFontSizes[isTablet ? 'tablet' : phoneClass], saveFontSize];
}
