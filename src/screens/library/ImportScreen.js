import { useState } from 'react';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { Screen } from '../../components/ui/Screen';
import { useStoreActions } from '../../contexts/StoresContext';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { formatCount } from '../../lib/format';
import { ImportPreview } from './import/ImportPreview';
import { ImportSource } from './import/ImportSource';

const DISCARD_TEXTS = {
  title: 'Discard this import?',
  message: 'Nothing has been added to your library yet.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep going',
};

/** Two steps: choose a source, then check and save the songs found in it. */
export function ImportScreen({ navigation }) {
  const { showToast } = useStoreActions('toasts');
  const [pastedText, setPastedText] = useState('');
  // `{ sourceName, items, isCorrected }`; see createImportItems.
  const [batch, setBatch] = useState(null);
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

  return (
    <Screen>
      {batch ? (
        <ImportPreview
          sourceName={batch.sourceName}
          items={batch.items}
          onChangeItems={(items) => setBatch({ ...batch, items, isCorrected: true })}
          onBack={() => (batch.isCorrected ? setIsConfirmingBack(true) : setBatch(null))}
          onSaved={handleSaved}
        />
      ) : (
        <ImportSource
          pastedText={pastedText}
          onChangePastedText={setPastedText}
          onRead={setBatch}
        />
      )}
      <ConfirmSheet {...DISCARD_TEXTS} {...confirmProps} />
      <ConfirmSheet
        {...DISCARD_TEXTS}
        isVisible={isConfirmingBack}
        onClose={() => setIsConfirmingBack(false)}
        onConfirm={() => setBatch(null)}
      />
    </Screen>
  );
}
