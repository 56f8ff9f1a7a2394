import { useEffect, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { cancelAnimation, clamp, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStableCallback } from '../../../hooks/useStableCallback';

const ACTIVATION_DISTANCE = 10;
/** `onDrag` is called again after this much movement. */
export const DRAG_REPORT_DISTANCE = 80;

function createGesture({ readingY, reportedY, maxY, anchorY, isEnabled, onDrag, onDrop, onTap }) {
  function reportDrag() {
    'worklet';
    reportedY.set(readingY.get());
    scheduleOnRN(onDrag, readingY.get());
  }

  const pan = Gesture.Pan()
    .enabled(isEnabled)
    .activeOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => {
      cancelAnimation(readingY);
      reportDrag();
    })
    .onChange(({ changeY }) => {
      readingY.set(clamp(readingY.get() - changeY, 0, maxY.get()));
      if (Math.abs(readingY.get() - reportedY.get()) >= DRAG_REPORT_DISTANCE) reportDrag();
    })
    .onEnd(() => scheduleOnRN(onDrop, readingY.get()));
  const tap = Gesture.Tap()
    .enabled(isEnabled)
    .maxDistance(ACTIVATION_DISTANCE)
    .onEnd(({ y }, hasSucceeded) => {
      if (hasSucceeded) scheduleOnRN(onTap, readingY.get() + y - anchorY);
    });
  return Gesture.Race(pan, tap);
}

/**
 * Returns the gesture that drags `readingY` within 0 to `maxY`, or taps the chart. `onDrag`,
 * `onDrop` and `onTap` each receive a chart offset. It is not rebuilt for a new bar or song.
 */
export function usePrompterGesture({ readingY, anchorY, isEnabled, ...props }) {
  const reportedY = useSharedValue(0);
  const maxY = useSharedValue(props.maxY);
  useEffect(() => maxY.set(props.maxY), [maxY, props.maxY]);
  const onDrag = useStableCallback(props.onDrag);
  const onDrop = useStableCallback(props.onDrop);
  const onTap = useStableCallback(props.onTap);
  return useMemo(
    () => createGesture({ readingY, reportedY, maxY, anchorY, isEnabled, onDrag, onDrop, onTap }),
    [readingY, reportedY, maxY, anchorY, isEnabled, onDrag, onDrop, onTap],
  );
}
