import { memo, useCallback, useEffect, useMemo, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../../components/ui/Button';
import { FLEXIBLE } from '../../../components/ui/Stack';
import { radii, sizes } from '../../../constants/tokens';
import { useAppearance } from '../../../contexts/AppearanceContext';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { findFloorIndex } from '../../../lib/numbers';
import { listJumpSections } from '../../../lib/stage/chartJumps';
import { useGig } from './GigContext';

// A chart can have thousands of sections; each button is a mounted view.
const MAX_SECTION_BUTTON_COUNT = 40;
const SCROLL_REPORT_INTERVAL_MS = 16;

const SectionButton = memo(function SectionButton({
  index,
  label,
  isCurrent,
  isDisabled,
  onMeasure,
  onJump,
}) {
  const { isTablet } = useAppearance();
  return (
    <Button
      label={label}
      accessibilityLabel={`Jump to ${label}`}
      aria-selected={isCurrent}
      variant={isCurrent ? 'tinted' : 'quiet'}
      isCompact={!isTablet}
      isDisabled={isDisabled}
      onLayout={({ nativeEvent }) => onMeasure(index, nativeEvent.layout.x)}
      onPress={() => onJump(index)}
      style={styles.section}
    />
  );
});

/** A scrolling row with a button for each section of the chart. */
export function SectionButtons() {
  const { chart, player, isLocked, continueFromBar } = useGig();
  const scrollRef = useRef(null);
  const scrollXRef = useRef(0);
  const buttonLeftsRef = useRef([]);
  const sections = useMemo(() => listJumpSections(chart), [chart]);
  const currentIndex = useStore(player, ({ barIndex }) =>
    findFloorIndex(sections, barIndex, (section) => section.firstBarIndex),
  );

  const handleJump = useStableCallback((index) => continueFromBar(sections[index].firstBarIndex));
  const handleMeasure = useCallback((index, left) => {
    buttonLeftsRef.current[index] = left;
  }, []);

  // The previous section stays in view, because a repeat is the most common jump.
  useEffect(() => {
    const x = buttonLeftsRef.current[currentIndex - 1] ?? 0;
    if (x !== scrollXRef.current) scrollRef.current.scrollTo({ x });
  }, [currentIndex, sections]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      scrollEnabled={!isLocked}
      scrollEventThrottle={SCROLL_REPORT_INTERVAL_MS}
      onScroll={({ nativeEvent }) => {
        scrollXRef.current = nativeEvent.contentOffset.x;
      }}
      style={FLEXIBLE}
      contentContainerStyle={styles.sections}
    >
      {sections.slice(0, MAX_SECTION_BUTTON_COUNT).map(({ label }, index) => (
        <SectionButton
          key={index}
          index={index}
          label={label}
          isCurrent={index === currentIndex}
          isDisabled={isLocked}
          onMeasure={handleMeasure}
          onJump={handleJump}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  sections: { alignItems: 'center' },
  section: { minHeight: sizes.touchTarget, borderRadius: radii.full },
});
