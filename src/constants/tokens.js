// Every colour, font and size of the app. ESLint rejects colour and font literals elsewhere.

const sharedColors = {
  onAccent: '#FFFFFF',
  backdrop: '#000000B3',
  transparent: '#00000000',
};

export const colorSchemes = {
  dark: {
    ...sharedColors,
    background: '#171A21',
    surface: '#212630',
    surfaceElevated: '#2A303C',
    outline: '#333B4A',
    featured: '#19374F',
    featuredOutline: '#2B5573',
    selected: '#1E3141',
    accentFill: '#1E7CB5',
    text: '#F4F6FA',
    textSecondary: '#A8B2C4',
    textMuted: '#8F99AD',
    accent: '#2A99DB',
    accentText: '#62BBF2',
    accentSecondary: '#1D93A1',
    accentSecondaryText: '#52C8D4',
    success: '#6EE7B7',
    error: '#F58B8B',
    warning: '#F5C044',
    violet: '#B3A8F5',
    rose: '#F0A3BE',
    bronze: '#E8A56B',
  },
  light: {
    ...sharedColors,
    background: '#F1F4F9',
    surface: '#FFFFFF',
    surfaceElevated: '#E4E9F1',
    outline: '#CFD6E2',
    featured: '#D9ECF9',
    featuredOutline: '#A9CFE8',
    selected: '#E3F1FA',
    accentFill: '#176A9E',
    text: '#161D29',
    textSecondary: '#41506A',
    textMuted: '#525F78',
    accent: '#176A9E',
    accentText: '#125F90',
    accentSecondary: '#0E6F7B',
    accentSecondaryText: '#0B636E',
    success: '#04684B',
    error: '#B4123A',
    warning: '#7D5600',
    violet: '#5A48B8',
    rose: '#A03562',
    bronze: '#8A4513',
  },
};

// `chord` replaces the accent, so that the design system's controls match the chart.
function createStageColors(baseColors, { chord, ...colors }) {
  return {
    ...baseColors,
    ...colors,
    accent: chord,
    accentText: chord,
    accentFill: chord,
    onAccent: colors.background,
  };
}

/**
 * The themes of gig mode, which ignores the app's appearance. `surface` is the band behind the
 * current line. Played lines keep a contrast of 4.5 beneath `pastScrimOpacity` of the background.
 */
export const stageThemes = {
  night: {
    isDark: true,
    pastScrimOpacity: 0.34,
    colors: createStageColors(colorSchemes.dark, {
      background: '#08090C',
      surface: '#14161C',
      surfaceElevated: '#1C1F28',
      text: '#FFFFFF',
      chord: '#F5C044',
    }),
  },
  lowLight: {
    isDark: true,
    pastScrimOpacity: 0.22,
    colors: createStageColors(colorSchemes.dark, {
      background: '#000000',
      surface: '#140A06',
      surfaceElevated: '#21120B',
      outline: '#462819',
      text: '#FFB48A',
      textSecondary: '#CF9370',
      textMuted: '#B07A5C',
      accentSecondaryText: '#E6B877',
      chord: '#FF7A59',
    }),
  },
  daylight: {
    isDark: false,
    pastScrimOpacity: 0.18,
    colors: createStageColors(colorSchemes.light, {
      background: '#FFFFFF',
      surface: '#EEF1F6',
      text: '#08090C',
      chord: '#0B5A8C',
    }),
  },
};

/** Hexadecimal alpha suffixes for a colour: `colors.accent + alphaSuffixes.tint`. */
export const alphaSuffixes = { tint: '21', border: '66' };

export const coverGradients = [
  ['#2A99DB', '#3B3F9E'],
  ['#F0A04B', '#B23A55'],
  ['#58BE8E', '#17636E'],
  ['#9A86EA', '#3E3A8F'],
  ['#7C93B8', '#2A3556'],
  ['#3CC4CF', '#1A5C9E'],
  ['#E8796B', '#7E2B4D'],
  ['#E3B655', '#94532B'],
];

export const fontFamilies = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
  black: 'Inter-Black',
  mono: 'JetBrainsMono-Medium',
  // Inter has no glyphs for ♭ and ♯.
  accidental: 'DejaVuSans-Bold',
};

function createTextStyle(fontSize, lineHeight, weight, letterSpacing = 0) {
  return { fontSize, lineHeight, fontFamily: fontFamilies[weight], letterSpacing };
}

export const textStyles = {
  overline: { ...createTextStyle(11, 16, 'bold', 1.5), textTransform: 'uppercase' },
  micro: createTextStyle(11, 16, 'semiBold'),
  caption: createTextStyle(13, 18, 'medium'),
  captionStrong: createTextStyle(13, 18, 'bold'),
  // JetBrains Mono would join "---" and "|:" into programming ligatures.
  mono: { ...createTextStyle(13, 20, 'mono'), fontVariant: ['no-contextual'] },
  body: createTextStyle(15, 22, 'regular'),
  bodyStrong: createTextStyle(15, 22, 'bold', -0.1),
  button: createTextStyle(15, 22, 'extraBold', -0.1),
  heading: createTextStyle(18, 24, 'extraBold', -0.3),
  title: createTextStyle(22, 28, 'extraBold', -0.4),
  largeTitle: createTextStyle(28, 34, 'extraBold', -0.7),
  display: createTextStyle(34, 40, 'extraBold', -0.8),
  hero: createTextStyle(48, 54, 'black', -1.5),
  giant: createTextStyle(76, 80, 'black', -2),
};

/**
 * The largest factors by which the system's text size setting scales text. `compact` is for
 * headlines, which are large already, and for labels in a box of a fixed width.
 */
export const maxFontScales = { body: 1.6, compact: 1.2 };

/** The steps of the chart's text size setting. */
export const chartFontSizes = [15, 18, 22, 28, 34, 48];
export const defaultChartFontSizes = { phone: 18, tablet: 34 };

export const stageFontSizes = [22, 28, 34, 40, 48, 56, 64];
export const defaultStageFontSizes = { smallPhone: 22, phone: 28, tablet: 48 };

export const spacingScale = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 };
export const radii = { badge: 8, field: 12, button: 14, card: 16, sheet: 20, full: 999 };
export const iconSizes = { xs: 12, sm: 16, md: 20, lg: 24, xl: 32, xxl: 56 };
export const sizes = {
  touchTarget: 44,
  button: 52,
  row: 56,
  iconCircle: 40,
  outline: 1,
  contentWidth: 640,
  wideContentWidth: 1040,
};
export const durationsMs = { enter: 240, exit: 190, scroll: 260 };
