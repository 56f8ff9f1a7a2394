import { StyleSheet } from 'react-native';
import { ClickButton } from '../../components/music/ClickButton';
import { Button } from '../../components/ui/Button';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { EmptyView } from '../../components/ui/EmptyView';
import { IconButton } from '../../components/ui/IconButton';
import { Screen, ScreenBody, ScreenFooter } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SegmentedProgress } from '../../components/ui/SegmentedProgress';
import { FLEXIBLE, Row } from '../../components/ui/Stack';
import { sizes, spacingScale } from '../../constants/tokens';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { formatCount, formatDuration } from '../../lib/format';
import { TapControls } from './TapControls';
import { useLineTaps } from './useLineTaps';
import { useTimingDraft } from './useTimingDraft';

/** Times the lines of the Timing screen's draft while the song plays, and hands the result back. */
export function TapLinesScreen({ navigation }) {
  const { song, changes, draft } = useTimingDraft();
  const tapping = useLineTaps(draft);
  const { chart, chordPro, steps, taps, isPlaying, isFinished, hasTaps, hasClick } = tapping;
  const { leaveScreen, confirmProps } = useLeaveGuard(hasTaps);
  const handleDone = () =>
    leaveScreen(() =>
      navigation.popTo('Timing', { songId: song.id, changes: { ...changes, chordPro } }),
    );

  return (
    <Screen>
      <ScreenHeader title="Tap the lines" subtitle={song.title} isModal>
        <Row style={styles.clickButton}>
          <ClickButton isOn={hasClick} onChange={tapping.setHasClick} />
        </Row>
      </ScreenHeader>
      <ScreenBody isWide>
        <SegmentedProgress
          accessibilityLabel="Lines tapped"
          value={taps.length}
          total={steps.length}
        />
        {isFinished ? (
          <EmptyView
            icon="checkmark-done"
            color="success"
            title="You reached the end"
            message={`The song now has ${formatCount(chart.bars.length, 'bar')} and lasts ${formatDuration(chart.durationMs)}.`}
          />
        ) : (
          <TapControls tapping={tapping} />
        )}
      </ScreenBody>
      <ScreenFooter>
        <Row gap="sm">
          <IconButton
            icon="pause"
            variant="raised"
            diameter={sizes.button}
            accessibilityLabel="Pause"
            isDisabled={!isPlaying}
            onPress={tapping.pausePlayback}
          />
          <Button
            label="Undo"
            icon="arrow-undo"
            variant="raised"
            isDisabled={taps.length === 0}
            style={FLEXIBLE}
            onPress={tapping.undoTap}
          />
          <Button
            label="Done"
            variant={isFinished ? 'filled' : 'tinted'}
            isDisabled={!hasTaps}
            style={FLEXIBLE}
            onPress={handleDone}
          />
        </Row>
      </ScreenFooter>
      <ConfirmSheet
        title="Discard your taps?"
        message="The lines you tapped will keep their old timing."
        confirmLabel="Discard taps"
        cancelLabel="Keep tapping"
        {...confirmProps}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ clickButton: { marginRight: spacingScale.sm } });
