import { fontFamilies } from './tokens';

/** The bundled font file of each family, for expo-font. */
export const fontSources = {
  [fontFamilies.regular]: require('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  [fontFamilies.medium]: require('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf'),
  [fontFamilies.semiBold]: require('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
  [fontFamilies.bold]: require('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'),
  [fontFamilies.extraBold]: require('@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf'),
  [fontFamilies.black]: require('@expo-google-fonts/inter/900Black/Inter_900Black.ttf'),
  [fontFamilies.mono]: require('@expo-google-fonts/jetbrains-mono/500Medium/JetBrainsMono_500Medium.ttf'),
  [fontFamilies.accidental]: require('dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf'),
};
