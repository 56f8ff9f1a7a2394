import { useCallback } from 'react';
import {
  cancelAnimation,
  Easing,
  scrollTo,
  useAnimatedReaction,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { durationsMs } from '../../../constants/tokens';

const REPORT_DISTANCE = 120;
const MAX_ANIMATED_DISTANCE = 900;
const SCROLL_TIMING = { duration: durationsMs.scroll, easing: Easing.inOut(Easing.quad) };

/**
 * Scrolls an Animated.ScrollView on the UI thread. `onScrollOffset(offset)` is called after each
 * REPORT_DISTANCE of movement. `scrollToOffset` does nothing while the user's finger is down.
 */
export function useAnimatedScroll(onScrollOffset) {
  const scrollRef = useAnimatedRef();
  const currentOffset = useSharedValue(0);
  const reportedOffset = useSharedValue(0);
  const animatedOffset = useSharedValue(0);
  const isDragging = useSharedValue(false);

  useAnimatedReaction(
    () => animatedOffset.get(),
    (offset, previousOffset) => {
      if (previousOffset !== null && offset !== previousOffset)
        scrollTo(scrollRef, 0, offset, false);
    },
  );

  const handleScroll = useAnimatedScrollHandler({
    onScroll({ contentOffset: { y } }) {
      currentOffset.set(y);
      if (Math.abs(y - reportedOffset.get()) < REPORT_DISTANCE) return;
      reportedOffset.set(y);
      scheduleOnRN(onScrollOffset, y);
    },
    onBeginDrag() {
      isDragging.set(true);
      cancelAnimation(animatedOffset);
    },
    onEndDrag() {
      isDragging.set(false);
    },
  });

  const scrollToOffset = useCallback(
    (offset, isAnimated) =>
      scheduleOnUI(() => {
        'worklet';
        if (isDragging.get()) return;
        if (isAnimated && Math.abs(offset - currentOffset.get()) <= MAX_ANIMATED_DISTANCE) {
          animatedOffset.set(currentOffset.get());
          animatedOffset.set(withTiming(offset, SCROLL_TIMING));
        } else {
          animatedOffset.set(offset);
          scrollTo(scrollRef, 0, offset, false);
        }
      }),
    [animatedOffset, currentOffset, isDragging, scrollRef],
  );

  return { scrollRef, handleScroll, scrollToOffset };
}
