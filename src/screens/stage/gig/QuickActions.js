import { useEffect, useMemo, useRef } from 'react';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { FLEXIBLE, Row } from '../../../components/ui/Stack';
import { radii, spacingScale } from '../../../constants/tokens';
import { useAppearance } from '../../../contexts/AppearanceContext';
import { useStyles } from '../../../hooks/useStyles';
import { findFloorIndex } from '../../../lib/numbers';
import { listJumpSections } from '../../../lib/stage/chartJumps';

// A chart can have thousands of sections; each button is a mounted view.
const MAX_SECTION_BUTTON_COUNT = 40;

function SectionButtons({ chart, player, isLocked, onSeek }) {
  const styles = useStyles(createStyles);
  const { isTablet } = useAppearance();
  const scrollRef = useRef(null);
  const buttonLeftsRef = useRef([]);
  const sections = useMemo(() => listJumpSections(chart), [chart]);
  const currentIndex = useStore(player, ({ barIndex }) =>
    findFloorIndex(sections, barIndex, (section) => section.firstBarIndex),
  );

  // The previous section stays in view, because a repeat is the most common jump.
  useEffect(() => {
    scrollRef.current.scrollTo({ x: buttonLeftsRef.current[currentIndex - 1] ?? 0 });
  }, [currentIndex, sections]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      scrollEnabled={!isLocked}
      style={FLEXIBLE}
      contentContainerStyle={styles.sections}
    >
      {sections.slice(0, MAX_SECTION_BUTTON_COUNT).map(({ label, firstBarIndex }, index) => (
        <Button
          key={index}
          label={label}
          accessibilityLabel={`Jump to ${label}`}
          aria-selected={index === currentIndex}
          variant={index === currentIndex ? 'tinted' : 'quiet'}
          isCompact={!isTablet}
          isDisabled={isLocked}
          onLayout={({ nativeEvent }) => {
            buttonLeftsRef.current[index] = nativeEvent.layout.x;
          }}
          onPress={() => onSeek(firstBarIndex)}
          style={styles.section}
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
      <IconButton
        icon="search"
        accessibilityLabel="Find a song"
        isDisabled={isLocked}
        onPress={() => onOpenSheet('songs')}
      />
      <IconButton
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
