import { useEffect, useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { spacingScale, textStyles } from '../../../constants/tokens';
import { useSetting } from '../../../hooks/useSetting';
import { MAX_FRET } from '../../../lib/learning/fretboard';
import { Column, Row } from '../../ui/Stack';
import {
  createNeckLayout,
  findNearestPage,
  NECK_HEIGHT,
  OPEN_COLUMN_WIDTH,
} from './fretboardLayout';
import { FretColumn } from './FretColumn';
import { FretPager } from './FretPager';
import { NeckDrawing } from './NeckDrawing';

const SCROLL_EVENT_INTERVAL_MS = 50;

/**
 * Frets 0 to `lastFret` with the high E on top, mirrored for a left-handed player. Props: `markers`
 * of `{ string, fret, label, tone }` (see NoteMarker; the last one at a position wins),
 * `highlightedString`, `hidesStringNames`, `onPressPosition({ string, fret })`, and `focusedFrets`,
 * which are scrolled into view when they change.
 */
export function Fretboard(props) {
  const [width, setWidth] = useState(0);
  // A screen that is covered by another one may report a width of 0.
  const handleLayout = ({ nativeEvent }) =>
    setWidth((current) => nativeEvent.layout.width || current);
  return (
    <Column testID="fretboard" onLayout={handleLayout} style={styles.board}>
      {width > 0 && <MeasuredFretboard width={width} {...props} />}
    </Column>
  );
}

function MeasuredFretboard({ width, lastFret = MAX_FRET, focusedFrets = [], ...columnProps }) {
  const [isMirrored] = useSetting('isLeftHanded');
  const layout = useMemo(
    () => createNeckLayout({ lastFret, viewportWidth: width - OPEN_COLUMN_WIDTH, isMirrored }),
    [lastFret, width, isMirrored],
  );
  const { frets, fretWidth, pages } = layout;
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef(null);
  const focusOffset = layout.getOffsetForFrets(focusedFrets);
  const [pageFret, setPageFret] = useState(findNearestPage(pages, focusOffset).lowFret);
  const focusKey = focusedFrets.join();

  useEffect(() => {
    scrollRef.current.scrollTo({ x: focusOffset, animated: !isMotionReduced });
  }, [focusOffset, focusKey, isMotionReduced]);

  function handleResize() {
    scrollRef.current?.scrollTo({ x: focusOffset, animated: false });
    setPageFret(findNearestPage(pages, focusOffset).lowFret);
  }

  return (
    <>
      <Row align="flex-start" style={isMirrored && styles.mirrored}>
        <FretColumn fret={0} width={OPEN_COLUMN_WIDTH} {...columnProps} />
        <ScrollView
          ref={scrollRef}
          horizontal
          bounces={false}
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          snapToInterval={fretWidth}
          scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
          onContentSizeChange={handleResize}
          onScroll={({ nativeEvent }) =>
            setPageFret(findNearestPage(pages, nativeEvent.contentOffset.x).lowFret)
          }
        >
          <NeckDrawing
            frets={frets}
            fretWidth={fretWidth}
            highlightedString={columnProps.highlightedString}
            isMirrored={isMirrored}
          />
          {frets.map((fret) => (
            <FretColumn key={fret} fret={fret} width={fretWidth} {...columnProps} />
          ))}
        </ScrollView>
      </Row>
      {pages.length > 1 && (
        <FretPager
          pages={pages}
          currentLowFret={pageFret}
          onSelectPage={({ offset }) =>
            scrollRef.current.scrollTo({ x: offset, animated: !isMotionReduced })
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  board: { minHeight: NECK_HEIGHT + spacingScale.sm + textStyles.micro.lineHeight },
  mirrored: { flexDirection: 'row-reverse' },
});
