import { alphaSuffixes, colorSchemes, stageThemes } from './tokens';

// These are the pairs that the browser audit cannot measure: text on a gradient or under a scrim.
const MIN_CONTRAST_RATIO = 4.5;
const FEATURED_TEXT_COLORS = [
  'text',
  'textSecondary',
  'accentText',
  'accentSecondaryText',
  'success',
  'warning',
];

const parseColor = (color) => color.match(/\w\w/g).map((hex) => parseInt(hex, 16) / 255);

const blendColors = (top, bottom, opacity) =>
  top.map((channel, index) => channel * opacity + bottom[index] * (1 - opacity));

function getLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function expectContrast(foreground, background) {
  const [darker, lighter] = [foreground, background].map(getLuminance).sort((a, b) => a - b);
  expect((lighter + 0.05) / (darker + 0.05)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
}

describe.each(Object.entries(colorSchemes))('the %s scheme', (_, colors) => {
  it.each(FEATURED_TEXT_COLORS)(
    'keeps %s readable on both ends of the featured gradient',
    (name) => {
      for (const background of [colors.featured, colors.surface])
        expectContrast(parseColor(colors[name]), parseColor(background));
    },
  );

  it.each(FEATURED_TEXT_COLORS)('keeps a %s badge readable on the featured gradient', (name) => {
    const color = parseColor(colors[name]);
    const [tintOpacity] = parseColor(alphaSuffixes.tint);
    expectContrast(color, blendColors(color, parseColor(colors.featured), tintOpacity));
  });
});

describe.each(Object.entries(stageThemes))('the %s stage theme', (_, theme) => {
  it.each(['text', 'accentText'])('keeps %s readable beneath the scrim of played lines', (name) => {
    const background = parseColor(theme.colors.background);
    const color = blendColors(background, parseColor(theme.colors[name]), theme.pastScrimOpacity);
    expectContrast(color, background);
  });
});
