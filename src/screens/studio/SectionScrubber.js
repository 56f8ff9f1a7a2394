import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/ui/AppText';
import { Row } from '../../components/ui/Stack';
import { maxFontScales, sizes, spacingScale } from '../../constants/tokens';
import { formatDuration } from '../../lib/format';
import { clampNumber, findFloorIndex } from '../../lib/numbers';
import { createAdjustableProps } from './createAdjustableProps';
import { SectionBar } from './SectionBar';

function Caption(textProps) {
  return (
    <AppText
      variant="micro"
      maxFontSizeMultiplier={maxFontScales.compact}
      isTabular
      {...textProps}
    />
  );
}

/** The song as a row of its sections, with the current bar. Tap or drag to go to a bar. */
export function SectionScrubber({ studio: { chart, player, loop, speed } }) {
  const [width, setWidth] = useState(0);
  const barCount = chart.bars.length;
  // A seek restarts the sound, so a drag only previews its bar until the release.
  const [draggedBarIndex, setDraggedBarIndex] = useState(null);
  const playedBarIndex = useStore(player, (state) => state.barIndex);
  const barIndex = clampNumber(draggedBarIndex ?? playedBarIndex, 0, barCount - 1);
  const isInIntro = useStore(player, (state) => state.isInIntro);
  const sections = useMemo(() => chart.sections.filter((section) => section.barCount > 0), [chart]);
  if (barCount === 0) return null;

  const { seekToBar } = player.getState();
  const getTouchedBarIndex = ({ nativeEvent }) =>
    Math.floor((nativeEvent.locationX / width) * barCount);
  const previewTouch = (event) => setDraggedBarIndex(getTouchedBarIndex(event));

  function handleRelease(event) {
    seekToBar(getTouchedBarIndex(event));
    setDraggedBarIndex(null);
  }

  const sectionIndex = findFloorIndex(sections, barIndex, (section) => section.firstBarIndex);
  const sectionLabel = isInIntro ? 'Track intro' : sections[sectionIndex].label;
  const positionText = `Bar ${barIndex + 1} of ${barCount}`;
  const timeText = [chart.bars[barIndex].startMs, chart.durationMs]
    .map((ms) => formatDuration(ms / speed))
    .join(' / ');

  return (
    <View
      {...createAdjustableProps({
        label: 'Position',
        valueText: positionText,
        onAdjust: (direction) => seekToBar(barIndex + direction),
      })}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={previewTouch}
      onResponderMove={previewTouch}
      onResponderRelease={handleRelease}
      onResponderTerminate={() => setDraggedBarIndex(null)}
      style={styles.scrubber}
    >
      <View style={styles.content}>
        <SectionBar sections={sections} barCount={barCount} barIndex={barIndex} loop={loop} />
        <Row gap="sm" justify="space-between">
          <Caption numberOfLines={1} style={styles.position}>
            {positionText}
            {sectionLabel && <Caption color="textSecondary"> · {sectionLabel}</Caption>}
          </Caption>
          <Caption color="textSecondary" style={styles.time}>
            {chart.isTimingEstimated ? 'Estimated timing' : timeText}
          </Caption>
        </Row>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrubber: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  // locationX is relative to the touched view, so the children must not receive touches.
  content: { gap: spacingScale.sm, pointerEvents: 'none' },
  position: { flexShrink: 1 },
  time: { flexShrink: 0 },
});
