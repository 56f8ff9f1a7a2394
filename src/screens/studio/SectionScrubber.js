import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/ui/AppText';
import { Row } from '../../components/ui/Stack';
import { alphaSuffixes, maxFontScales, radii, sizes } from '../../constants/tokens';
import { useAppearance } from '../../contexts/AppearanceContext';
import { useStyles } from '../../hooks/useStyles';
import { formatDuration } from '../../lib/format';
import { clampNumber, findFloorIndex } from '../../lib/numbers';

const SECTION_COLORS = ['accentText', 'violet', 'accentSecondaryText', 'rose'];
const MAX_SEGMENT_COUNT = 24;
const TRACK_HEIGHT = 6;
const THUMB_DIAMETER = 14;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const formatShare = (count, total) => `${(count / total) * 100}%`;

/** The song as a row of its sections, with the current bar. Tap or drag to go to a bar. */
export function SectionScrubber({ studio: { chart, player, loop, speed } }) {
  const styles = useStyles(createStyles);
  const { colors } = useAppearance();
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
  const segments = sections.length <= MAX_SEGMENT_COUNT ? sections : [{ barCount }];
  const positionText = `Bar ${barIndex + 1} of ${barCount}`;
  const timeText = [chart.bars[barIndex].startMs, chart.durationMs]
    .map((ms) => formatDuration(ms / speed))
    .join(' / ');

  return (
    <View
      accessible
      // iOS maps only this name to its adjustable trait, and ignores role="slider".
      accessibilityRole="adjustable"
      aria-label="Position"
      aria-valuetext={positionText}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        seekToBar(barIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={previewTouch}
      onResponderMove={previewTouch}
      onResponderRelease={handleRelease}
      onResponderTerminate={() => setDraggedBarIndex(null)}
      style={styles.scrubber}
    >
      <View style={styles.content}>
        <View style={styles.track}>
          {segments.map((segment, index) => (
            <View key={index} style={{ flex: segment.barCount }}>
              <View
                style={[
                  styles.segment,
                  {
                    backgroundColor:
                      colors[SECTION_COLORS[index % SECTION_COLORS.length]] + alphaSuffixes.border,
                  },
                ]}
              />
            </View>
          ))}
          <View style={[styles.fill, { width: formatShare(barIndex, barCount) }]} />
          {loop && (
            <View
              style={[
                styles.fill,
                styles.loop,
                {
                  left: formatShare(loop.startBar - 1, barCount),
                  width: formatShare(loop.endBar - loop.startBar + 1, barCount),
                },
              ]}
            />
          )}
          <View style={[styles.thumb, { left: formatShare(barIndex + 0.5, barCount) }]} />
        </View>
        <Row gap="sm" justify="space-between">
          <AppText
            variant="micro"
            maxFontSizeMultiplier={maxFontScales.compact}
            numberOfLines={1}
            isTabular
            style={styles.position}
          >
            {positionText}
            {sectionLabel && (
              <AppText
                variant="micro"
                maxFontSizeMultiplier={maxFontScales.compact}
                color="textSecondary"
              >
                {' '}
                · {sectionLabel}
              </AppText>
            )}
          </AppText>
          <AppText
            variant="micro"
            maxFontSizeMultiplier={maxFontScales.compact}
            color="textSecondary"
            isTabular
          >
            {chart.isTimingEstimated ? 'Estimated timing' : timeText}
          </AppText>
        </Row>
      </View>
    </View>
  );
}

const createStyles = ({ colors }) => ({
  scrubber: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  // locationX is relative to the touched view, so the children must not receive touches.
  content: { gap: TRACK_HEIGHT + 2, pointerEvents: 'none' },
  track: { flexDirection: 'row', alignItems: 'center' },
  segment: { height: TRACK_HEIGHT, marginRight: 3, borderRadius: radii.full },
  fill: {
    position: 'absolute',
    left: 0,
    height: TRACK_HEIGHT,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
  loop: { backgroundColor: colors.accentSecondaryText },
  thumb: {
    position: 'absolute',
    width: THUMB_DIAMETER,
    height: THUMB_DIAMETER,
    marginLeft: -THUMB_DIAMETER / 2,
    borderRadius: radii.full,
    backgroundColor: colors.text,
  },
  position: { flexShrink: 1 },
});
