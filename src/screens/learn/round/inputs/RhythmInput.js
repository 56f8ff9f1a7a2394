import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../components/ui/AppText';
import { Button } from '../../../../components/ui/Button';
import { Icon } from '../../../../components/ui/Icon';
import { Column } from '../../../../components/ui/Stack';
import { spacingScale } from '../../../../constants/tokens';
import { useServices } from '../../../../contexts/ServicesContext';
import { useIsShortWindow } from '../../../../hooks/useIsShortWindow';
import { Tile } from '../../common/Tile';
import { useTimedIndex } from '../../hooks/useTimedIndex';
import { TapTimeline } from './TapTimeline';

const AUDIO_KEY = 'metronome';
const PAD_HEIGHTS = { short: 168, tall: 280 };

/** The first tap starts the count-in. The taps are submitted when the clicks end, unless there are none. */
export function RhythmInput({ question: { input }, outcome, player, onAnswer }) {
  const { audio, countInMs } = input;
  const { clock } = useServices();
  const padHeight = PAD_HEIGHTS[useIsShortWindow() ? 'short' : 'tall'];
  const takeRef = useRef({ startMs: 0, tapTimesMs: [] });
  const [hasEmptyTake, setHasEmptyTake] = useState(false);
  const isRunning = player.playingKey === AUDIO_KEY;
  const clickIndex = useTimedIndex(audio.clicks.timesMs, isRunning);
  const clicksPerBar = audio.clicks.timesMs.filter((timeMs) => timeMs < countInMs).length;
  const isCountingIn = clickIndex < clicksPerBar;

  function finishTake() {
    const { tapTimesMs } = takeRef.current;
    if (tapTimesMs.length > 0) onAnswer({ tapTimesMs });
    else setHasEmptyTake(true);
  }

  function handlePressIn() {
    const nowMs = clock.getMonotonicMs();
    if (isRunning) {
      takeRef.current.tapTimesMs.push(nowMs - takeRef.current.startMs);
      return;
    }
    takeRef.current = { startMs: nowMs, tapTimesMs: [] };
    player.playAudio(audio, AUDIO_KEY, finishTake);
  }

  if (outcome) return <TapTimeline input={input} outcome={outcome} />;
  return (
    <Column gap="sm">
      <Tile
        tint={isRunning && !isCountingIn ? 'accentSecondaryText' : 'accentText'}
        accessibilityLabel={isRunning ? 'Tap pad' : 'Start the count-in'}
        haptic={null}
        onPressIn={handlePressIn}
        style={[styles.pad, { minHeight: padHeight }]}
      >
        {isRunning ? (
          <AppText variant="hero" isTabular>
            {(Math.max(0, clickIndex) % clicksPerBar) + 1}
          </AppText>
        ) : (
          <Icon name="finger-print" size="xxl" color="accentText" />
        )}
        <AppText variant="heading">{getPadTitle(isRunning, isCountingIn)}</AppText>
        {!isRunning && (
          <AppText variant="caption" color="textSecondary" align="center">
            {hasEmptyTake
              ? 'No taps that time, so it doesn’t count. Have another go.'
              : 'One bar counts you in. Then tap the rhythm here.'}
          </AppText>
        )}
      </Tile>
      {isRunning && (
        <Button
          label="Start over"
          icon="refresh"
          variant="plain"
          isCompact
          onPress={player.stopAudio}
        />
      )}
    </Column>
  );
}

function getPadTitle(isRunning, isCountingIn) {
  if (!isRunning) return 'Tap to start';
  return isCountingIn ? 'Get ready…' : 'Tap the rhythm';
}

const styles = StyleSheet.create({
  pad: { gap: spacingScale.xs },
});
