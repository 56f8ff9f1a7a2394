import { alphaSuffixes } from '../../constants/tokens';

function createTinted(colors, contentColor) {
  return {
    backgroundColor: colors[contentColor] + alphaSuffixes.tint,
    borderColor: colors[contentColor] + alphaSuffixes.border,
    contentColor,
  };
}

const VARIANTS = {
  filled: (colors) => ({
    backgroundColor: colors.accentFill,
    borderColor: colors.accentFill,
    contentColor: 'onAccent',
  }),
  raised: (colors) => ({
    backgroundColor: colors.surfaceElevated,
    borderColor: colors.outline,
    contentColor: 'text',
  }),
  tinted: (colors) => createTinted(colors, 'accentText'),
  active: (colors) => createTinted(colors, 'accentSecondaryText'),
  destructive: (colors) => createTinted(colors, 'error'),
  plain: (colors) => ({
    backgroundColor: colors.transparent,
    borderColor: colors.transparent,
    contentColor: 'accentText',
  }),
  quiet: (colors) => ({
    backgroundColor: colors.transparent,
    borderColor: colors.transparent,
    contentColor: 'textSecondary',
  }),
};

/** Returns `{ backgroundColor, borderColor, contentColor }` for a button `variant`. */
export const getVariantColors = (variant, colors) => VARIANTS[variant](colors);
