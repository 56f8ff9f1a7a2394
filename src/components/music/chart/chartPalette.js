/** Returns the colours of a chart in the app's own theme. */
export function createChartPalette({ colors, isDark }) {
  return {
    background: colors.background,
    lyric: colors.text,
    chord: colors.accentText,
    annotation: colors.textSecondary,
    comment: colors.textSecondary,
    barNumber: colors.textMuted,
    barLine: colors.textMuted,
    barLineInLyrics: colors.textMuted,
    label: colors.violet,
    rule: colors.outline,
    currentBar: colors.accentFill,
    currentBarText: colors.onAccent,
    loop: colors.accentSecondaryText,
    // The opacity of `background` over played lines; chords keep a contrast of 4.5 beneath it.
    pastScrimOpacity: isDark ? 0.28 : 0.12,
  };
}

/** Returns the colours of a chart in a stage theme (see StageAppearanceProvider). */
export function createStagePalette(appearance) {
  const { colors, pastScrimOpacity } = appearance;
  return {
    ...createChartPalette(appearance),
    comment: colors.accentSecondaryText,
    barLineInLyrics: null,
    label: colors.textSecondary,
    rule: colors.transparent,
    currentLine: colors.surface,
    pastScrimOpacity,
  };
}
