import { Gesture } from 'react-native-gesture-handler';
import { cancelAnimation, clamp, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 10;
/** `onDrag` is called again after this much movement. */
export const DRAG_REPORT_DISTANCE = 80;

/**
 * Returns the gesture that drags `readingY` within 0 to `maxY`, or taps the chart. `onDrag`,
 * `onDrop` and `onTap` each receive a chart offset.
 */
export function usePrompterGesture({ readingY, maxY, anchorY, isEnabled, onDrag, onDrop, onTap }) {
  const reportedY = useSharedValue(0);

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
      readingY.set(clamp(readingY.get() - changeY, 0, maxY));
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
