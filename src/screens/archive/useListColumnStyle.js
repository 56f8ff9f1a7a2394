import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacingScale } from '../../constants/tokens';
import { useAppearance } from '../../contexts/AppearanceContext';

/** Returns the content style that gives a full-width list the same column as ScreenBody. */
export function useListColumnStyle() {
  const { gutter } = useAppearance();
  const { left, right } = useSafeAreaInsets();
  const availableWidth = useWindowDimensions().width - left - right;
  return {
    paddingHorizontal: Math.max(gutter, (availableWidth - sizes.contentWidth) / 2),
    paddingTop: spacingScale.xs,
    paddingBottom: spacingScale.xl,
  };
}
