import { StyleSheet, useWindowDimensions } from 'react-native';
import { Column, Row } from '../../components/ui/Stack';
import { useAppearance } from '../../contexts/AppearanceContext';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { getLineTitle } from '../../lib/timing/timedSections';
import { CurrentLineCard } from './CurrentLineCard';
import { TapNotices } from './TapNotices';
import { TapPad } from './TapPad';
import { UpcomingLines } from './UpcomingLines';

// Below this height the pad's artwork would push the pad off the screen.
const MIN_HEIGHT_FOR_ARTWORK = 740;

function getPadProps({ chart, steps, taps, isPlaying, playLine, tapLine }) {
  if (!isPlaying) {
    return {
      accessibilityLabel: 'Play',
      icon: 'play',
      caption: 'Tap here each time a new line starts',
      title: taps.length === 0 ? 'Start the song' : 'Play from this line',
      onPress: playLine,
    };
  }
  const nextStep = steps[taps.length + 1];
  return {
    accessibilityLabel: 'Next line',
    icon: 'hand-left',
    caption: nextStep ? 'Tap when this line starts' : 'Tap when the last bar is over',
    title: nextStep ? getLineTitle(chart.lines[nextStep.lineIndex]) : 'End of the song',
    onPress: tapLine,
  };
}

/** The current line and the pad: stacked, or side by side in landscape. */
export function TapControls({ tapping }) {
  const { isTablet } = useAppearance();
  const { isLandscape } = useWindowLayout();
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height < MIN_HEIGHT_FOR_ARTWORK * fontScale;
  const status = (
    <>
      <CurrentLineCard tapping={tapping} />
      <TapNotices tapping={tapping} />
      {isTablet && <UpcomingLines tapping={tapping} />}
    </>
  );
  const pad = <TapPad {...getPadProps(tapping)} isCompact={isCompact} />;
  if (!isLandscape)
    return (
      <>
        {status}
        {pad}
      </>
    );
  return (
    <Row gap="md" align="stretch" style={styles.columns}>
      <Column isFlexible gap="sm">
        {status}
      </Column>
      <Column isFlexible>{pad}</Column>
    </Row>
  );
}

const styles = StyleSheet.create({ columns: { flexGrow: 1 } });
