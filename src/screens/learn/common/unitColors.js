const UNIT_COLORS = ['accentText', 'violet', 'accentSecondaryText', 'rose'];

/** Returns the colour scheme key of the unit with `unitNumber`, which starts at 1. */
export const getUnitColor = (unitNumber) => UNIT_COLORS[(unitNumber - 1) % UNIT_COLORS.length];
