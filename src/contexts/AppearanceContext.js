import { createContext, useContext, useMemo } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { colorSchemes, maxFontScales, spacingScale, stageThemes } from '../constants/tokens';
import { useAppStore } from './StoresContext';

const MIN_TABLET_SIDE = 600;

function createAppearance(schemeName, isTablet, hasLargeText) {
  return {
    colors: colorSchemes[schemeName],
    isDark: schemeName === 'dark',
    isTablet,
    isTextCrowded: hasLargeText && !isTablet,
    gutter: isTablet ? spacingScale.xl : spacingScale.lg,
  };
}

const AppearanceContext = createContext(null);

export function AppearanceProvider({ children }) {
  const preference = useAppStore('settings', (settings) => settings.appearance);
  const systemSchemeName = useColorScheme() === 'light' ? 'light' : 'dark';
  const { width, height, fontScale } = useWindowDimensions();
  const schemeName = preference === 'system' ? systemSchemeName : preference;
  const isTablet = Math.min(width, height) >= MIN_TABLET_SIDE;
  const hasLargeText = fontScale > maxFontScales.compact;
  const appearance = useMemo(
    () => createAppearance(schemeName, isTablet, hasLargeText),
    [schemeName, isTablet, hasLargeText],
  );
  return <AppearanceContext value={appearance}>{children}</AppearanceContext>;
}

/** Gives its children the stage theme (see stageThemes) in place of the app's appearance. */
export function StageAppearanceProvider({ children }) {
  const appAppearance = useContext(AppearanceContext);
  const themeName = useAppStore('settings', (settings) => settings.stageTheme);
  const appearance = useMemo(
    () => ({ ...appAppearance, ...stageThemes[themeName] }),
    [appAppearance, themeName],
  );
  return <AppearanceContext value={appearance}>{children}</AppearanceContext>;
}

/**
 * Returns `{ colors, isDark, isTablet, isTextCrowded, gutter }`. `isTextCrowded` is a phone with
 * large system text, where text needs the width that decoration takes.
 */
export const useAppearance = () => useContext(AppearanceContext);
