import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { Column } from '../../../components/ui/Stack';
import { useAppStore, useStoreActions } from '../../../contexts/StoresContext';
import { useBusyAction } from '../../../hooks/useBusyAction';
import { findDuplicates } from '../../../lib/library/importReview';
import { CapHint } from './CapHint';
import { ImportPreview } from './ImportPreview';
import { ReviewActions } from './ReviewActions';
import { ReviewList } from './ReviewList';
import { useHardwareBack } from './useHardwareBack';
import { useItemSelection } from './useItemSelection';

function SingleSongReview({ batch, duplicates, isSaving, onSave, ...previewProps }) {
  const [item] = batch.items;
  const actions = (
    <>
      <CapHint addedCount={1} />
      <Button
        label="Save to library"
        icon="checkmark"
        isBusy={isSaving}
        isDisabled={!item.draft}
        onPress={() => onSave([item])}
      />
    </>
  );
  return (
    <ImportPreview
      item={item}
      duplicateKind={duplicates.get(item.id)}
      actions={actions}
      {...previewProps}
    />
  );
}

function ManySongsReview({ batch, duplicates, isSaving, onSave, onChangeItem, onBack }) {
  const selection = useItemSelection(batch.items, duplicates);
  const [openItemId, setOpenItemId] = useState(null);
  const openItem = batch.items.find(({ id }) => id === openItemId);
  const closeItem = () => setOpenItemId(null);
  useHardwareBack(onBack, !openItem);

  const actions =
    batch.items.length > 0 ? (
      <ReviewActions
        selection={selection}
        isSaving={isSaving}
        onSave={() => onSave(selection.selectedItems)}
      />
    ) : (
      <Button label="Choose other files" onPress={onBack} />
    );

  // The list stays mounted behind a preview, which keeps its scroll position.
  return (
    <Column isFlexible>
      <Column isFlexible aria-hidden={Boolean(openItem)} style={openItem && styles.hidden}>
        <ScreenHeader title="Choose your songs" subtitle={batch.sourceName} onBack={onBack} />
        <ReviewList
          batch={batch}
          duplicates={duplicates}
          selection={selection}
          actions={actions}
          onOpenItem={setOpenItemId}
        />
      </Column>
      {openItem && (
        <Column style={StyleSheet.absoluteFill}>
          <ImportPreview
            item={openItem}
            duplicateKind={duplicates.get(openItemId)}
            actions={<Button label="Back to the list" onPress={closeItem} />}
            onChangeItem={onChangeItem}
            onBack={closeItem}
          />
        </Column>
      )}
    </Column>
  );
}

/** Checks and saves a `batch` of readImportBatch: one song as its preview, anything else as a list. */
export function BatchReview({ batch, onSaved, ...reviewProps }) {
  const { addSongs } = useStoreActions('songs');
  const librarySongs = useAppStore('songs', ({ songs }) => songs);
  // The songs of this batch would be marked as their own duplicates while the screen closes.
  const [initialSongs] = useState(librarySongs);
  const duplicates = useMemo(
    () => findDuplicates(batch.items, initialSongs),
    [batch.items, initialSongs],
  );
  const [saveItems, isSaving] = useBusyAction(async (items) =>
    onSaved(await addSongs(items.map(({ draft }) => draft))),
  );
  const Review =
    batch.items.length === 1 && batch.refusals.length === 0 ? SingleSongReview : ManySongsReview;
  return (
    <Review
      batch={batch}
      duplicates={duplicates}
      isSaving={isSaving}
      onSave={saveItems}
      {...reviewProps}
    />
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0, pointerEvents: 'none' } });
