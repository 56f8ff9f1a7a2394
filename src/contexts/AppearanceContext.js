import { createContext, useContext, useMemo } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { colorSchemes, spacingScale, stageThemes } from '../constants/tokens';
import { useAppStore } from './StoresContext';

const MIN_TABLET_SIDE = 600;

function createAppearance(schemeName, isTablet) {
  return {
    colors: colorSchemes[schemeName],
    isDark: schemeName === 'dark',
    isTablet,
    gutter: isTablet ? spacingScale.xl : spacingScale.lg,
  };
}

const AppearanceContext = createContext(null);

export function AppearanceProvider({ children }) {
  const preference = useAppStore('settings', (settings) => settings.appearance);
  const systemSchemeName = useColorScheme() === 'light' ? 'light' : 'dark';
  const { width, height } = useWindowDimensions();
  const schemeName = preference === 'system' ? systemSchemeName : preference;
  const isTablet = Math.min(width, height) >= MIN_TABLET_SIDE;
  const appearance = useMemo(() => createAppearance(schemeName, isTablet), [schemeName, isTablet]);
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

/** Returns `{ colors, isDark, isTablet, gutter }`. */
export const useAppearance = () => useContext(AppearanceContext);
