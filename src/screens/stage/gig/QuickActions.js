import { memo, useCallback, useEffect, useMemo, useRef } from 'react';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../../components/ui/Button';
import { FLEXIBLE, Row } from '../../../components/ui/Stack';
import { radii, spacingScale } from '../../../constants/tokens';
import { useAppearance } from '../../../contexts/AppearanceContext';
import { useStyles } from '../../../hooks/useStyles';
import { findFloorIndex } from '../../../lib/numbers';
import { listJumpSections } from '../../../lib/stage/chartJumps';
import { GigIconButton } from './GigIconButton';
import { useStableCallback } from '../../../hooks/useStableCallback';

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
  const styles = useStyles(createStyles);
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

function SectionButtons({ chart, player, isLocked, onSeek }) {
  const styles = useStyles(createStyles);
  const scrollRef = useRef(null);
  const scrollXRef = useRef(0);
  const buttonLeftsRef = useRef([]);
  const sections = useMemo(() => listJumpSections(chart), [chart]);
  const currentIndex = useStore(player, ({ barIndex }) =>
    findFloorIndex(sections, barIndex, (section) => section.firstBarIndex),
  );

  const handleJump = useStableCallback((index) => onSeek(sections[index].firstBarIndex));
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

/** A button for each section, the song search and the display settings. */
export function QuickActions({ gig: { chart, player, isLocked, continueFromBar }, onOpenSheet }) {
  const styles = useStyles(createStyles);
  return (
    <Row style={styles.row}>
      <SectionButtons chart={chart} player={player} isLocked={isLocked} onSeek={continueFromBar} />
      <GigIconButton
        icon="search"
        accessibilityLabel="Find a song"
        isDisabled={isLocked}
        onPress={() => onOpenSheet('songs')}
      />
      <GigIconButton
        icon="options-outline"
        accessibilityLabel="Stage display"
        isDisabled={isLocked}
        onPress={() => onOpenSheet('settings')}
      />
    </Row>
  );
}

const createStyles = ({ isTablet }) => ({
  row: { gap: isTablet ? spacingScale.xl : 0, paddingRight: isTablet ? spacingScale.sm : 0 },
  sections: { alignItems: 'center' },
  section: { borderRadius: radii.full },
});
