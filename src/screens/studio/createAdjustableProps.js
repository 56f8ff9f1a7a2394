const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Returns the props that make a View a slider for screen readers. `onAdjust` receives 1 or -1. */
export const createAdjustableProps = ({ label, valueText, onAdjust }) => ({
  accessible: true,
  // iOS maps only this name to its adjustable trait, and ignores role="slider".
  accessibilityRole: 'adjustable',
  'aria-label': label,
  'aria-valuetext': valueText,
  accessibilityActions: ADJUST_ACTIONS,
  onAccessibilityAction: ({ nativeEvent }) =>
    onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1),
});
