import { useState } from 'react';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { Screen } from '../../components/ui/Screen';
import { useStoreActions } from '../../contexts/StoresContext';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { formatCount } from '../../lib/format';
import { BatchReview } from './import/BatchReview';
import { ImportProgress } from './import/ImportProgress';
import { ImportSource } from './import/ImportSource';
import { TrackPairing } from './import/TrackPairing';
import { useImportFlow } from './import/useImportFlow';

const DISCARD_TEXTS = {
  title: 'Discard this import?',
  message: 'Nothing has been added to your library yet.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep going',
};

/** Choose a source, then check and save its songs. `route.params.fileUri` is a file from another app. */
export function ImportScreen({ route, navigation }) {
  const { showToast } = useStoreActions('toasts');
  const [pastedText, setPastedText] = useState('');
  const flow = useImportFlow(route.params?.fileUri);
  const { batch } = flow;
  const [isConfirmingBack, setIsConfirmingBack] = useState(false);
  const { leaveScreen, confirmProps } = useLeaveGuard(
    pastedText.trim() !== '' || Boolean(batch?.isCorrected),
  );

  function handleSaved(songs) {
    const openAction = {
      label: 'Open',
      onPress: () => navigation.navigate('Studio', { songId: songs[0].id }),
    };
    showToast(
      songs.length === 1
        ? { message: `Added “${songs[0].title}”`, action: openAction }
        : { message: `Added ${formatCount(songs.length, 'song')}` },
    );
    leaveScreen(() => navigation.goBack());
  }

  function handlePaired(song) {
    showToast({ message: `Added the track to “${song.title}”` });
    leaveScreen(() => navigation.replace('TrackAlignment', { songId: song.id }));
  }

  function renderStep() {
    if (flow.progress)
      return <ImportProgress progress={flow.progress} onCancel={flow.cancelReading} />;
    if (flow.trackFile)
      return (
        <TrackPairing file={flow.trackFile} onBack={flow.clearOutcome} onPaired={handlePaired} />
      );
    if (batch) {
      const goBack = () => (batch.isCorrected ? setIsConfirmingBack(true) : flow.clearOutcome());
      return (
        <BatchReview
          batch={batch}
          onChangeItem={flow.replaceItem}
          onBack={goBack}
          onSaved={handleSaved}
        />
      );
    }
    return (
      <ImportSource
        pastedText={pastedText}
        errorMessage={flow.errorMessage}
        onChangePastedText={setPastedText}
        onReadFiles={flow.readFiles}
        onReadText={flow.readText}
        onPickTrack={flow.acceptTrackFile}
      />
    );
  }

  return (
    <Screen>
      {renderStep()}
      <ConfirmSheet {...DISCARD_TEXTS} {...confirmProps} />
      <ConfirmSheet
        {...DISCARD_TEXTS}
        isVisible={isConfirmingBack}
        onClose={() => setIsConfirmingBack(false)}
        onConfirm={flow.clearOutcome}
      />
    </Screen>
  );
}
