import { useLayoutEffect } from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { durationsMs } from '../../../constants/tokens';
import { clampNumber } from '../../../lib/numbers';

// A smaller error is absorbed by the bar's linear movement.
const MAX_LINEAR_ERROR = 8;
const CATCH_UP_EASING = Easing.out(Easing.quad);

// Moves `readingY` along a bar: from `currentY`, where it should be now, to `endY` in `remainingMs`.
function followBar(readingY, { currentY, endY, remainingMs, maxAnimatedDistance }) {
  'worklet';
  // With reduced motion a timing would jump to the end of the bar, ahead of the music.
  const linear = { easing: Easing.linear, reduceMotion: ReduceMotion.Never };
  if (Math.abs(currentY - readingY.get()) > maxAnimatedDistance) readingY.set(currentY);
  if (Math.abs(currentY - readingY.get()) <= MAX_LINEAR_ERROR) {
    readingY.set(withTiming(endY, { ...linear, duration: remainingMs }));
    return;
  }
  const catchUpMs = durationsMs.scroll;
  const caughtUpY = currentY + (endY - currentY) * (catchUpMs / Math.max(remainingMs, catchUpMs));
  readingY.set(
    withSequence(
      ReduceMotion.Never,
      withTiming(caughtUpY, { duration: catchUpMs, easing: CATCH_UP_EASING }),
      withTiming(endY, { ...linear, duration: Math.max(remainingMs - catchUpMs, 0) }),
    ),
  );
}

/**
 * Returns a shared value: the chart offset that is at the reading position. While `isFollowing` it
 * moves from `startY` to `endY` on the UI thread, in step with `bar` of `player`.
 */
export function usePrompterScroll({
  player,
  bar,
  speed,
  startY,
  endY,
  isFollowing,
  viewportHeight,
}) {
  const readingY = useSharedValue(startY);
  useLayoutEffect(() => {
    if (!isFollowing) return;
    const elapsedMs = clampNumber(
      player.getState().getPositionMs() - bar.startMs,
      0,
      bar.durationMs,
    );
    scheduleOnUI(followBar, readingY, {
      currentY: startY + ((endY - startY) * elapsedMs) / bar.durationMs,
      endY,
      remainingMs: endY === startY ? 0 : (bar.durationMs - elapsedMs) / speed,
      maxAnimatedDistance: viewportHeight,
    });
  }, [player, bar, speed, startY, endY, isFollowing, viewportHeight, readingY]);
  return readingY;
}
