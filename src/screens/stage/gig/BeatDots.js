import { memo, useEffect } from 'react';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useStore } from 'zustand';
import { Row } from '../../../components/ui/Stack';
import { radii } from '../../../constants/tokens';
import { useAppearance } from '../../../contexts/AppearanceContext';
import { clampNumber, createRange } from '../../../lib/numbers';
import { isInBar } from '../../../lib/stage/prompterPosition';

const NO_BEAT = -1;
const DOT_GAP = 3;
const UNLIT_OPACITY = 0.22;

const BeatDot = memo(function BeatDot({ index, beatIndex, diameter }) {
  const { colors } = useAppearance();
  const litStyle = useAnimatedStyle(() => ({
    opacity: beatIndex.get() === index ? 1 : UNLIT_OPACITY,
  }));
  return (
    <Animated.View
      style={[
        {
          width: diameter,
          height: diameter,
          borderRadius: radii.full,
          backgroundColor: colors.accent,
        },
        litStyle,
      ]}
    />
  );
});

/** One dot for each beat of the current bar, within `width`. They are lit on the UI thread. */
export function BeatDots({ player, chart, speed, width, maxDiameter }) {
  const beatCount = useStore(player, ({ barIndex }) => chart.bars[barIndex]?.beatsPerBar ?? 1);
  const beatPosition = useSharedValue(NO_BEAT);
  const beatIndex = useDerivedValue(() => Math.floor(beatPosition.get()));

  useEffect(() => {
    function followBeat(state) {
      const bar = chart.bars[state.barIndex];
      if (!bar || !isInBar(state)) {
        beatPosition.set(state.countInBeat === null ? NO_BEAT : state.countInBeat - 1);
        return;
      }
      const progress = clampNumber((state.getPositionMs() - bar.startMs) / bar.durationMs, 0, 1);
      const duration = ((1 - progress) * bar.durationMs) / speed;
      beatPosition.set(progress * bar.beatsPerBar);
      beatPosition.set(
        withTiming(bar.beatsPerBar, {
          duration,
          easing: Easing.linear,
          reduceMotion: ReduceMotion.Never,
        }),
      );
    }
    followBeat(player.getState());
    return player.subscribe(followBeat);
  }, [beatPosition, chart, player, speed]);

  const slotWidth = Math.min(maxDiameter + DOT_GAP, width / beatCount);
  const diameter = Math.max(slotWidth - DOT_GAP, slotWidth / 2);
  return (
    <Row aria-hidden justify="center" style={{ width, gap: slotWidth - diameter }}>
      {createRange(0, beatCount - 1).map((index) => (
        <BeatDot key={index} index={index} beatIndex={beatIndex} diameter={diameter} />
      ))}
    </Row>
  );
}
