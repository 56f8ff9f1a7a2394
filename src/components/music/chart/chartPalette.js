/** Returns the colours of a chart in the app's own theme. Gig mode supplies its own palette. */
export function createChartPalette({ colors, isDark }) {
  return {
    background: colors.background,
    lyric: colors.text,
    chord: colors.accentText,
    annotation: colors.textSecondary,
    comment: colors.textSecondary,
    barNumber: colors.textMuted,
    barLine: colors.textMuted,
    label: colors.violet,
    rule: colors.outline,
    currentBar: colors.accentFill,
    currentBarText: colors.onAccent,
    loop: colors.accentSecondaryText,
    // The opacity of `background` over played lines; chords keep a contrast of 4.5 beneath it.
    pastScrimOpacity: isDark ? 0.28 : 0.12,
  };
}
