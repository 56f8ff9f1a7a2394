import { memo, useEffect, useMemo, useRef } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { spacingScale } from '../../constants/tokens';
import { useAppearance } from '../../contexts/AppearanceContext';
import { useSetting } from '../../hooks/useSetting';
import { useStyles } from '../../hooks/useStyles';
import { getBarSymbols } from '../../lib/chart/barChords';
import { listDistinctChordSymbols } from '../../lib/chart/chartChords';
import { FingeringCard } from './FingeringCard';

const DIAGRAM_WIDTHS = { phone: 50, tablet: 96 };
const MAX_CHORD_COUNT = 32;

/** The song's chords in order of appearance. Those of the current bar are highlighted. */
export const FingeringStrip = memo(function FingeringStrip({ chart, player, onPressChord }) {
  const styles = useStyles(createStyles);
  const diagramWidth = DIAGRAM_WIDTHS[useAppearance().isTablet ? 'tablet' : 'phone'];
  const { width: windowWidth } = useWindowDimensions();
  const [notation] = useSetting('chordNotation');
  const scrollRef = useRef(null);
  const symbols = useMemo(() => listDistinctChordSymbols(chart).slice(0, MAX_CHORD_COUNT), [chart]);
  const barIndex = useStore(player, (state) => state.barIndex);
  const currentSymbols = getBarSymbols(chart, barIndex);
  const currentIndex = symbols.indexOf(currentSymbols[0]);

  useEffect(() => {
    const cardPitch = diagramWidth + 2 * spacingScale.xs;
    if (currentIndex >= 0)
      scrollRef.current?.scrollTo({
        x: Math.max((currentIndex + 1) * cardPitch - windowWidth / 2, 0),
      });
  }, [currentIndex, diagramWidth, windowWidth]);

  if (symbols.length === 0 || notation === 'hidden') return null;
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {symbols.map((symbol) => (
        <FingeringCard
          key={symbol}
          chart={chart}
          symbol={symbol}
          diagramWidth={diagramWidth}
          isCurrent={currentSymbols.includes(symbol)}
          onPress={onPressChord}
        />
      ))}
    </ScrollView>
  );
});

const createStyles = ({ isTablet }) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: isTablet ? spacingScale.sm : spacingScale.xs,
    paddingHorizontal: spacingScale.md,
    paddingVertical: isTablet ? spacingScale.md : spacingScale.xs,
  },
});
