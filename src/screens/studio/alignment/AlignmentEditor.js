import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { CardList } from '../../../components/ui/Card';
import { ConfirmSheet } from '../../../components/ui/ConfirmSheet';
import { IconButton } from '../../../components/ui/IconButton';
import { ListRow } from '../../../components/ui/ListRow';
import { Notice } from '../../../components/ui/Notice';
import { ScreenBody, ScreenFooter } from '../../../components/ui/Screen';
import { FLEXIBLE, Row } from '../../../components/ui/Stack';
import { Stepper } from '../../../components/ui/Stepper';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { MAX_ANALYZED_TRACK_MINUTES } from '../../../constants/audio';
import { MAX_TRANSPOSE } from '../../../constants/music';
import { sizes } from '../../../constants/tokens';
import { useStoreActions } from '../../../contexts/StoresContext';
import { useBusyAction } from '../../../hooks/useBusyAction';
import { useKeepAwake } from '../../../hooks/useKeepAwake';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { getErrorMessage } from '../../../lib/errors';
import { formatSignedNumber } from '../../../lib/format';
import { formatAccidentals } from '../../../lib/music/notes';
import { OffsetCard } from './OffsetCard';
import { TempoRow } from './TempoRow';
import { useAlignment } from './useAlignment';
import { WaveformCard } from './WaveformCard';

function ListeningControls({ alignment: { player, isReady, markFirstBar } }) {
  const isPlaying = useStore(player, (state) => state.isPlaying);
  const { startPlayback, pausePlayback } = player.getState();
  useKeepAwake(isPlaying);
  return (
    <Row gap="sm">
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
  );
}

function RecordingKeyRow({ alignment: { draft, recordingKey, changeDraft } }) {
  const offset = draft.trackKeyOffset;
  const stepper = (
    <Stepper
      label="the recording’s key"
      value={offset}
      minimum={-MAX_TRANSPOSE}
      maximum={MAX_TRANSPOSE}
      onChange={(trackKeyOffset) => changeDraft({ trackKeyOffset })}
    >
      <AppText
        variant="heading"
        align="center"
        aria-live="polite"
        style={{ minWidth: sizes.iconCircle }}
      >
        {formatAccidentals(recordingKey)}
      </AppText>
    </Stepper>
  );
  const subtitle =
    offset === 0 ? 'Same as the chart' : `${formatSignedNumber(offset)} from the chart`;
  return <ListRow title="Recording’s key" subtitle={subtitle} trailing={stepper} />;
}

export function AlignmentEditor({ song, track }) {
  const navigation = useNavigation();
  const { updateSong } = useStoreActions('songs');
  const alignment = useAlignment(song, track);
  const { leaveScreen, confirmProps } = useLeaveGuard(alignment.hasChanges);
  const [saveAlignment, isSaving] = useBusyAction(async () => {
    if (alignment.hasChanges) await updateSong(song.id, alignment.draft);
    leaveScreen(() => navigation.goBack());
  });

  return (
    <>
      <ScreenBody>
        {alignment.error && <Notice tone="error" message={getErrorMessage(alignment.error)} />}
        {alignment.peaks === null && !alignment.error && (
          <Notice
            message={`A track over ${MAX_ANALYZED_TRACK_MINUTES} minutes has no waveform. Line it up by ear.`}
          />
        )}
        <WaveformCard alignment={alignment} />
        <ListeningControls alignment={alignment} />
        <OffsetCard alignment={alignment} />
        <CardList>
          <TempoRow alignment={alignment} />
          <SwitchRow
            title="Play a click to check"
            isOn={alignment.hasClick}
            onChange={alignment.setHasClick}
          />
          <RecordingKeyRow alignment={alignment} />
        </CardList>
      </ScreenBody>
      <ScreenFooter>
        <Button label="Save alignment" isBusy={isSaving} onPress={saveAlignment} />
      </ScreenFooter>
      <ConfirmSheet
        title="Discard this alignment?"
        message="The track stays with the song, but these changes are not saved."
        confirmLabel="Discard"
        cancelLabel="Keep lining up"
        {...confirmProps}
      />
    </>
  );
}
