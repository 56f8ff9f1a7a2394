import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { CardList } from '../../../components/ui/Card';
import { ConfirmSheet } from '../../../components/ui/ConfirmSheet';
import { Notice } from '../../../components/ui/Notice';
import { ScreenBody, ScreenFooter } from '../../../components/ui/Screen';
import { Column } from '../../../components/ui/Stack';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { MAX_ANALYZED_TRACK_MINUTES } from '../../../constants/audio';
import { useAppearance } from '../../../contexts/AppearanceContext';
import { useStoreActions } from '../../../contexts/StoresContext';
import { useBusyAction } from '../../../hooks/useBusyAction';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { getErrorMessage } from '../../../lib/errors';
import { AlignmentTransport } from './AlignmentTransport';
import { OffsetCard } from './OffsetCard';
import { RecordingKeyRow } from './RecordingKeyRow';
import { TempoRow } from './TempoRow';
import { useAlignment } from './useAlignment';
import { usePlayhead } from './usePlayhead';
import { WaveformCard } from './WaveformCard';

function AnalysisNotice({ alignment: { error, peaks } }) {
  if (error) return <Notice tone="error" message={getErrorMessage(error)} />;
  if (peaks !== null) return null;
  return (
    <Notice
      message={`A track over ${MAX_ANALYZED_TRACK_MINUTES} minutes has no waveform. Line it up by ear.`}
    />
  );
}

// A landscape window has two columns, and a tablet gives the waveform the width of both.
function AlignmentControls({ alignment }) {
  const playhead = usePlayhead(alignment);
  const { isTablet } = useAppearance();
  const { isSplit, isLandscape } = useWindowLayout();
  const hasColumns = isSplit && isLandscape;
  const waveform = <WaveformCard alignment={alignment} playhead={playhead} />;
  const offsetCard = <OffsetCard alignment={alignment} />;
  return (
    <ScreenBody isWide={isSplit}>
      <AnalysisNotice alignment={alignment} />
      {isTablet && waveform}
      <Column gap="md" style={hasColumns && styles.columns}>
        <Column gap="md" isFlexible={hasColumns}>
          {!isTablet && waveform}
          <AlignmentTransport alignment={alignment} playhead={playhead} />
          {isTablet && offsetCard}
        </Column>
        <Column gap="md" isFlexible={hasColumns}>
          {!isTablet && offsetCard}
          <CardList>
            <TempoRow alignment={alignment} />
            <SwitchRow
              title="Play a click to check"
              isOn={alignment.hasClick}
              onChange={alignment.setHasClick}
            />
            <RecordingKeyRow alignment={alignment} />
          </CardList>
        </Column>
      </Column>
    </ScreenBody>
  );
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
      <AlignmentControls alignment={alignment} />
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

const styles = StyleSheet.create({ columns: { flexDirection: 'row' } });
