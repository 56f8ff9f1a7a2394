import { defaultChartFontSizes } from '../constants/tokens';
import { useAppearance } from '../contexts/AppearanceContext';
import { useSetting } from './useSetting';

/** Returns `[fontSize, saveFontSize]` of the studio's chart, before the system's text scaling. */
export function useChartFontSize() {
  const [fontSize, saveFontSize] = useSetting('chartFontSize');
  const { isTablet } = useAppearance();
  return [fontSize ?? defaultChartFontSizes[isTablet ? 'tablet' : 'phone'], saveFontSize];
}
