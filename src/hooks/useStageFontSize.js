import { defaultStageFontSizes } from '../constants/tokens';
import { useAppearance } from '../contexts/AppearanceContext';
import { useSetting } from './useSetting';

/** Returns `[fontSize, saveFontSize]` of the chart in gig mode. */
export function useStageFontSize() {
  const [fontSize, saveFontSize] = useSetting('stageFontSize');
  const { isTablet } = useAppearance();
  return [fontSize ?? defaultStageFontSizes[isTablet ? 'tablet' : 'phone'], saveFontSize];
}
