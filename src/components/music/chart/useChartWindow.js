import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { durationsMs } from '../../../constants/tokens';
import { advanceRenderRange, coversRange } from '../../../lib/chart/layout/renderRange';
import { useAnimatedScroll } from './useAnimatedScroll';

// Distances beyond the viewport. The required one exceeds the scroll handler's report distance.
const REQUIRED_MARGIN = 130;
const PREFERRED_MARGIN_IN_VIEWPORTS = 1;

/**
 * Returns the `range` of lines to render, and scrolls the top of the player's current bar to
 * `anchorY` in the viewport. `topInset` is the space above the chart in the scrolled content.
 */
export function useChartWindow({ chart, layout, player, viewportHeight, anchorY, topInset }) {
  const getLineRange = useCallback(
    (offset, margin) => ({
      first: layout.findLineIndex(offset - topInset - margin),
      last: layout.findLineIndex(offset - topInset + viewportHeight + margin),
    }),
    [layout, topInset, viewportHeight],
  );
  const getPreferredRange = useCallback(
    (offset) =>
      getLineRange(offset, REQUIRED_MARGIN + viewportHeight * PREFERRED_MARGIN_IN_VIEWPORTS),
    [getLineRange, viewportHeight],
  );
  const [range, setRange] = useState(null);
  const [target, setTarget] = useState(null);
  // Read by the scroll handler, which must not schedule a render for a range that still suffices.
  const rangeRef = useRef(null);
  const offsetRef = useRef(0);

  const updateRange = useCallback(
    (offset, isScrollEvent) => {
      const current = rangeRef.current;
      const required = getLineRange(offset, REQUIRED_MARGIN);
      offsetRef.current = offset;
      if (isScrollEvent && coversRange(current, required)) return;
      rangeRef.current = advanceRenderRange(current, required, getPreferredRange(offset));
      setRange(rangeRef.current);
    },
    [getLineRange, getPreferredRange],
  );
  const handleScrollOffset = useCallback((offset) => updateRange(offset, true), [updateRange]);
  const { scrollRef, handleScroll, scrollToOffset } = useAnimatedScroll(handleScrollOffset);

  useLayoutEffect(() => {
    const getCurrentBar = () => player && chart.bars[player.getState().barIndex];
    const getOffset = (bar) =>
      bar ? Math.max(topInset + layout.getBarRows(bar)[0].top - anchorY, 0) : offsetRef.current;
    function followCurrentBar(isAnimated) {
      const bar = getCurrentBar();
      const offset = getOffset(bar);
      updateRange(offset, false);
      if (bar) setTarget({ offset, isAnimated });
    }
    // A range that still covers the viewport is kept, so an edit does not remount its margins.
    const required = getLineRange(getOffset(getCurrentBar()), REQUIRED_MARGIN);
    if (!coversRange(rangeRef.current, required)) rangeRef.current = null;
    followCurrentBar(false);
    return player?.subscribe(() => followCurrentBar(true));
  }, [anchorY, chart, getLineRange, layout, player, topInset, updateRange]);

  // A new range has only its visible lines. The margin follows once a transition has ended.
  useEffect(() => {
    const timerId = setTimeout(() => {
      rangeRef.current = getPreferredRange(offsetRef.current);
      setRange(rangeRef.current);
    }, durationsMs.enter);
    return () => clearTimeout(timerId);
  }, [getPreferredRange]);

  // Scrolling waits for the commit, because the content's height grows with the layout.
  useEffect(() => {
    if (target) scrollToOffset(target.offset, target.isAnimated);
  }, [target, scrollToOffset]);

  return { range, scrollRef, handleScroll };
}
