import { useStore } from 'zustand';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { Column, FLEXIBLE, Row } from '../../../components/ui/Stack';
import { sizes } from '../../../constants/tokens';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { useKeepAwake } from '../../../hooks/useKeepAwake';

export function AlignmentTransport({ alignment: { player, isReady, markFirstBar }, playhead }) {
  const isPlaying = useStore(player, (state) => state.isPlaying);
  const { startPlayback, pausePlayback } = player.getState();
  const isShort = useIsShortWindow();
  useKeepAwake(isPlaying);
  return (
    <Column gap="xs">
      <Row gap="sm">
        <IconButton
          icon="play-skip-back"
          variant="raised"
          diameter={sizes.button}
          accessibilityLabel="Back to just before bar 1"
          isDisabled={!isReady}
          onPress={playhead.rewindToFirstBar}
        />
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          variant="raised"
          diameter={sizes.button}
          accessibilityLabel={isPlaying ? 'Pause' : 'Play'}
          isDisabled={!isReady}
          onPress={() => (isPlaying ? pausePlayback() : startPlayback())}
        />
        <Button
          label="Bar 1 is here"
          icon="flag"
          variant="tinted"
          isDisabled={!isReady}
          onPress={markFirstBar}
          style={FLEXIBLE}
        />
      </Row>
      {!isShort && (
        <AppText variant="caption" color="textSecondary" align="center">
          Play the track, and mark where the chart starts.
        </AppText>
      )}
    </Column>
  );
}
